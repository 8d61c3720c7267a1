import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useTranslate } from '@/hooks/useTranslate';

import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { Text } from '../Text';
import { type FieldBinding, useField } from './useField';

interface StepperFieldProps<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  label: string;
  max: number;
}

/** A count from 1 to `max`, held as text like every other form value. */
export function StepperField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  max,
}: StepperFieldProps<Values, Output>) {
  const t = useTranslate();
  const { value, setValue } = useField({ control, name });
  const count = Number(value);
  return (
    <Row gap="sm">
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon="remove"
        label={t('common.decrease', { label })}
        variant={count > 1 ? 'tinted' : 'plain'}
        onPress={() => setValue(String(Math.max(1, count - 1)))}
      />
      <Text variant="title" align="center" aria-live="polite" style={styles.count}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('common.increase', { label })}
        variant={count < max ? 'tinted' : 'plain'}
        onPress={() => setValue(String(Math.min(max, count + 1)))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, count: { minWidth: 32 } });
