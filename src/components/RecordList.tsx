import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsListExpanded } from '@/hooks/useIsListExpanded';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useAppSelector } from '@/redux/hooks';
import { selectIsLoading } from '@/redux/selectors';
import { takeSorted } from '@/services/takeSorted';
import { createStylesHook, radius, sizes, spacing } from '@/theme';

import { Divider } from './Card';
import { Skeleton } from './Skeleton';

/** As many rows as fit above the keyboard. */
const COLLAPSED_ROW_COUNT = 4;
const FIRST_PAGE_SIZE = 40;

export const FLASH_LIST_PROPS = {
  // By default FlashList would scroll a new first row out of view.
  maintainVisibleContentPosition: { disabled: true },
  // By default it fills the first screen two rows at a time, with a layout pass for each two.
  overrideProps: { initialDrawBatchSize: 10 },
};

interface RecordListProps<Item> {
  items: readonly Item[];
  /** Only the rows that the user has scrolled to are sorted. Without it, `items` is in order. */
  compareItems?: (first: Item, second: Item) => number;
  /** The search text that `items` match. */
  query?: string;
  /** Rows are recycled, so they must keep no state of their own. */
  renderItem: (item: Item) => ReactElement;
  /** `rows` share one card. With `cards`, each item draws its own. */
  variant?: 'rows' | 'cards';
  header?: ReactNode;
  emptyState: ReactElement;
  hasFloatingButton?: boolean;
}

/** A virtualised list of cached records, with pull-to-refresh and a skeleton during a full sync. */
export function RecordList<Item extends { id: string }>(props: RecordListProps<Item>) {
  const { items, compareItems, query, renderItem, variant = 'rows', header, emptyState, hasFloatingButton } = props;
  const styles = useStyles();
  const isLoading = useAppSelector(selectIsLoading);
  const refreshControl = usePullToRefresh();
  const insets = useSafeAreaInsets();
  const [pageLimit, setPageLimit] = useState(FIRST_PAGE_SIZE);
  const rowLimit = useIsListExpanded(query) ? pageLimit : COLLAPSED_ROW_COUNT;
  const rows = useMemo(
    () => (compareItems ? takeSorted(items, rowLimit, compareItems) : items.slice(0, rowLimit)),
    [items, rowLimit, compareItems],
  );
  const paddingBottom = spacing.lg + (hasFloatingButton ? sizes.control + spacing.lg : insets.bottom);

  function renderRow({ item, index }: { item: Item; index: number }) {
    if (variant === 'cards') return <View style={index > 0 && styles.laterCard}>{renderItem(item)}</View>;
    return (
      <View style={[styles.row, index === 0 && styles.firstRow, index === items.length - 1 && styles.lastRow]}>
        {index > 0 && <Divider />}
        {renderItem(item)}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      // The empty view adds one gap below the header, and only when the header renders something.
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <View />
        </View>
      }
      ListEmptyComponent={isLoading ? <Skeleton /> : emptyState}
      onEndReached={() => setPageLimit(Math.max(pageLimit, 2 * rows.length))}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      {...FLASH_LIST_PROPS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: { paddingTop: spacing.lg, gap: spacing.md },
  laterCard: { paddingTop: spacing.md },
  row: { backgroundColor: colors.card, overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
