import { isTicketOpen, ROOM_STATUSES, type RoomStatus } from '@lintel/domain';
import { type Href, router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useFilteredTable } from '@/hooks/useRecords';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectCommunityFilter } from '@/redux/selectors';
import { brandColors, radius, spacing, type Tone } from '@/theme';

import { useRoomCounts } from '../communities/useRoomCounts';

function RoomCountCard({ status, count }: { status: RoomStatus; count: number }) {
  const t = useTranslate();
  const isNarrow = useIsNarrow();
  const label = t(`rooms.status.${status}`);
  return (
    <Card
      label={`${label}, ${count}`}
      onPress={() => router.push({ pathname: '/rooms', params: { status } })}
      style={[styles.roomCard, isNarrow && styles.narrowCard]}
    >
      <Text variant="number">{count}</Text>
      <Row gap="xs">
        <View style={[styles.dot, { backgroundColor: brandColors[status] }]} />
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </Row>
    </Card>
  );
}

interface WorkCountCardProps {
  icon: IconName;
  tone: Tone;
  label: string;
  count: number;
  route: Href;
}

function WorkCountCard({ icon, tone, label, count, route }: WorkCountCardProps) {
  const isNarrow = useIsNarrow();
  const iconTone = count > 0 ? tone : 'neutral';
  return (
    <Card
      label={`${label}, ${count}`}
      onPress={() => router.navigate(route)}
      style={[styles.workCard, isNarrow && styles.narrowCard]}
    >
      {isNarrow ? <Icon name={icon} size={24} color={iconTone} /> : <IconTile icon={icon} tone={iconTone} />}
      <Column isFlexible>
        <Text variant="number">{count}</Text>
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </Column>
    </Card>
  );
}

export function CountCards() {
  const t = useTranslate();
  const roomCounts = useRoomCounts(useAppSelector(selectCommunityFilter));
  const openRepairCount = useFilteredTable('repairTickets').filter(isTicketOpen).length;
  const failedCount = useFilteredTable('credentials').filter(({ state }) => state === 'failed').length;
  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch" isWrapping>
        {ROOM_STATUSES.map((status) => (
          <RoomCountCard key={status} status={status} count={roomCounts[status]} />
        ))}
      </Row>
      <Row gap="sm" align="stretch">
        <WorkCountCard
          icon="construct"
          tone="progress"
          label={t('dashboard.openRepairs')}
          count={openRepairCount}
          route={{ pathname: '/repairs', params: { filter: 'open' } }}
        />
        <WorkCountCard
          icon="key"
          tone="danger"
          label={t('dashboard.failedToSync')}
          count={failedCount}
          route={{ pathname: '/access', params: { filter: 'failed' } }}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  roomCard: { flexGrow: 1, minWidth: '27%', padding: spacing.md, gap: 0 },
  workCard: { flex: 1, padding: spacing.md, gap: 10, flexDirection: 'row', alignItems: 'center' },
  narrowCard: { minWidth: '24%', paddingLeft: 10, paddingRight: 6, paddingVertical: spacing.sm },
  dot: { width: 8, height: 8, borderRadius: radius.full },
});
