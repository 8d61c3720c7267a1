import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Field, useFieldStyles } from '@/components/form/Field';
import { type FieldBinding, useField } from '@/components/form/useField';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDevice } from '@/hooks/useDevice';

interface TimeFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  label: string;
}

export function TimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: TimeFieldProps<Values, Output>) {
  const { TimePicker } = useDevice();
  const { value, setValue } = useField({ control, name });
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectTime(time: string): void {
    setIsOpen(false);
    setValue(time);
  }

  return (
    <Field label={label}>
      <Touchable aria-label={`${label}, ${value}`} onPress={openPicker} style={fieldStyles.box}>
        <Icon name="time-outline" color="muted" />
        <Text>{value}</Text>
      </Touchable>
      {isOpen && <TimePicker title={label} value={value} onSelect={selectTime} onDismiss={() => setIsOpen(false)} />}
    </Field>
  );
}
