import { generateRoomNumbers } from '@lintel/domain';
import { useLocalSearchParams } from 'expo-router';

import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useToast } from '@/components/providers/ToastProvider';
import { useDevice } from '@/hooks/useDevice';
import { useRetainedRecord } from '@/hooks/useRecords';
import { useRejectedItem, useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';

import { type BulkRoomFields, BulkRoomsForm } from './BulkRoomsForm';

export function BulkRoomsScreen() {
  const t = useTranslate();
  const showToast = useToast();
  const submitEdit = useSubmitEdit();
  const { createId } = useDevice().cryptography;
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  const building = useRetainedRecord('buildings', buildingId);
  const rejectedItem = useRejectedItem('createRooms');

  async function addRooms(fields: BulkRoomFields): Promise<void> {
    // A correction keeps its room ids, to which later edits may refer.
    const rejectedIds = new Map(rejectedItem?.payload.rooms.map(({ number, roomId }) => [number, roomId]));
    const rooms = generateRoomNumbers(fields.range).map((room) => ({
      roomId: rejectedIds.get(room.number) ?? createId(),
      ...room,
    }));
    const { result } = await submitEdit(
      { op: 'createRooms', payload: { buildingId, rooms, ...fields } },
      rejectedItem?.id,
    );
    showToast(t('rooms.bulkResult', { count: result.addedCount, skippedCount: result.skippedCount }));
    closeScreen();
  }

  if (!building) return <MissingRecordScreen title={t('rooms.addRooms')} />;
  return <BulkRoomsForm building={building} initialFields={rejectedItem?.payload} onSubmit={addRooms} />;
}
