import { canTransitionTicket, hasWorkNote, longTextSchema, type RepairTicket, summarizeTicket } from '@lintel/domain';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { useRoomRecords } from '@/hooks/useRecords';
import { useTranslate } from '@/hooks/useTranslate';

const formSchema = z.object({ text: longTextSchema });

/** The text is a note of its own, or the note of the transition to this status. */
export type NoteMode = 'note' | 'done' | 'cancelled';

interface RepairNoteFormProps {
  ticket: RepairTicket;
  requestedMode: NoteMode;
  /** The text of a rejected edit. The form's layout then shows the reason. */
  rejectedText?: string | null;
  onSubmit: (mode: NoteMode, text: string) => Promise<void>;
}

/** When another phone has overtaken the transition, the form keeps its text and saves it as a plain note. */
export function RepairNoteForm({ ticket, requestedMode, rejectedText, onSubmit }: RepairNoteFormProps) {
  const t = useTranslate();
  const roomNotes = useRoomRecords('repairNotes', ticket.roomId);
  const form = useZodForm(formSchema, { text: rejectedText ?? '' });
  const { control } = form;
  const isBlank = useWatch({ control, name: 'text' }).trim() === '';
  const { isSubmitting, isSubmitSuccessful } = useFormState({ control });

  const [mode, setMode] = useState(requestedMode);
  // The form's own edit changes the status too, while the screen is closing.
  const isSaving = isSubmitting || isSubmitSuccessful;
  if (mode !== 'note' && !isSaving && !canTransitionTicket(ticket, mode)) setMode('note');
  const isOvertaken = mode !== requestedMode;

  const isTextRequired = mode === 'note' || (mode === 'done' && !hasWorkNote(ticket, roomNotes));
  const hints = {
    note: isOvertaken && !isBlank ? t('repairs.noteKept') : undefined,
    done: isTextRequired ? t('errors.note_required') : t('repairs.workNoteExists'),
    cancelled: t('repairs.cancelWarning'),
  };
  const title = t(`repairs.noteForm.${mode}.title`);

  return (
    <FormScreen
      title={title}
      subtitle={summarizeTicket(ticket)}
      form={form}
      submitLabel={mode === 'note' ? t('common.save') : title}
      submitVariant={mode === 'cancelled' ? 'danger' : 'primary'}
      isSubmitDisabled={isTextRequired && isBlank}
      onSubmit={({ text }) => onSubmit(mode, text)}
    >
      {isOvertaken && !rejectedText && (
        <Banner
          tone="warning"
          icon="alert-circle"
          title={t('errors.repairOvertaken', { status: t(`repairs.status.${ticket.status}`) })}
        />
      )}
      <Card>
        <TextField
          control={control}
          name="text"
          label={t(`repairs.noteForm.${mode}.label`)}
          placeholder={t(`repairs.noteForm.${mode}.placeholder`)}
          hint={hints[mode]}
          multiline
          autoFocus
        />
      </Card>
    </FormScreen>
  );
}
