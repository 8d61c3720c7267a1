import { generateRoomNumbers, getRoomNumberKey, type RoomRange } from '@lintel/domain';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { StatusBadge } from '@/components/StatusBadge';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, spacing } from '@/theme';

import { useBuildingRooms } from './useBuildingRooms';

const LEADING_COUNT = 8;
const TRAILING_COUNT = 3;

function NumberTag({ number, isSkipped }: { number: string; isSkipped: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, isSkipped && styles.skippedTag]}>
      <Text variant="label" color={isSkipped ? 'neutral' : 'success'} style={isSkipped && styles.skippedNumber}>
        {number}
      </Text>
    </View>
  );
}

/** `range` is undefined while the form's input is incomplete or invalid. */
export function RoomNumberPreview({ buildingId, range }: { buildingId: string; range: RoomRange | undefined }) {
  const t = useTranslate();
  const styles = useStyles();
  const usedKeys = new Set(useBuildingRooms(buildingId).map((room) => getRoomNumberKey(room.number)));
  const tags = (range ? generateRoomNumbers(range) : []).map(({ number }) => ({
    number,
    isSkipped: usedKeys.has(getRoomNumberKey(number)),
  }));
  const skippedCount = tags.filter((tag) => tag.isSkipped).length;
  const renderTag = (tag: (typeof tags)[number]) => <NumberTag key={tag.number} {...tag} />;

  return (
    <Card>
      <Row gap="sm" isWrapping aria-live="polite">
        <Text variant="heading" style={styles.title}>
          {t('rooms.preview')}
        </Text>
        {range && <StatusBadge label={t('rooms.toAdd', { count: tags.length - skippedCount })} tone="success" />}
        {range && <StatusBadge label={t('rooms.toSkip', { count: skippedCount })} tone="neutral" />}
      </Row>
      {range && (
        <Row isWrapping style={styles.tags}>
          {tags.slice(0, LEADING_COUNT).map(renderTag)}
          {tags.length > LEADING_COUNT + TRAILING_COUNT && <Text color="muted">…</Text>}
          {tags.slice(LEADING_COUNT).slice(-TRAILING_COUNT).map(renderTag)}
        </Row>
      )}
      <Text variant="caption" color="muted">
        {range ? t('rooms.skipHint') : t('rooms.previewEmpty')}
      </Text>
    </Card>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  title: { flexGrow: 1 },
  tags: { gap: 6 },
  tag: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: spacing.sm, backgroundColor: tones.success.fill },
  skippedTag: { backgroundColor: tones.neutral.fill },
  skippedNumber: { textDecorationLine: 'line-through' },
}));
