import { isTicketOpen, type RepairPriority, type RepairTicket } from '@lintel/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { ActionMenu } from '@/components/ActionMenu';
import { OptionSheet } from '@/components/OptionSheet';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useRecord } from '@/hooks/useRecords';
import { useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';

import { usePriorityOptions } from '../usePriorityOptions';

export function RepairMenu({ ticket }: { ticket: RepairTicket }) {
  const t = useTranslate();
  const submitEdit = useSubmitEdit();
  const showError = useErrorToast();
  const priorityOptions = usePriorityOptions();
  const room = useRecord('rooms', ticket.roomId);
  const [isChoosingPriority, setIsChoosingPriority] = useState(false);
  const ticketId = ticket.id;

  function changePriority(priority: RepairPriority): void {
    if (priority === ticket.priority) return;
    submitEdit({ op: 'updateRepairTicket', payload: { ticketId, priority } }).catch(showError);
  }

  return (
    <>
      <ActionMenu
        title={t('repairs.repair')}
        actions={[
          isTicketOpen(ticket) && {
            label: t('repairs.changePriority'),
            icon: 'flag',
            onPress: () => setIsChoosingPriority(true),
          },
          room?.deletedAt === null && {
            label: t('repairs.openRoom'),
            icon: 'bed',
            onPress: () => router.push(`/room/${ticket.roomId}`),
          },
          isTicketOpen(ticket) && {
            label: t('repairs.noteForm.cancelled.title'),
            icon: 'close-circle',
            isDestructive: true,
            onPress: () => router.push({ pathname: '/repair/note', params: { ticketId, toStatus: 'cancelled' } }),
          },
        ]}
      />
      {isChoosingPriority && (
        <OptionSheet
          title={t('repairs.field.priority')}
          options={priorityOptions}
          selectedValue={ticket.priority}
          onSelect={changePriority}
          onClose={() => setIsChoosingPriority(false)}
        />
      )}
    </>
  );
}
