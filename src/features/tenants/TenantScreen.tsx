import { isTenantIncomplete, type Tenant } from '@lintel/domain';
import { router, useLocalSearchParams } from 'expo-router';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Section } from '@/components/Section';
import { Column } from '@/components/Stack';
import { SyncBanner } from '@/components/SyncBanner';
import { Text } from '@/components/Text';
import { usePermission } from '@/hooks/usePermission';
import { useRecord, useRoomRecords } from '@/hooks/useRecords';
import { formatRoomAddress, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTenant } from '@/hooks/useTenancy';
import { useTranslate } from '@/hooks/useTranslate';

import { CredentialCard } from '../credentials/CredentialCard';
import { TenancyActions } from '../tenancies/TenancyActions';
import { IdNumberCard } from './IdNumberCard';
import { LeaseSection } from './LeaseSection';
import { ReceiptCard } from './ReceiptCard';
import { TenantSummary } from './TenantSummary';

function getMissingDetails({ phone, idNumberLastFour }: Tenant) {
  if (phone !== null) return 'idNumber';
  return idNumberLastFour === null ? 'both' : 'phone';
}

export function TenantScreen() {
  const t = useTranslate();
  const { tenancyId } = useLocalSearchParams<{ tenancyId: string }>();
  const tenancy = useRecord('tenancies', tenancyId);
  const tenant = useTenant(tenancy);
  const location = useRoomLocation(tenancy?.roomId);
  const roomCredentials = useRoomRecords('credentials', tenancy?.roomId);
  const canManage = usePermission('manageTenancies');
  if (!tenancy || !tenant) return <MissingRecordScreen title={t('tenants.tenant')} />;

  const isActive = tenancy.status === 'active';
  const credentials = roomCredentials.filter(
    (credential) => credential.tenancyId === tenancyId && !(isActive && credential.state === 'revoked'),
  );
  const openForm = () => router.push({ pathname: '/tenant/edit', params: { tenantId: tenant.id } });

  return (
    <DetailScreen
      title={t('tenants.tenant')}
      subtitle={location && formatRoomAddress(location)}
      actions={canManage && isActive && <TenancyActions tenancyId={tenancyId} />}
    >
      <TenantSummary tenant={tenant} tenancy={tenancy} />
      <SyncBanner />
      {isActive && isTenantIncomplete(tenant) && (
        <Banner
          tone="warning"
          icon="alert-circle"
          title={t('tenants.incompleteTitle')}
          message={t(`tenants.missing.${getMissingDetails(tenant)}`)}
          onPress={canManage ? openForm : undefined}
        />
      )}
      {!isActive && <ReceiptCard tenancy={tenancy} />}
      <LeaseSection tenancy={tenancy} />
      <Section title={t('credentials.title')}>
        {isActive && tenancy.hasUnmanagedAccess && (
          <Banner tone="info" icon="key" title={t('moveOut.oldAccess')} message={t('tenants.oldAccessMessage')} />
        )}
        <CredentialCard credentials={credentials} />
      </Section>
      <Section
        title={t('tenants.details')}
        action={canManage && { label: t('tenants.editDetails'), onPress: openForm }}
      >
        <IdNumberCard tenant={tenant} />
        {tenant.note !== null && (
          <Card>
            <Column>
              <Text variant="caption" color="muted">
                {t('tenants.note')}
              </Text>
              <Text variant="small" selectable>
                {tenant.note}
              </Text>
            </Column>
          </Card>
        )}
      </Section>
    </DetailScreen>
  );
}
