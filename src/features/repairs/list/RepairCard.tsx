import { summarizeTicket } from '@lintel/domain';
import { router } from 'expo-router';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useAgeFormatter } from '@/hooks/useAgeFormatter';
import { useMemberName } from '@/hooks/useMemberName';
import { formatRoomLine, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';
import { createStylesHook, spacing } from '@/theme';

import { CATEGORY_APPEARANCES, needsUrgentWork } from '../repairAppearance';
import { RepairStatusBadge } from '../RepairStatusBadge';

export function RepairCard({ ticket }: { ticket: CachedRecord<'repairTickets'> }) {
  const t = useTranslate();
  const styles = useStyles();
  const formatAge = useAgeFormatter();
  const location = useRoomLocation(ticket.roomId);
  const assigneeName = useMemberName(ticket.assigneeId);

  return (
    <Card onPress={() => router.push(`/repair/${ticket.id}`)} style={styles.card}>
      <Row gap="md">
        <IconTile {...CATEGORY_APPEARANCES[ticket.category]} />
        <Column isFlexible>
          <Row gap="sm" align="flex-start">
            <Text variant="strong" numberOfLines={2} style={styles.flexible}>
              {needsUrgentWork(ticket) && (
                <Text variant="strong" color="danger">{`${t('repairs.priority.urgent')} · `}</Text>
              )}
              {summarizeTicket(ticket)}
            </Text>
            <RepairStatusBadge ticket={ticket} />
          </Row>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {location && formatRoomLine(location)}
          </Text>
        </Column>
      </Row>
      <Row gap="xs" style={styles.footer}>
        <Icon name="person-circle-outline" size={18} color="muted" />
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.flexible}>
          {assigneeName ?? t('repairs.unassigned')}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3} style={styles.shrinking}>
          {`${t(`repairs.category.${ticket.category}`)} · ${formatAge(ticket.createdAt)}`}
        </Text>
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingBottom: spacing.md },
  flexible: { flex: 1 },
  shrinking: { flexShrink: 1 },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
