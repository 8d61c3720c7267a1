import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { BrandedScreen } from '@/components/layout/BrandedScreen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <BrandedScreen>
      <EmptyState
        icon="compass"
        tone="neutral"
        title={t('common.linkNotFound')}
        message={t('common.linkNotFoundMessage')}
      >
        <Button label={t('common.goHome')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </BrandedScreen>
  );
}
