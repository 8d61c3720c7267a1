import { DOCUMENT_TYPES, type DocumentType, hasWrongCheckCharacter, normalizeIdNumber } from '@lintel/domain';
import { type FieldValues, useWatch } from 'react-hook-form';

import { ChoiceField } from '@/components/form/ChoiceField';
import { maskResidentId } from '@/components/form/masks';
import { TextField } from '@/components/form/TextField';
import type { FieldBinding } from '@/components/form/useField';
import { useTranslate } from '@/hooks/useTranslate';

export function DocumentTypeField<Values extends FieldValues, Output>(binding: FieldBinding<Values, Output>) {
  const t = useTranslate();
  return (
    <ChoiceField
      {...binding}
      label={t('checkIn.documentType')}
      options={DOCUMENT_TYPES.map((value) => ({ value, label: t(`checkIn.documentTypes.${value}`) }))}
    />
  );
}

interface IdNumberFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  documentType: DocumentType;
  hint?: string;
}

export function IdNumberField<Values extends FieldValues, Output>({
  documentType,
  ...fieldProps
}: IdNumberFieldProps<Values, Output>) {
  const t = useTranslate();
  const idNumber: string = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const isResidentId = documentType === 'resident_id';
  return (
    <TextField
      {...fieldProps}
      label={t('checkIn.idNumber')}
      icon="card-outline"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      // A number pad has no X.
      keyboardType={isResidentId ? 'numbers-and-punctuation' : 'default'}
      formatText={isResidentId ? maskResidentId : undefined}
      warning={isResidentId && hasWrongCheckCharacter(normalizeIdNumber(idNumber)) && t('checkIn.checkCharacter')}
    />
  );
}
