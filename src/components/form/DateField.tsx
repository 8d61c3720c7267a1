import type { CalendarDate } from '@lintel/domain';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { useDevice } from '@/hooks/useDevice';
import { useFormatters } from '@/hooks/useFormatters';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { type FieldBinding, useField } from './useField';

interface DateFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output>, FieldProps {
  onChange?: (date: CalendarDate) => void;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  onChange,
  ...fieldProps
}: DateFieldProps<Values, Output>) {
  const { DatePicker } = useDevice();
  const { formatDate } = useFormatters();
  const { value, setValue, error: schemaError } = useField({ control, name });
  const fieldStyles = useFieldStyles();
  const [isOpen, setIsOpen] = useState(false);
  const error = schemaError ?? fieldProps.error;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(date: CalendarDate): void {
    setIsOpen(false);
    setValue(date);
    onChange?.(date);
  }

  return (
    <Field {...fieldProps} error={error}>
      <Touchable
        aria-label={`${fieldProps.label}, ${formatDate(value)}`}
        onPress={openPicker}
        style={[fieldStyles.box, Boolean(error) && fieldStyles.invalidBox]}
      >
        <Icon name="calendar-outline" color="muted" />
        <Text style={styles.value}>{formatDate(value)}</Text>
      </Touchable>
      {isOpen && (
        <DatePicker title={fieldProps.label} value={value} onSelect={selectDate} onDismiss={() => setIsOpen(false)} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
