import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { QueuedBadge } from '@/components/QueuedBadge';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { usePermission } from '@/hooks/usePermission';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';
import { spacing } from '@/theme';

import { CommunityMenu } from './CommunityMenu';
import { OccupancyBar } from './OccupancyBar';
import { formatOccupancy, useRoomCounts } from './useRoomCounts';

export function CommunityCard({ community }: { community: CachedRecord<'communities'> }) {
  const t = useTranslate();
  const isNarrow = useIsNarrow();
  const counts = useRoomCounts(community.id);
  const hasMenu = usePermission('manageProperties');
  return (
    <View>
      <Card onPress={() => router.push(`/community/${community.id}`)}>
        <Row gap="md" align="flex-start" style={hasMenu && styles.besideMenu}>
          {!isNarrow && <IconTile icon="business" />}
          <Column isFlexible>
            <Text variant="heading" numberOfLines={2}>
              {community.name}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={2}>
              {[community.city, t('communities.roomCount', { count: counts.total })].filter(Boolean).join(' · ')}
            </Text>
          </Column>
          <Row style={styles.occupancy}>
            {community.isQueued ? <QueuedBadge /> : <Text variant="title">{formatOccupancy(counts)}</Text>}
          </Row>
        </Row>
        <OccupancyBar counts={counts} />
        <Text variant="caption" color="muted">
          {counts.total > 0 ? t('communities.statusCounts', counts) : t('communities.noRoomsYet')}
        </Text>
      </Card>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      <View style={styles.menu}>
        <CommunityMenu key={community.id} community={community} variant="plain" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  besideMenu: { paddingRight: spacing.xxl },
  occupancy: { minHeight: 40 },
  menu: { position: 'absolute', top: 14, right: spacing.xs },
});
