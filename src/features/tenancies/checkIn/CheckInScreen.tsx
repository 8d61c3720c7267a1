import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/providers/ToastProvider';
import { useFormatters } from '@/hooks/useFormatters';
import { useRetainedRecord } from '@/hooks/useRecords';
import { useRejectedItem, useSubmitEdit } from '@/hooks/useSubmitEdit';
import { closeScreen } from '@/services/navigation';

import { PasscodeReveal, type RevealedPasscodes } from '../../credentials/PasscodeReveal';
import { RoomPicker } from '../../rooms/RoomPicker';
import { CheckInForm } from './CheckInForm';
import type { CheckInPayload } from './useCheckInForms';

function selectRoom(roomId: string): void {
  router.setParams({ roomId });
}

/** Without a `roomId` parameter, the flow starts by picking a vacant room. */
export function CheckInScreen() {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const showToast = useToast();
  const submitEdit = useSubmitEdit();
  const { roomId } = useLocalSearchParams<{ roomId?: string }>();
  const room = useRetainedRecord('rooms', roomId);
  const rejectedItem = useRejectedItem('checkInTenant');
  const [revealed, setRevealed] = useState<RevealedPasscodes | null>(null);

  async function checkInTenant(payload: CheckInPayload): Promise<void> {
    const { itemId } = await submitEdit({ op: 'checkInTenant', payload }, rejectedItem?.id);
    const passcodes = payload.credentials.filter((request) => request.type === 'passcode');
    if (passcodes.length > 0) {
      setRevealed({ itemId, roomId: payload.roomId, period: formatDateRange(payload), passcodes });
    } else {
      showToast(t('checkIn.checkedIn', { name: payload.tenant.name }));
      closeScreen();
    }
  }

  if (revealed) return <PasscodeReveal title={t('checkIn.done')} {...revealed} />;
  if (!room) {
    return <RoomPicker title={t('checkIn.chooseRoom')} status="vacant" onSelect={selectRoom} onClose={closeScreen} />;
  }
  return (
    <CheckInForm
      room={room}
      rejectedPayload={rejectedItem?.payload}
      onRoomChange={selectRoom}
      onSubmit={checkInTenant}
    />
  );
}
