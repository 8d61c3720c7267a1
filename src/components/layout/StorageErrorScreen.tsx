import { useTranslate } from '@/hooks/useTranslate';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { BrandedScreen } from './BrandedScreen';

export function StorageErrorScreen({ onRetry }: { onRetry: () => void }) {
  const t = useTranslate();
  return (
    <BrandedScreen>
      <EmptyState
        icon="save"
        tone="danger"
        title={t('sync.storageUnreadable')}
        message={t('sync.storageUnreadableMessage')}
      >
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </BrandedScreen>
  );
}
