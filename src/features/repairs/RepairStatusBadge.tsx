import { QueuedBadge } from '@/components/QueuedBadge';
import { StatusBadge } from '@/components/StatusBadge';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';

import { STATUS_TONES } from './repairAppearance';

/** The badge of a list row: the ticket's status, or Queued while an edit of it is unconfirmed. */
export function RepairStatusBadge({ ticket }: { ticket: CachedRecord<'repairTickets'> }) {
  const t = useTranslate();
  if (ticket.isQueued) return <QueuedBadge />;
  return <StatusBadge label={t(`repairs.status.${ticket.status}`)} tone={STATUS_TONES[ticket.status]} />;
}
