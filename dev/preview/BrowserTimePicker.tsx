import { OptionSheet } from '@/components/OptionSheet';
import type { TimePickerProps } from '@/services/device/DeviceServices';

const HALF_HOUR_OPTIONS = Array.from({ length: 24 }, (_value, hour) => String(hour).padStart(2, '0'))
  .flatMap((hour) => [`${hour}:00`, `${hour}:30`])
  .map((time) => ({ value: time, label: time }));

export function BrowserTimePicker({ title, value, onSelect, onDismiss }: TimePickerProps) {
  return (
    <OptionSheet
      title={title}
      options={HALF_HOUR_OPTIONS}
      selectedValue={value}
      onSelect={onSelect}
      onClose={onDismiss}
    />
  );
}
