import type { Edit } from '@lintel/domain';
import { useLocalSearchParams } from 'expo-router';

import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useDevice } from '@/hooks/useDevice';
import { useRetainedRecord } from '@/hooks/useRecords';
import { useRejectedItem, useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';

import { type NoteMode, RepairNoteForm } from './RepairNoteForm';

/** Adds a note or, with a `toStatus` parameter, finishes or cancels the ticket with one. */
export function RepairNoteScreen() {
  const t = useTranslate();
  const { createId } = useDevice().cryptography;
  const submitEdit = useSubmitEdit();
  const { ticketId, toStatus } = useLocalSearchParams<{ ticketId: string; toStatus?: string }>();
  const ticket = useRetainedRecord('repairTickets', ticketId);
  const rejectedNote = useRejectedItem('addRepairNote');
  const rejectedTransition = useRejectedItem('transitionRepairTicket');
  if (!ticket) return <MissingRecordScreen title={t('repairs.repair')} />;

  async function saveText(mode: NoteMode, text: string): Promise<void> {
    const edit: Edit =
      mode === 'note'
        ? { op: 'addRepairNote', payload: { ticketId, noteId: rejectedNote?.payload.noteId ?? createId(), text } }
        : { op: 'transitionRepairTicket', payload: { ticketId, toStatus: mode, note: text } };
    await submitEdit(edit, (rejectedNote ?? rejectedTransition)?.id);
    closeScreen();
  }

  return (
    <RepairNoteForm
      ticket={ticket}
      requestedMode={toStatus === 'done' || toStatus === 'cancelled' ? toStatus : 'note'}
      rejectedText={rejectedNote?.payload.text ?? rejectedTransition?.payload.note}
      onSubmit={saveText}
    />
  );
}
