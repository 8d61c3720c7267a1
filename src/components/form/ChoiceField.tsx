import type { FieldValues } from 'react-hook-form';

import { Chip, ChipGroup } from '../Chip';
import { Field, type FieldProps } from './Field';
import { type FieldBinding, useField } from './useField';

interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output>, FieldProps {
  options: { value: string; label: string }[];
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: ChoiceFieldProps<Values, Output>) {
  const { value: selectedValue, setValue, error } = useField({ control, name });
  return (
    <Field {...fieldProps} error={error}>
      <ChipGroup label={fieldProps.label}>
        {options.map(({ value, label }) => (
          <Chip key={value} label={label} isSelected={value === selectedValue} onPress={() => setValue(value)} />
        ))}
      </ChipGroup>
    </Field>
  );
}
