import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectIsLoading } from '@/redux/selectors';
import { closeScreen } from '@/services/navigation';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Skeleton } from '../Skeleton';
import { SyncBanner } from '../SyncBanner';
import { DetailScreen } from './DetailScreen';

/** Replaces a screen whose record is still loading, deleted or outside the member's scope. */
export function MissingRecordScreen({ title }: { title: string }) {
  const t = useTranslate();
  const isLoading = useAppSelector(selectIsLoading);
  return (
    <DetailScreen title={title} isExtended={false}>
      <SyncBanner />
      {isLoading ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="help-circle"
          tone="neutral"
          title={t('common.recordGone')}
          message={t('common.recordGoneMessage')}
        >
          <Button label={t('common.goBack')} variant="outline" onPress={closeScreen} />
        </EmptyState>
      )}
    </DetailScreen>
  );
}
