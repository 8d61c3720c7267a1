import dayjs from 'dayjs';

import type { DatePickerProps } from './DeviceServices';
import { SystemPicker } from './SystemPicker';

export function NativeDatePicker({ value, onSelect, ...pickerProps }: DatePickerProps) {
  return (
    <SystemPicker
      {...pickerProps}
      mode="date"
      // Noon exists on every day in the phone's time zone, unlike midnight.
      initialValue={dayjs(value).hour(12).toDate()}
      onSelect={(date) => onSelect(dayjs(date).format('YYYY-MM-DD'))}
    />
  );
}
