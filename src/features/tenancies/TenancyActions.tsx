import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { useTranslate } from '@/hooks/useTranslate';

/** The bottom bar buttons for an active tenancy. */
export function TenancyActions({ tenancyId }: { tenancyId: string }) {
  const t = useTranslate();
  const params = { tenancyId };
  return (
    <>
      <Button
        label={t('moveOut.title')}
        icon="log-out-outline"
        variant="outline"
        isFlexible
        onPress={() => router.push({ pathname: '/move-out', params })}
      />
      <Button
        label={t('tenants.renewal.title')}
        isFlexible
        onPress={() => router.push({ pathname: '/lease/renew', params })}
      />
    </>
  );
}
