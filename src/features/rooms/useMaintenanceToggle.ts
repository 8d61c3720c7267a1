import type { Room } from '@lintel/domain';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useSubmitEdit } from '@/hooks/useSubmitEdit';

export function useMaintenanceToggle(room: Room): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const submitEdit = useSubmitEdit();
  const showError = useErrorToast();
  const payload = { roomId: room.id, isUnderMaintenance: room.status !== 'maintenance' };
  const toggling = useAction(() => submitEdit({ op: 'setRoomMaintenance', payload }).catch(showError));
  return {
    label: payload.isUnderMaintenance ? t('rooms.setMaintenance') : t('rooms.endMaintenance'),
    onPress: toggling.run,
  };
}
