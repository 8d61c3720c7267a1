import type { Edit, RepairStatus, RepairTicket } from '@lintel/domain';
import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';

export function hasNextStep({ status }: RepairTicket): boolean {
  return status !== 'closed' && status !== 'cancelled';
}

export function NextStepButton({ ticket: { id: ticketId, status } }: { ticket: RepairTicket }) {
  const t = useTranslate();
  const submitEdit = useSubmitEdit();
  const showError = useErrorToast();
  const submission = useAction((edit: Edit) => submitEdit(edit).catch(showError));
  const assignAndStart = () => submission.run({ op: 'startRepairTicket', payload: { ticketId } });
  const changeStatus = (toStatus: RepairStatus) =>
    submission.run({ op: 'transitionRepairTicket', payload: { ticketId, toStatus } });
  const openDoneForm = () => router.push({ pathname: '/repair/note', params: { ticketId, toStatus: 'done' } });

  switch (status) {
    case 'open':
      return <Button label={t('repairs.assignAndStart')} icon="play" isFlexible onPress={assignAndStart} />;
    case 'assigned':
      return <Button label={t('repairs.start')} icon="play" isFlexible onPress={() => changeStatus('in_progress')} />;
    case 'in_progress':
      return <Button label={t('repairs.noteForm.done.title')} icon="checkmark" isFlexible onPress={openDoneForm} />;
    case 'done':
      return <Button label={t('repairs.close')} icon="archive" isFlexible onPress={() => changeStatus('closed')} />;
    default:
      return null;
  }
}
