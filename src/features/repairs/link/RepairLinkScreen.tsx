import type { RoomLocation } from '@lintel/domain';
import { useLocalSearchParams } from 'expo-router';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useToast } from '@/components/providers/ToastProvider';
import { useRepairLink } from '@/hooks/queries/useRepairLink';
import { useDevice } from '@/hooks/useDevice';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useRecord } from '@/hooks/useRecords';
import { formatRoomAddress, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTranslate } from '@/hooks/useTranslate';
import { translateError } from '@/i18n/translateError';
import type { CachedRecord } from '@/services/sync/chunks';

import { RepairLinkCard } from './RepairLinkCard';

function LinkActions({ url, address }: { url: string; address: string }) {
  const t = useTranslate();
  const { copyText, shareText } = useDevice();
  const showToast = useToast();
  const showError = useErrorToast();
  const copyLink = () => void copyText(url).then(() => showToast(t('common.copied')), showError);
  const shareLink = () => void shareText(t('repairs.link.message', { address, url })).catch(showError);
  return (
    <>
      <Button label={t('common.copy')} icon="copy-outline" variant="outline" isFlexible onPress={copyLink} />
      <Button label={t('common.share')} icon="share-outline" isFlexible onPress={shareLink} />
    </>
  );
}

function RepairLink({ tenancy, location }: { tenancy: CachedRecord<'tenancies'>; location: RoomLocation }) {
  const t = useTranslate();
  const { data: url, error, refetch } = useRepairLink(tenancy);
  const address = formatRoomAddress(location);

  return (
    <DetailScreen
      title={t('repairs.link.title')}
      subtitle={address}
      actions={url && <LinkActions url={url} address={address} />}
    >
      {error ? (
        <EmptyState
          icon="cloud-offline"
          tone={tenancy.isQueued ? 'neutral' : 'danger'}
          title={t('repairs.link.failed')}
          message={tenancy.isQueued ? t('repairs.link.queuedMessage') : translateError(t, error)}
        >
          <Button label={t('common.tryAgain')} onPress={() => void refetch()} />
        </EmptyState>
      ) : (
        <>
          <RepairLinkCard url={url} />
          <Banner
            tone="info"
            icon="shield-checkmark"
            title={t('repairs.link.validity')}
            message={t('repairs.link.validityMessage')}
          />
        </>
      )}
    </DetailScreen>
  );
}

export function RepairLinkScreen() {
  const t = useTranslate();
  const { tenancyId } = useLocalSearchParams<{ tenancyId: string }>();
  const tenancy = useRecord('tenancies', tenancyId);
  const location = useRoomLocation(tenancy?.roomId);
  if (tenancy?.status !== 'active' || !location) return <MissingRecordScreen title={t('repairs.link.title')} />;
  return <RepairLink tenancy={tenancy} location={location} />;
}
