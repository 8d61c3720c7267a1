import { canWorkInCommunity, compareNaturally, type RepairTicket } from '@lintel/domain';

import { OptionSheet } from '@/components/OptionSheet';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useTable } from '@/hooks/useRecords';
import { useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';
import { useAppSelector } from '@/redux/hooks';
import { selectProfile } from '@/redux/selectors';

export function AssigneeSheet({ ticket, onClose }: { ticket: RepairTicket; onClose: () => void }) {
  const t = useTranslate();
  const submitEdit = useSubmitEdit();
  const showError = useErrorToast();
  const { member } = useAppSelector(selectProfile);
  const colleagueOptions = useTable('members')
    .filter((colleague) => colleague.id !== member.id && canWorkInCommunity(colleague, ticket.communityId))
    .map(({ id, displayName }) => ({ value: id, label: displayName }))
    .sort((first, second) => compareNaturally(first.label, second.label));

  function assignTicket(assigneeId: string | null): void {
    if (assigneeId === null || assigneeId === ticket.assigneeId) return;
    submitEdit({ op: 'assignRepairTicket', payload: { ticketId: ticket.id, assigneeId } }).catch(showError);
  }

  return (
    <OptionSheet
      title={t('repairs.assignTo')}
      options={[{ value: member.id, label: t('repairs.ownName', { name: member.displayName }) }, ...colleagueOptions]}
      selectedValue={ticket.assigneeId}
      onSelect={assignTicket}
      onClose={onClose}
    />
  );
}
