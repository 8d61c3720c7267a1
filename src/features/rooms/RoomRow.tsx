import { formatMoney } from '@lintel/domain';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { StatusBadge } from '@/components/StatusBadge';
import { formatRoomLabel, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';

import { useRoomState } from './useRoomState';

interface RoomRowProps {
  room: CachedRecord<'rooms'>;
  /** Omits the icon, so that the text fits beside the badge. */
  isNarrow: boolean;
  onPress: (roomId: string) => void;
}

export function RoomRow({ room, isNarrow, onPress }: RoomRowProps) {
  const t = useTranslate();
  const location = useRoomLocation(room.id);
  const { label, tone, tenant } = useRoomState(room);
  const rent = room.rentMonthly !== null && t('rooms.rentPerMonth', { rent: formatMoney(room.rentMonthly) });
  return (
    <ListRow
      title={location ? formatRoomLabel(location) : room.number}
      details={[[location?.community.name, tenant?.name ?? rent].filter(Boolean).join(' · ')]}
      leading={!isNarrow && <IconTile icon="bed" tone={tone} />}
      trailing={<StatusBadge label={label} tone={tone} />}
      onPress={() => onPress(room.id)}
    />
  );
}
