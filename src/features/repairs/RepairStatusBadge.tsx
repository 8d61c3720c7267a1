import { useTranslation } from 'react-i18next';

import { QueuedBadge } from '@/components/QueuedBadge';
import { StatusBadge } from '@/components/StatusBadge';
import type { CachedRecord } from '@/services/sync/chunks';

import { STATUS_TONES } from './repairAppearance';

/** The badge of a list row: the ticket's status, or Queued while an edit of it is unconfirmed. */
export function RepairStatusBadge({ ticket }: { ticket: CachedRecord<'repairTickets'> }) {
  const { t } = useTranslation();
  if (ticket.isQueued) return <QueuedBadge />;
  return <StatusBadge label={t(`repairs.status.${ticket.status}`)} tone={STATUS_TONES[ticket.status]} />;
}
