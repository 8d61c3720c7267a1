import { type InboxNotification, summarizeTicket } from '@lintel/domain';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { StatusBadge } from '@/components/StatusBadge';
import { useFormatters } from '@/hooks/useFormatters';
import { useRoomRecords } from '@/hooks/useRecords';
import { formatRoomLabel, useRoomLocation } from '@/hooks/useRoomLocation';
import type { Tone } from '@/theme';

const KIND_APPEARANCES: Record<InboxNotification['kind'], { icon: IconName; tone: Tone }> = {
  urgent: { icon: 'alert-circle', tone: 'danger' },
  assigned: { icon: 'person-add', tone: 'info' },
  tenant_report: { icon: 'chatbubble-ellipses', tone: 'progress' },
};

export function NotificationRow({ notification, onPress }: { notification: InboxNotification; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { kind, roomId, ticketId, memberId, createdAt, readAt } = notification;
  const location = useRoomLocation(roomId);
  const ticket = useRoomRecords('repairTickets', roomId).find(({ id }) => id === ticketId);
  const { icon, tone } = KIND_APPEARANCES[kind];
  const isUrgentAssignment = kind === 'urgent' && ticket?.assigneeId === memberId;

  return (
    <ListRow
      title={isUrgentAssignment ? t('notifications.urgentAssigned') : t(`notifications.kind.${kind}`)}
      titleColor={readAt ? 'muted' : 'text'}
      details={[
        ticket && summarizeTicket(ticket),
        location && `${formatRoomLabel(location)} · ${formatAge(createdAt)}`,
      ]}
      leading={<IconTile icon={icon} tone={readAt ? 'neutral' : tone} />}
      trailing={readAt ? undefined : <StatusBadge label={t('notifications.unread')} tone="info" />}
      onPress={onPress}
    />
  );
}
