import { formatMoney } from '@lintel/domain';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';

import { useRoomState } from './useRoomState';

function Figure({ value, label }: { value: string | false; label: string }) {
  return (
    <Column>
      <Text variant="number">{value || '–'}</Text>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Column>
  );
}

export function RoomSummary({ room }: { room: CachedRecord<'rooms'> }) {
  const t = useTranslate();
  const { label, tone } = useRoomState(room);
  return (
    <Card>
      <Row gap="sm" justify="space-between" isWrapping>
        <Figure value={room.rentMonthly !== null && formatMoney(room.rentMonthly)} label={t('rooms.perMonth')} />
        <Figure value={room.areaM2 !== null && `${room.areaM2} m²`} label={t('rooms.areaLabel')} />
        <StatusBadge label={label} tone={tone} />
      </Row>
    </Card>
  );
}
