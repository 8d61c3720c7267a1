import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { BrandedScreen } from '@/components/layout/BrandedScreen';

/** Shown when a screen throws while it renders. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <BrandedScreen>
      <EmptyState icon="warning" tone="danger" title={t('common.crashed')} message={t('common.crashedMessage')}>
        <Button label={t('common.tryAgain')} onPress={() => void retry()} />
      </EmptyState>
    </BrandedScreen>
  );
}
