import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FLASH_LIST_PROPS } from '@/components/RecordList';
import { Skeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { type ActivityFilter, useActivityEvents } from '@/hooks/queries/useActivityEvents';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useTranslate } from '@/hooks/useTranslate';
import { translateError } from '@/i18n/translateError';
import { spacing } from '@/theme';

import { ActivityListItem } from './ActivityListItem';

export function ActivityList({ filter, onClearFilter }: { filter: ActivityFilter; onClearFilter: () => void }) {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const showError = useErrorToast();
  const {
    data: events = [],
    error,
    isPending,
    isRefetching,
    refetch,
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage,
  } = useActivityEvents(filter);

  function loadOlderEvents(): void {
    if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
  }

  function renderEmptyState() {
    if (isPending) return <Skeleton rowCount={6} />;
    if (error) {
      return (
        <EmptyState
          icon="cloud-offline"
          tone="danger"
          title={t('activity.loadFailed')}
          message={translateError(t, error)}
        >
          <Button label={t('common.tryAgain')} onPress={() => void refetch()} />
        </EmptyState>
      );
    }
    if (filter.communityId ?? filter.memberId) {
      return (
        <EmptyState
          icon="funnel"
          tone="neutral"
          title={t('activity.noMatches')}
          message={t('activity.noMatchesMessage')}
        >
          <Button label={t('activity.clearFilters')} variant="outline" onPress={onClearFilter} />
        </EmptyState>
      );
    }
    return <EmptyState icon="time" title={t('activity.empty')} message={t('activity.emptyMessage')} />;
  }

  return (
    <FlashList
      data={events}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item, index }) => (
        <ActivityListItem event={item} newerEvent={events[index - 1]} olderEvent={events[index + 1]} />
      )}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        hasNextPage ? (
          <Column gap="md">
            <ErrorBanner error={error} />
            <Button
              label={t('activity.showOlder')}
              variant="text"
              isLoading={isFetchingNextPage}
              onPress={loadOlderEvents}
            />
          </Column>
        ) : null
      }
      onEndReached={error ? undefined : loadOlderEvents}
      onEndReachedThreshold={1}
      refreshing={isRefetching}
      onRefresh={() => void refetch({ throwOnError: true }).catch(showError)}
      // By default FlashList would scroll a new first row out of view.
      {...FLASH_LIST_PROPS}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: insets.bottom }}
    />
  );
}
