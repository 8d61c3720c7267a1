import { router, useLocalSearchParams } from 'expo-router';

import { DetailScreen } from '@/components/layout/DetailScreen';
import { Skeleton } from '@/components/Skeleton';
import { useFormatters } from '@/hooks/useFormatters';
import { useRetainedRecord } from '@/hooks/useRecords';
import { useRejectedItem, useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';

import { useShowIssuedAccess } from '../../credentials/issue/useShowIssuedAccess';
import { PasscodeReveal } from '../../credentials/PasscodeReveal';
import { RoomPicker } from '../../rooms/RoomPicker';
import type { CheckInPayload } from '../tenancyFormSchemas';
import { CheckInForm } from './CheckInForm';
import { useDraftValues } from './useCheckInDraft';

function selectRoom(roomId: string): void {
  router.setParams({ roomId });
}

/** Without a `roomId` parameter, the flow starts by picking a vacant room. */
export function CheckInScreen() {
  const t = useTranslate();
  const { formatDateRange } = useFormatters();
  const submitEdit = useSubmitEdit();
  const { roomId } = useLocalSearchParams<{ roomId?: string }>();
  const room = useRetainedRecord('rooms', roomId);
  const rejectedItem = useRejectedItem('checkInTenant');
  const { draftValues, isLoading } = useDraftValues();
  const { revealed, showIssuedAccess } = useShowIssuedAccess();

  async function checkInTenant(payload: CheckInPayload): Promise<void> {
    const { itemId } = await submitEdit({ op: 'checkInTenant', payload }, rejectedItem?.id);
    showIssuedAccess({
      itemId,
      roomId: payload.roomId,
      period: formatDateRange(payload),
      requests: payload.credentials,
      toastMessage: t('checkIn.checkedIn', { name: payload.tenant.name }),
    });
  }

  if (revealed) return <PasscodeReveal title={t('checkIn.done')} {...revealed} />;
  if (isLoading) {
    return (
      <DetailScreen title={t('checkIn.title')} isExtended={false}>
        <Skeleton />
      </DetailScreen>
    );
  }
  if (!room) {
    return <RoomPicker title={t('checkIn.chooseRoom')} status="vacant" onSelect={selectRoom} onClose={closeScreen} />;
  }
  return (
    <CheckInForm
      room={room}
      rejectedPayload={rejectedItem?.payload}
      draftValues={draftValues}
      onRoomChange={selectRoom}
      onSubmit={checkInTenant}
    />
  );
}
