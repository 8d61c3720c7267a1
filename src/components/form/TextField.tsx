import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useTranslate } from '@/hooks/useTranslate';
import { createStylesHook, fontFaces, useTheme } from '@/theme';

import { Icon, type IconName } from '../Icon';
import { MAX_FONT_SCALE, Text } from '../Text';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { type FieldBinding, useField } from './useField';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldBinding<Values, Output>, FieldProps, Omit<TextInputProps, 'value' | 'onChangeText' | 'maxLength'> {
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** Rewrites each change, for numbers only: on iOS it breaks pinyin input, as `maxLength` does. */
  formatText?: (text: string) => string;
  /** The return key closes the keyboard, instead of moving to the next field. */
  isLast?: boolean;
}

const NEXT_FIELD_PROPS: TextInputProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

function getReturnKeyProps(isMultiline = false, isLast = false): TextInputProps {
  if (isMultiline) return {};
  return isLast ? { returnKeyType: 'done' } : NEXT_FIELD_PROPS;
}

export function TextField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  const {
    control,
    name,
    label,
    hint,
    warning,
    error: ruleError,
    icon,
    prefix,
    suffix,
    formatText,
    isLast,
    ...inputProps
  } = props;
  const { value, setValue, markTouched, registerInput, error: schemaError } = useField({ control, name });
  const t = useTranslate();
  const { colors, isDark } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const error = schemaError ?? ruleError;

  return (
    <Field label={label} error={error} warning={warning} hint={hint}>
      <View style={[fieldStyles.box, isFocused && fieldStyles.focusedBox, Boolean(error) && fieldStyles.invalidBox]}>
        {icon && <Icon name={icon} color="muted" />}
        {prefix ? <Text color="muted">{prefix}</Text> : null}
        <TextInput
          ref={registerInput}
          aria-label={label}
          value={value}
          onChangeText={(text) => setValue(formatText ? formatText(text) : text)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            // A field that the user only passed through is not reported until they submit.
            if (value !== '') markTouched();
          }}
          placeholderTextColor={colors.muted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          // iOS number pads have no return key, and React Native labels its replacement in English only.
          inputAccessoryViewButtonLabel={isLast ? t('common.done') : t('common.next')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...getReturnKeyProps(inputProps.multiline, isLast)}
          {...inputProps}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
      </View>
    </Field>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 14,
    fontSize: 16,
    color: colors.text,
    ...fontFaces.regular,
  },
  multilineInput: { minHeight: 104, maxHeight: 200, textAlignVertical: 'top' },
}));
