import type { Tenancy } from '@lintel/domain';
import { router, useLocalSearchParams } from 'expo-router';

import { useFormatters } from '@/hooks/useFormatters';
import { useMemberSession } from '@/hooks/useMemberSession';
import { useRetainedRecord } from '@/hooks/useRecords';
import { useRejectedItem, useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';
import { selectRecord } from '@/redux/selectors';
import { closeScreen } from '@/services/navigation';

import { RoomPicker } from '../../rooms/RoomPicker';
import { PasscodeReveal } from '../PasscodeReveal';
import { IssueCredentialForm, type IssuePayload } from './IssueCredentialForm';
import { useShowIssuedAccess } from './useShowIssuedAccess';

/** Without a `tenancyId` parameter, the flow starts by picking an occupied room. */
export function IssueCredentialScreen() {
  const t = useTranslate();
  const { formatDateRange } = useFormatters();
  const { store } = useMemberSession();
  const submitEdit = useSubmitEdit();
  const { tenancyId } = useLocalSearchParams<{ tenancyId?: string }>();
  const tenancy = useRetainedRecord('tenancies', tenancyId);
  const rejectedItem = useRejectedItem('issueCredential');
  const { revealed, showIssuedAccess } = useShowIssuedAccess();

  // The form is bound to the tenancy, so that it cannot issue access to the home of the room's next tenant.
  function selectRoom(roomId: string): void {
    router.setParams({ tenancyId: selectRecord(store.getState(), 'rooms', roomId)?.currentTenancyId ?? undefined });
  }

  async function issueCredential({ roomId, startDate, endDate }: Tenancy, payload: IssuePayload): Promise<void> {
    const { itemId } = await submitEdit({ op: 'issueCredential', payload }, rejectedItem?.id);
    showIssuedAccess({
      itemId,
      roomId,
      period: formatDateRange({ startDate, endDate: payload.endDateOverride ?? endDate }),
      requests: [payload],
      toastMessage: t('access.issue.saved', { name: payload.holderName }),
    });
  }

  if (revealed) return <PasscodeReveal title={t('access.issue.done')} {...revealed} />;
  if (!tenancy) {
    return (
      <RoomPicker title={t('access.issue.chooseRoom')} status="occupied" onSelect={selectRoom} onClose={closeScreen} />
    );
  }
  return (
    <IssueCredentialForm
      tenancy={tenancy}
      rejectedPayload={rejectedItem?.payload}
      onSubmit={(payload) => issueCredential(tenancy, payload)}
    />
  );
}
