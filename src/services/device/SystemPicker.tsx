import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useTranslate } from '@/hooks/useTranslate';
import { useTheme } from '@/theme';

interface SystemPickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  onSelect: (value: Date) => void;
  onDismiss: () => void;
}

/**
 * On Android the picker is a system dialog with its own buttons. It is opened once: the library's
 * component opens it again whenever a callback changes, which resets the user's selection.
 */
function AndroidPicker({ mode, initialValue, onSelect, onDismiss }: SystemPickerProps) {
  const t = useTranslate();
  const selectValue = useEffectEvent(onSelect);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      is24Hour: true,
      value: initialValue,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, value) => selectValue(value),
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** On iOS the picker is a view, which reports every change. */
function IosPicker({ mode, title, initialValue, onSelect, onDismiss }: SystemPickerProps) {
  const t = useTranslate();
  const { colors, isDark } = useTheme();
  const [selectedValue, setSelectedValue] = useState(initialValue);
  return (
    <Sheet title={title} hasNativeGestures onClose={onDismiss}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        locale={t('formats.locale')}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
        onValueChange={(_event, value) => setSelectedValue(value)}
      />
      <Button label={t('common.done')} onPress={() => onSelect(selectedValue)} />
    </Sheet>
  );
}

/** The platform's date or time picker. It works in the phone's time zone. */
export const SystemPicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
