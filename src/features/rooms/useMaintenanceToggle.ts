import type { Room } from '@lintel/domain';

import { useAction } from '@/hooks/useAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';

export function useMaintenanceToggle(room: Room): { label: string; onPress: () => void } {
  const t = useTranslate();
  const submitEdit = useSubmitEdit();
  const showError = useErrorToast();
  const payload = { roomId: room.id, isUnderMaintenance: room.status !== 'maintenance' };
  const toggling = useAction(() => submitEdit({ op: 'setRoomMaintenance', payload }).catch(showError));
  return {
    label: payload.isUnderMaintenance ? t('rooms.setMaintenance') : t('rooms.endMaintenance'),
    onPress: toggling.run,
  };
}
