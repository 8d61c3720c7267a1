import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { BrandedScreen } from '@/components/layout/BrandedScreen';
import { useTranslate } from '@/hooks/useTranslate';

export function NotFoundScreen() {
  const t = useTranslate();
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
