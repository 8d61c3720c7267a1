import { isTicketOpen, REPAIR_STATUSES, type RepairStatus, type RepairTicket } from '@lintel/domain';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useMemberName } from '@/hooks/useMemberName';
import { useRoomRecords } from '@/hooks/useRecords';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';
import { createStylesHook, spacing } from '@/theme';

import { EmptySectionCard } from '../EmptySectionCard';
import { Byline } from './Byline';

function getEventIcon(status: RepairStatus, isLast: boolean): IconName {
  if (status === 'cancelled') return 'close-circle';
  return isLast && isTicketOpen({ status }) ? 'radio-button-on' : 'checkmark-circle';
}

function EventRow({ event, isLast }: { event: CachedRecord<'repairEvents'>; isLast: boolean }) {
  const t = useTranslate();
  const styles = useStyles();
  const assigneeName = useMemberName(event.assigneeId);
  const { toStatus, note } = event;
  return (
    <Row accessible role="listitem" gap="md" align="stretch">
      <Column align="center">
        <Icon name={getEventIcon(toStatus, isLast)} color={toStatus === 'cancelled' ? 'muted' : 'primary'} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column isFlexible style={[styles.text, !isLast && styles.spaced]}>
        <Text variant="strong">{t(`repairs.event.${toStatus}`, { name: assigneeName })}</Text>
        {note !== null && <Text variant="small">{note}</Text>}
        <Byline memberId={event.actorId} at={event.at} isQueued={event.isQueued} />
      </Column>
    </Row>
  );
}

export function RepairTimeline({ ticket }: { ticket: RepairTicket }) {
  const t = useTranslate();
  // Statuses only move forward, so their order holds even when two phones' clocks disagree.
  const events = useRoomRecords('repairEvents', ticket.roomId)
    .filter(({ ticketId }) => ticketId === ticket.id)
    .sort((first, second) => REPAIR_STATUSES.indexOf(first.toStatus) - REPAIR_STATUSES.indexOf(second.toStatus));

  return (
    <Section title={t('repairs.timeline')}>
      {events.length === 0 ? (
        <EmptySectionCard message={t('repairs.timelineEmpty')} />
      ) : (
        <Card>
          <View role="list">
            {events.map((event, index) => (
              <EventRow key={event.id} event={event} isLast={index === events.length - 1} />
            ))}
          </View>
        </Card>
      )}
    </Section>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.border },
  text: { gap: 2 },
  spaced: { paddingBottom: spacing.lg },
}));
