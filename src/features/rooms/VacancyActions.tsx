import type { Room } from '@lintel/domain';
import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { useTranslate } from '@/hooks/useTranslate';

import { useMaintenanceToggle } from './useMaintenanceToggle';

export function VacancyActions({ room }: { room: Room }) {
  const t = useTranslate();
  const maintenanceToggle = useMaintenanceToggle(room);
  if (room.status === 'maintenance') return <Button {...maintenanceToggle} isFlexible />;
  return (
    <Button
      label={t('checkIn.title')}
      icon="log-in-outline"
      isFlexible
      onPress={() => router.push({ pathname: '/check-in', params: { roomId: room.id } })}
    />
  );
}
