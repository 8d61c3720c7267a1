import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';

/** The bottom bar buttons for an active tenancy. */
export function TenancyActions({ tenancyId }: { tenancyId: string }) {
  const { t } = useTranslation();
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
