import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTranslate } from '@/hooks/useTranslate';
import type { CachedRecord } from '@/services/sync/chunks';
import { radius, spacing, useFillStyles } from '@/theme';

import { useRoomState } from '../rooms/useRoomState';

export function RoomTile({ room }: { room: CachedRecord<'rooms'> }) {
  const t = useTranslate();
  const { status, label, tone, tenant } = useRoomState(room);
  const fill = useFillStyles()[tone];
  const shortLabel = status === 'maintenance' ? t('rooms.maintenanceShort') : label;
  return (
    <Touchable
      aria-label={[t('rooms.roomTitle', { number: room.number }), label, tenant?.name].filter(Boolean).join(', ')}
      onPress={() => router.push(`/room/${room.id}`)}
      style={[styles.tile, fill]}
    >
      <Text variant="heading" color={tone} numberOfLines={2}>
        {room.number}
      </Text>
      <Text variant="caption" color={tone} numberOfLines={1} style={styles.caption}>
        {status === 'occupied' ? tenant?.name : shortLabel}
      </Text>
    </Touchable>
  );
}

/** Keeps the width of the other tiles in a row that is not full. */
export function EmptyTile() {
  return <View style={styles.tile} />;
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: spacing.sm, paddingRight: spacing.xs, borderRadius: radius.tile },
  caption: { fontSize: 11 },
});
