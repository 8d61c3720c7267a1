import { useLocalSearchParams } from 'expo-router';

import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useDevice } from '@/hooks/useDevice';
import { useRetainedRecord } from '@/hooks/useRecords';
import { useRejectedItem, useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';

import { RoomForm } from './RoomForm';

export function NewRoomScreen() {
  const t = useTranslate();
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  const building = useRetainedRecord('buildings', buildingId);
  const { createId } = useDevice().cryptography;
  const rejectedItem = useRejectedItem('createRooms');
  const rejectedRoom = rejectedItem?.payload.rooms[0];
  const submitEdit = useSubmitEdit();
  if (!building) return <MissingRecordScreen title={t('rooms.addOne')} />;

  return (
    <RoomForm
      title={t('rooms.addOne')}
      building={building}
      initialFields={rejectedItem && { ...rejectedItem.payload, ...rejectedRoom }}
      onSubmit={async ({ number, floor, ...details }) => {
        const rooms = [{ roomId: rejectedRoom?.roomId ?? createId(), number, floor }];
        await submitEdit({ op: 'createRooms', payload: { buildingId, rooms, ...details } }, rejectedItem?.id);
        closeScreen();
      }}
    />
  );
}
