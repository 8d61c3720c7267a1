import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { useTranslate } from '@/hooks/useTranslate';
import { translateValidationCode } from '@/i18n/translateError';

/** Binds a control to one text value of a react-hook-form form. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null | undefined>;
}

export function useField<Values extends FieldValues, Output>({ control, name }: FieldBinding<Values, Output>) {
  const t = useTranslate();
  const { field, fieldState } = useController({ control, name });
  const value: string = field.value ?? '';
  return {
    value,
    setValue: (text: string) => field.onChange(text),
    markTouched: field.onBlur,
    registerInput: field.ref,
    error: fieldState.error && translateValidationCode(t, fieldState.error.message),
  };
}
