import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

/** Yuan as text. The form's schema reads it with `amountTextSchema`. */
export function AmountField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  return <TextField prefix="¥" keyboardType="decimal-pad" selectTextOnFocus {...props} />;
}
