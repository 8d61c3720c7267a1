import dayjs from 'dayjs';

import type { TimePickerProps } from './DeviceServices';
import { SystemPicker } from './SystemPicker';

/** The picker takes a full date. This one has no daylight-saving change, so every time exists on it. */
const REFERENCE_DATE = '2024-01-15';

export function NativeTimePicker({ value, onSelect, ...pickerProps }: TimePickerProps) {
  return (
    <SystemPicker
      {...pickerProps}
      mode="time"
      initialValue={dayjs(`${REFERENCE_DATE} ${value}`).toDate()}
      onSelect={(date) => onSelect(dayjs(date).format('HH:mm'))}
    />
  );
}
