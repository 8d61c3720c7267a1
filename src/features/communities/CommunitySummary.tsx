import { Card } from '@/components/Card';
import { QueuedBadge } from '@/components/QueuedBadge';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';

import { OccupancyBar } from './OccupancyBar';
import { formatOccupancy, useRoomCounts } from './useRoomCounts';

export function CommunitySummary({ community }: { community: CachedRecord<'communities'> }) {
  const t = useTranslate();
  const counts = useRoomCounts(community.id);
  const { occupied, total } = counts;
  return (
    <Card>
      <Row gap="md">
        <Text variant="number">{formatOccupancy(counts)}</Text>
        <Column isFlexible>
          <Text variant="small" color="muted">
            {total > 0 ? t('communities.occupiedOfTotal', { occupied, count: total }) : t('communities.noRoomsYet')}
          </Text>
        </Column>
        {community.isQueued && <QueuedBadge />}
      </Row>
      <OccupancyBar counts={counts} />
      {community.address !== '' && (
        <Text variant="caption" color="muted" selectable>
          {community.address}
        </Text>
      )}
    </Card>
  );
}
