import type { ErrorBoundaryProps } from 'expo-router';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { BrandedScreen } from '@/components/layout/BrandedScreen';
import { useTranslate } from '@/hooks/useTranslate';

/** Shown when a screen throws while it renders. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const t = useTranslate();
  return (
    <BrandedScreen>
      <EmptyState icon="warning" tone="danger" title={t('common.crashed')} message={t('common.crashedMessage')}>
        <Button label={t('common.tryAgain')} onPress={() => void retry()} />
      </EmptyState>
    </BrandedScreen>
  );
}
