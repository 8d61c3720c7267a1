import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '@/hooks/useIsNarrow';
import { createStylesHook, radius, sizes, spacing } from '@/theme';

import { Column, Row } from '../Stack';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  error?: string | null;
  /** Advice about the present value that does not block saving. */
  warning?: string | false;
  hint?: string;
}

/** A label above a control, and below it the error, the warning or the hint. */
export function Field({ label, error, warning, hint, children }: FieldProps & { children: ReactNode }) {
  const message = error || warning || hint;
  const adviceColor = warning ? 'warning' : 'muted';
  return (
    <View style={useFieldStyles().field}>
      <Text variant="label">{label}</Text>
      {children}
      {message ? (
        <Text
          variant="caption"
          color={error ? 'danger' : adviceColor}
          role={error ? 'alert' : undefined}
          aria-live="polite"
        >
          {message}
        </Text>
      ) : null}
    </View>
  );
}

/** Two short fields side by side, or one above the other where they would cut their values off. */
export function FieldPair({ children }: { children: ReactNode }) {
  const isNarrow = useIsNarrow();
  if (isNarrow) return <Column gap="md">{children}</Column>;
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (child) => (
        <Column isFlexible>{child}</Column>
      ))}
    </Row>
  );
}

export const useFieldStyles = createStylesHook(({ colors, tones }) => ({
  field: { gap: 6 },
  box: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: tones.danger.text },
}));
