import type { CalendarDate } from '@lintel/domain';
import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useTheme } from '@/theme';

import type { DatePickerProps } from './DeviceServices';

/** The picker works in the phone's time zone. Noon exists on every day there, unlike midnight. */
function toPickerDate(date: CalendarDate): Date {
  return dayjs(date).hour(12).toDate();
}

function toCalendarDate(date: Date): CalendarDate {
  return dayjs(date).format('YYYY-MM-DD');
}

/** On Android the picker is a system dialog with its own buttons. */
function AndroidDatePicker({ value, onSelect, onDismiss }: DatePickerProps) {
  const { t } = useTranslation();
  return (
    <DateTimePicker
      mode="date"
      value={toPickerDate(value)}
      positiveButton={{ label: t('common.done') }}
      negativeButton={{ label: t('common.cancel') }}
      onValueChange={(_event, date) => onSelect(toCalendarDate(date))}
      onDismiss={onDismiss}
    />
  );
}

/** On iOS the picker is a view, which reports every change. */
function IosDatePicker({ title, value, onSelect, onDismiss }: DatePickerProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet title={title} onClose={onDismiss}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={toPickerDate(selectedDate)}
        locale={t('formats.locale')}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.calendar}
        onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date))}
      />
      <Button label={t('common.done')} onPress={() => onSelect(selectedDate)} />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
