import { summarizeTicket } from '@lintel/domain';
import { router } from 'expo-router';

import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { StatusBadge } from '@/components/StatusBadge';
import { useAgeFormatter } from '@/hooks/useAgeFormatter';
import { formatRoomLabel, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';

import { CATEGORY_APPEARANCES, needsUrgentWork } from './repairAppearance';
import { RepairStatusBadge } from './RepairStatusBadge';

/** A ticket among rows of other kinds, as on Home. */
export function RepairRow({ ticket }: { ticket: CachedRecord<'repairTickets'> }) {
  const t = useTranslate();
  const formatAge = useAgeFormatter();
  const location = useRoomLocation(ticket.roomId);
  return (
    <ListRow
      title={summarizeTicket(ticket)}
      details={[[location && formatRoomLabel(location), formatAge(ticket.createdAt)].filter(Boolean).join('\n')]}
      leading={<IconTile {...CATEGORY_APPEARANCES[ticket.category]} />}
      trailing={
        needsUrgentWork(ticket) ? (
          <StatusBadge label={t('repairs.priority.urgent')} tone="danger" />
        ) : (
          <RepairStatusBadge ticket={ticket} />
        )
      }
      onPress={() => router.push(`/repair/${ticket.id}`)}
    />
  );
}
