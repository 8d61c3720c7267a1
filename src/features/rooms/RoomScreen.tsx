import { useLocalSearchParams } from 'expo-router';

import { DetailScreen } from '@/components/layout/DetailScreen';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { SyncBanner } from '@/components/SyncBanner';
import { usePermission } from '@/hooks/usePermission';
import { useRoomLocation } from '@/hooks/useRoomLocation';
import { useCurrentTenancy } from '@/hooks/useTenancy';
import { useTranslate } from '@/hooks/useTranslate';

import { RevocationWarning } from '../credentials/RevocationWarning';
import { RoomCredentials } from '../credentials/RoomCredentials';
import { RoomRepairs } from '../repairs/RoomRepairs';
import { TenancyActions } from '../tenancies/TenancyActions';
import { TenancyCard } from '../tenancies/TenancyCard';
import { RoomMenu } from './RoomMenu';
import { RoomSummary } from './RoomSummary';
import { VacancyActions } from './VacancyActions';
import { VacancyCard } from './VacancyCard';

export function RoomScreen() {
  const t = useTranslate();
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const location = useRoomLocation(roomId);
  const tenancy = useCurrentTenancy(location?.room);
  const canManageTenancies = usePermission('manageTenancies');
  if (!location || location.room.deletedAt) return <MissingRecordScreen title={t('rooms.room')} />;

  const { room, building, community } = location;
  return (
    <DetailScreen
      title={t('rooms.roomTitle', { number: room.number })}
      subtitle={`${community.name} · ${building.name} · ${t('rooms.floorShort', { floor: room.floor })}`}
      trailing={<RoomMenu room={room} />}
      actions={
        tenancy ? canManageTenancies && <TenancyActions tenancyId={tenancy.id} /> : <VacancyActions room={room} />
      }
    >
      <RoomSummary room={room} />
      <RevocationWarning roomId={roomId} />
      <SyncBanner />
      {tenancy ? <TenancyCard tenancy={tenancy} /> : <VacancyCard room={room} />}
      <RoomCredentials room={room} />
      <RoomRepairs room={room} />
    </DetailScreen>
  );
}
