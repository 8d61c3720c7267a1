import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme';

import { RowCard } from './Card';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionSheetProps<Value> {
  title: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A choice of one option. Choosing closes the sheet. */
export function OptionSheet<Value extends string | null>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowCard>
        {options.map(({ value, label }) => (
          <Touchable
            key={value ?? ''}
            role="radio"
            aria-checked={value === selectedValue}
            style={styles.option}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
          >
            <Text color={value === selectedValue ? 'primary' : 'text'} style={styles.label}>
              {label}
            </Text>
            {value === selectedValue && <Icon name="checkmark-circle" size={22} color="primary" />}
          </Touchable>
        ))}
      </RowCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    padding: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
});
