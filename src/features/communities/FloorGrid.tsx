import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeaderExtension } from '@/components/layout/ScreenHeader';
import { FLASH_LIST_PROPS } from '@/components/RecordList';
import { Text } from '@/components/Text';
import { useIsListExpanded } from '@/hooks/useIsListExpanded';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';
import { createStylesHook, radius, spacing } from '@/theme';

import { buildGridRows, getColumnCount, type GridRow } from './gridRows';
import { EmptyTile, RoomTile } from './RoomTile';

const COLLAPSED_ROW_COUNT = 2;

/** One building's rooms by floor. `children` scroll with the grid, above it. */
export function FloorGrid({ rooms, children }: { rooms: CachedRecord<'rooms'>[]; children: ReactNode }) {
  const t = useTranslate();
  const styles = useStyles();
  const refreshControl = usePullToRefresh({ isOnHeader: true });
  const columnCount = getColumnCount(rooms, useIsNarrow() ? 3 : 4);
  const rows = buildGridRows(rooms, columnCount);
  const isExpanded = useIsListExpanded();
  const hasWrappedFloors = rows.some(({ isFirstOfFloor }) => !isFirstOfFloor);

  function renderRow({ item: row, index }: { item: GridRow; index: number }) {
    return (
      <View
        style={[
          styles.row,
          hasWrappedFloors && row.isFirstOfFloor && styles.floorStart,
          index === 0 && styles.firstRow,
          index === rows.length - 1 && styles.lastRow,
        ]}
      >
        <Text variant="badge" color="muted" maxFontSizeMultiplier={1} style={styles.floor}>
          {row.isFirstOfFloor && t('rooms.floorShort', { floor: row.floor })}
        </Text>
        {Array.from({ length: columnCount }, (_value, columnIndex) => {
          const room = row.rooms[columnIndex];
          return room ? <RoomTile key={columnIndex} room={room} /> : <EmptyTile key={columnIndex} />;
        })}
      </View>
    );
  }

  return (
    <FlashList
      data={isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}
      renderItem={renderRow}
      ListHeaderComponent={
        <View style={styles.header}>
          <HeaderExtension />
          {children}
        </View>
      }
      refreshControl={refreshControl}
      {...FLASH_LIST_PROPS}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { paddingBottom: spacing.xxl + spacing.lg },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
  row: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
    gap: 6,
    backgroundColor: colors.card,
  },
  floorStart: { paddingTop: spacing.md },
  firstRow: { paddingTop: spacing.md, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { paddingBottom: spacing.md, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  floor: { minWidth: 28, alignSelf: 'center' },
}));
