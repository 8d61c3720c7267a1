import { router } from 'expo-router';

import { Banner } from '@/components/Banner';
import { formatRoomLabel, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTranslate } from '@/hooks/useTranslate';

import { useUnconfirmedRemovals } from './useUnconfirmedRemovals';

/** The red alert on Home. */
export function RevocationAlert() {
  const t = useTranslate();
  const removals = useUnconfirmedRemovals();
  const firstLocation = useRoomLocation(removals[0]?.roomId);
  if (removals.length === 0) return null;

  const roomLabel =
    firstLocation && removals.every(({ roomId }) => roomId === firstLocation.room.id) && formatRoomLabel(firstLocation);
  const message = [roomLabel, t('credentials.alertCount', { count: removals.length })].filter(Boolean).join(' · ');
  return (
    <Banner
      tone="danger"
      icon="warning"
      title={t('credentials.alertTitle')}
      message={message}
      onPress={() => router.push('/revocations')}
    />
  );
}
