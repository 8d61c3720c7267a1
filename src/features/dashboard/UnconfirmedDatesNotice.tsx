import { router } from 'expo-router';

import { Banner } from '@/components/Banner';
import { useFastPolling } from '@/hooks/useFastPolling';
import { formatRoomLabel, useRoomLocation } from '@/hooks/useRoomLocation';
import { useTranslate } from '@/hooks/useTranslate';

import { useUnconfirmedDates } from './useUnconfirmedDates';

export function UnconfirmedDatesNotice() {
  const t = useTranslate();
  const credentials = useUnconfirmedDates();
  const [firstCredential] = credentials;
  const location = useRoomLocation(firstCredential?.roomId);
  // Later tries are up to minutes apart, and the regular pull is often enough for those.
  useFastPolling(credentials.some(({ attempts }) => attempts === 0));
  if (!firstCredential) return null;

  const isOneRoom = credentials.every(({ roomId }) => roomId === firstCredential.roomId);
  const roomLabel = isOneRoom && location && formatRoomLabel(location);
  return (
    <Banner
      tone="warning"
      icon="time"
      title={t('dashboard.datesUnconfirmed')}
      message={[roomLabel, t('dashboard.oldDatesCount', { count: credentials.length })].filter(Boolean).join(' · ')}
      onPress={() => router.push(credentials.length === 1 ? `/credential/${firstCredential.id}` : '/unconfirmed-dates')}
    />
  );
}
