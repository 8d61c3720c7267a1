import { useLocalSearchParams } from 'expo-router';

import { useChangedFields } from '@/components/form/useChangedFields';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useRetainedRecord } from '@/hooks/useRecords';
import { useRejectedItem, useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';

import { RoomForm } from './RoomForm';

export function EditRoomScreen() {
  const t = useTranslate();
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const room = useRetainedRecord('rooms', roomId);
  const building = useRetainedRecord('buildings', room?.buildingId);
  const pickChangedFields = useChangedFields(room);
  const rejectedItem = useRejectedItem('updateRoom');
  const submitEdit = useSubmitEdit();
  if (!room || !building) return <MissingRecordScreen title={t('rooms.edit')} />;

  return (
    <RoomForm
      title={t('rooms.edit')}
      building={building}
      roomId={roomId}
      initialFields={{ ...room, ...rejectedItem?.payload }}
      onSubmit={async (fields) => {
        const changedFields = pickChangedFields(fields);
        if (changedFields) {
          await submitEdit({ op: 'updateRoom', payload: { roomId, ...changedFields } }, rejectedItem?.id);
        }
        closeScreen();
      }}
    />
  );
}
