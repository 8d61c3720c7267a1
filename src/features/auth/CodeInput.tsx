import { normalizeSymbols } from '@lintel/domain';
import { TextInput, View } from 'react-native';

import { useFieldStyles } from '@/components/form/Field';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, radius } from '@/theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Six boxes under one invisible input, so that paste and one-time-code autofill work. */
export function CodeInput({ value, hasError, onChange }: CodeInputProps) {
  const t = useTranslate();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <View>
      <Row gap="sm" aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_value, index) => (
          <View
            key={index}
            style={[
              fieldStyles.box,
              styles.box,
              index === value.length && fieldStyles.focusedBox,
              hasError && fieldStyles.invalidBox,
            ]}
          >
            <Text variant="headline" maxFontSizeMultiplier={1.3}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.verificationCode')}
        value={value}
        onChangeText={(text) => onChange(normalizeSymbols(text).replace(/\D/g, '').slice(0, CODE_LENGTH))}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: { flex: 1, minHeight: 58, paddingHorizontal: 0, borderRadius: radius.tile, justifyContent: 'center' },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.input },
}));
