import { type Credential, isNotDeleted, type RoomLocation } from '@lintel/domain';
import { router } from 'expo-router';

import { RowCard } from '@/components/Card';
import { InfoRow } from '@/components/InfoRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useMemberName } from '@/hooks/useMemberName';
import { useRoomRecords } from '@/hooks/useRecords';
import { formatRoomLabel } from '@/hooks/useRoomLocation';
import { useTenant } from '@/hooks/useTenancy';
import { useTranslate } from '@/hooks/useTranslate';

import { useCredentialDescription } from '../useCredentialDescription';

export function CredentialFacts({ credential, location }: { credential: Credential; location: RoomLocation }) {
  const t = useTranslate();
  const { formatDateTime } = useFormatters();
  const { start, end } = useCredentialDescription(credential);
  const { roomId, tenancyId, createdAt, revokedAt, removedByMemberId } = credential;
  const tenant = useTenant(useRoomRecords('tenancies', roomId).find(({ id }) => id === tenancyId));
  const removerName = useMemberName(removedByMemberId) ?? t('access.detail.otherMember');
  const room = formatRoomLabel(location);
  return (
    <RowCard>
      {isNotDeleted(location.room) ? (
        <InfoRow label={t('access.detail.room')} value={room} onPress={() => router.push(`/room/${roomId}`)} />
      ) : (
        <InfoRow label={t('access.detail.room')} value={t('access.detail.deletedRoom', { room })} />
      )}
      {tenant && <InfoRow label={t('access.detail.tenant')} value={tenant.name} />}
      <InfoRow label={t('access.detail.validFrom')} value={start} />
      <InfoRow label={t('access.detail.validTo')} value={end} />
      <InfoRow label={t('access.detail.issued')} value={formatDateTime(createdAt)} />
      {revokedAt && <InfoRow label={t('credentials.status.revoked')} value={formatDateTime(revokedAt)} />}
      {removedByMemberId && <InfoRow label={t('access.detail.removedBy')} value={removerName} />}
    </RowCard>
  );
}
