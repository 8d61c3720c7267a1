import { router, useLocalSearchParams } from 'expo-router';

import { useToast } from '@/components/providers/ToastProvider';
import { useDevice } from '@/hooks/useDevice';
import { useRetainedRecord } from '@/hooks/useRecords';
import { useRejectedItem, useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';

import { RoomPicker } from '../../rooms/RoomPicker';
import { RepairForm } from './RepairForm';

function selectRoom(roomId: string): void {
  router.setParams({ roomId });
}

/** Without a `roomId` parameter, the flow starts by picking a room. */
export function NewRepairScreen() {
  const t = useTranslate();
  const { createId } = useDevice().cryptography;
  const showToast = useToast();
  const submitEdit = useSubmitEdit();
  const { roomId } = useLocalSearchParams<{ roomId?: string }>();
  const room = useRetainedRecord('rooms', roomId);
  const building = useRetainedRecord('buildings', room?.buildingId);
  const community = useRetainedRecord('communities', room?.communityId);
  const rejectedItem = useRejectedItem('createRepairTicket');
  if (!room || !building || !community) {
    return <RoomPicker title={t('repairs.chooseRoom')} onSelect={selectRoom} onClose={closeScreen} />;
  }

  return (
    <RepairForm
      location={{ room, building, community }}
      initialFields={rejectedItem?.payload}
      onRoomChange={selectRoom}
      onSubmit={async (fields) => {
        const ticketId = rejectedItem?.payload.ticketId ?? createId();
        const payload = { ...fields, ticketId, roomId: room.id };
        await submitEdit({ op: 'createRepairTicket', payload }, rejectedItem?.id);
        showToast(t('repairs.created'));
        router.replace(`/repair/${ticketId}`);
      }}
    />
  );
}
