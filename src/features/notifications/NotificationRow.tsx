import { type InboxNotification, summarizeTicket } from '@lintel/domain';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { RowContainer } from '@/components/ListRow';
import { Column, Row } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { useAgeFormatter } from '@/hooks/useAgeFormatter';
import { useRoomRecords } from '@/hooks/useRecords';
import { formatRoomLabel, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTranslate } from '@/hooks/useTranslate';
import type { Tone } from '@/theme';

const KIND_APPEARANCES: Record<InboxNotification['kind'], { icon: IconName; tone: Tone }> = {
  urgent: { icon: 'alert-circle', tone: 'danger' },
  assigned: { icon: 'person-add', tone: 'info' },
  tenant_report: { icon: 'chatbubble-ellipses', tone: 'progress' },
};

export function NotificationRow({ notification, onPress }: { notification: InboxNotification; onPress: () => void }) {
  const t = useTranslate();
  const formatAge = useAgeFormatter();
  const { kind, roomId, ticketId, memberId, createdAt, readAt } = notification;
  const location = useRoomLocation(roomId);
  const ticket = useRoomRecords('repairTickets', roomId).find(({ id }) => id === ticketId);
  const { icon, tone } = KIND_APPEARANCES[kind];
  const isUrgentAssignment = kind === 'urgent' && ticket?.assigneeId === memberId;
  const textColor = readAt ? 'muted' : 'text';

  return (
    <RowContainer onPress={onPress}>
      <IconTile icon={icon} tone={readAt ? 'neutral' : tone} />
      <Column isFlexible style={styles.text}>
        <Row gap="sm">
          <Text variant="strong" color={textColor} style={styles.title}>
            {isUrgentAssignment ? t('notifications.urgentAssigned') : t(`notifications.kind.${kind}`)}
          </Text>
          {readAt === null && <StatusBadge label={t('notifications.unread')} tone="info" />}
        </Row>
        <Text variant="small" color={textColor} numberOfLines={1}>
          {ticket && summarizeTicket(ticket)}
        </Text>
        <Text variant="caption" color="muted">
          {location && `${formatRoomLabel(location)} · ${formatAge(createdAt)}`}
        </Text>
      </Column>
    </RowContainer>
  );
}

const styles = StyleSheet.create({ text: { gap: 2 }, title: { flex: 1 } });
