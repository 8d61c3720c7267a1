import type { Credential } from '@lintel/domain';
import { useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { ResultHeading } from '@/components/ResultHeading';
import { Section } from '@/components/Section';
import { SyncBanner } from '@/components/SyncBanner';
import { useAction } from '@/hooks/useAction';
import { useDevice } from '@/hooks/useDevice';
import { useRecord, useRoomRecords } from '@/hooks/useRecords';
import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';
import type { CachedRecord } from '@/services/sync/chunks';

import { CredentialCard } from '../credentials/CredentialCard';
import { RefundCard } from './RefundCard';
import { UnmanagedAccessCard } from './UnmanagedAccessCard';
import { useReceiptText } from './useReceiptText';

const OUTCOME_APPEARANCES = {
  notSaved: { icon: 'close-circle', tone: 'danger' },
  queued: { icon: 'cloud-upload', tone: 'warning' },
  waiting: { icon: 'time', tone: 'warning' },
  oldKeys: { icon: 'key', tone: 'danger' },
  confirmed: { icon: 'checkmark-circle', tone: 'success' },
} as const;

function getOutcome(tenancy: CachedRecord<'tenancies'>, credentials: Credential[]): keyof typeof OUTCOME_APPEARANCES {
  if (tenancy.status === 'active') return 'notSaved';
  if (credentials.some(({ state }) => state !== 'revoked')) return tenancy.isQueued ? 'queued' : 'waiting';
  return tenancy.hasUnmanagedAccess ? 'oldKeys' : 'confirmed';
}

function Receipt({ tenancy }: { tenancy: CachedRecord<'tenancies'> }) {
  const t = useTranslate();
  const { shareText } = useDevice();
  const { tenantName, roomAddress, detailRows, message } = useReceiptText(tenancy);
  // A move-out also revokes the room's visitor passcodes, which belong to no tenancy.
  const credentials = useRoomRecords('credentials', tenancy.roomId).filter(
    ({ tenancyId, state }) => tenancyId === tenancy.id || (tenancyId === null && state === 'revoking'),
  );
  const sharing = useAction(() => shareText(message));
  const outcome = getOutcome(tenancy, credentials);
  const isSaved = outcome !== 'notSaved';

  return (
    <DetailScreen
      title={t('moveOut.receipt')}
      subtitle={roomAddress}
      onClose={closeScreen}
      isExtended={false}
      actionError={sharing.error}
      actions={
        <>
          {isSaved && (
            <Button label={t('common.share')} icon="share-outline" variant="outline" isFlexible onPress={sharing.run} />
          )}
          <Button label={t('common.done')} isFlexible onPress={closeScreen} />
        </>
      }
    >
      <ResultHeading
        {...OUTCOME_APPEARANCES[outcome]}
        title={isSaved ? t('moveOut.movedOut', { name: tenantName }) : t('moveOut.notMovedOut')}
        message={t(`moveOut.outcome.${outcome}`)}
      />
      <SyncBanner />
      {isSaved && tenancy.hasUnmanagedAccess && <UnmanagedAccessCard tenancyId={tenancy.id} />}
      {isSaved && <RefundCard deposit={tenancy.deposit} depositDeduction={tenancy.depositDeduction} />}
      <Section title={t('credentials.title')}>
        <CredentialCard credentials={credentials} />
      </Section>
      <RowCard>
        {detailRows.map((row) => (
          <InfoRow key={row.label} {...row} />
        ))}
      </RowCard>
    </DetailScreen>
  );
}

export function ReceiptScreen() {
  const t = useTranslate();
  const { tenancyId } = useLocalSearchParams<{ tenancyId: string }>();
  const tenancy = useRecord('tenancies', tenancyId);
  return tenancy ? <Receipt tenancy={tenancy} /> : <MissingRecordScreen title={t('moveOut.receipt')} />;
}
