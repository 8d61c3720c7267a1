import { generatePasscode, type Room } from '@lintel/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useDevice } from '@/hooks/useDevice';
import { usePermission } from '@/hooks/usePermission';
import { useRetainedRecord } from '@/hooks/useRecords';
import { useRejectedItem, useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectTimeZone } from '@/redux/selectors';
import { closeScreen } from '@/services/navigation';

import { RoomPicker } from '../../rooms/RoomPicker';
import { PasscodeReveal, type RevealedPasscodes } from '../PasscodeReveal';
import { useTimeRangeFormatter } from '../useTimeRangeFormatter';
import { resolveVisitPeriod, type VisitorFields } from './visitorFormSchema';
import { VisitorPasscodeForm } from './VisitorPasscodeForm';

/** Without a `roomId` parameter, the flow starts by picking a room. */
export function VisitorPasscodeScreen() {
  const t = useTranslate();
  const { createId, getRandomBytes } = useDevice().cryptography;
  const formatTimeRange = useTimeRangeFormatter();
  const timeZone = useAppSelector(selectTimeZone);
  const canManage = usePermission('manageCredentials');
  const submitEdit = useSubmitEdit();
  const room = useRetainedRecord('rooms', useLocalSearchParams<{ roomId?: string }>().roomId);
  const rejectedItem = useRejectedItem('issueVisitorPasscode');
  const [revealed, setRevealed] = useState<RevealedPasscodes | null>(null);

  async function issuePasscode({ id: roomId, currentTenancyId }: Room, fields: VisitorFields): Promise<void> {
    const payload = {
      credentialId: rejectedItem?.payload.credentialId ?? createId(),
      roomId,
      expectedTenancyId: currentTenancyId,
      holderName: fields.holderName,
      passcode: generatePasscode(getRandomBytes),
      ...resolveVisitPeriod(fields, new Date().toISOString(), timeZone),
    };
    const { itemId } = await submitEdit({ op: 'issueVisitorPasscode', payload }, rejectedItem?.id);
    setRevealed({ itemId, roomId, period: formatTimeRange(payload), passcodes: [payload] });
  }

  if (revealed) return <PasscodeReveal title={t('credentials.visitorPasscode')} {...revealed} />;
  if (!room) {
    return (
      <RoomPicker
        title={t('access.issue.chooseRoom')}
        status={canManage ? undefined : 'vacant'}
        onSelect={(roomId) => router.setParams({ roomId })}
        onClose={closeScreen}
      />
    );
  }
  return (
    <VisitorPasscodeForm
      room={room}
      rejectedPayload={rejectedItem?.payload}
      onSubmit={(fields) => issuePasscode(room, fields)}
    />
  );
}
