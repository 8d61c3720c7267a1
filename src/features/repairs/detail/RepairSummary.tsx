import { Card } from '@/components/Card';
import { QueuedBadge } from '@/components/QueuedBadge';
import { Row } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';

import { PhotoGrid } from '../photos/PhotoGrid';
import { STATUS_TONES } from '../repairAppearance';

export function RepairSummary({ ticket }: { ticket: CachedRecord<'repairTickets'> }) {
  const t = useTranslate();
  const { formatDateTime } = useFormatters();
  const submitEdit = useSubmitEdit();
  const { id: ticketId, status, priority } = ticket;

  return (
    <Card>
      <Row gap="sm" justify="space-between" isWrapping>
        <Row gap="sm" isWrapping>
          <StatusBadge label={t(`repairs.status.${status}`)} tone={STATUS_TONES[status]} />
          <StatusBadge label={t(`repairs.priority.${priority}`)} tone={priority === 'urgent' ? 'danger' : 'neutral'} />
        </Row>
        {ticket.isQueued ? (
          <QueuedBadge />
        ) : (
          <Text variant="caption" color="muted">
            {formatDateTime(ticket.createdAt)}
          </Text>
        )}
      </Row>
      <Text selectable>{ticket.description}</Text>
      <PhotoGrid
        photoIds={ticket.photoRefs}
        onAdd={(photoRefs) => submitEdit({ op: 'addRepairPhotos', payload: { ticketId, photoRefs } })}
      />
    </Card>
  );
}
