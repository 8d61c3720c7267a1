import { type FieldValues, useWatch } from 'react-hook-form';

import { maskPhone } from './masks';
import { TextField, type TextFieldProps } from './TextField';

/** A mainland number by default. A foreign one starts with its own `+` code. */
export function PhoneField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const hasCountryCode = /[+＋]/.test(useWatch({ control: props.control, name: props.name }));
  return (
    <TextField
      icon="call-outline"
      prefix={hasCountryCode ? undefined : '+86'}
      keyboardType="phone-pad"
      formatText={maskPhone}
      {...props}
    />
  );
}
