import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { DatePickerProps } from '@/services/device/DeviceServices';
import { fontFaces, radius, spacing, useTheme } from '@/theme';

export function BrowserDatePicker({ title, value, onSelect, onDismiss }: DatePickerProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  const inputStyle = {
    ...fontFaces.regular,
    fontSize: 16,
    padding: spacing.lg,
    border: `1px solid ${colors.border}`,
    borderRadius: radius.card,
    background: colors.card,
    colorScheme: isDark ? 'dark' : 'light',
  };
  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        type="date"
        aria-label={title}
        defaultValue={value}
        style={inputStyle}
        onChange={({ target }) => setSelectedDate(target.value)}
      />
      <Button label={t('common.done')} isDisabled={selectedDate === ''} onPress={() => onSelect(selectedDate)} />
    </Sheet>
  );
}
