import { type CalendarDate, getPresetEndDate, type LeaseDates, TERM_PRESET_MONTHS } from '@lintel/domain';

import { Chip } from '@/components/Chip';
import { Row } from '@/components/Stack';
import { useTranslate } from '@/hooks/useTranslate';

/** The preset whose term is exactly these dates. */
export function findPresetMonths({ startDate, endDate }: LeaseDates) {
  return TERM_PRESET_MONTHS.find((monthCount) => getPresetEndDate(startDate, monthCount) === endDate);
}

export function TermPresets({ onSelect, ...dates }: LeaseDates & { onSelect: (endDate: CalendarDate) => void }) {
  const t = useTranslate();
  const selectedMonths = findPresetMonths(dates);
  return (
    <Row role="radiogroup" aria-label={t('checkIn.leaseTerm')} gap="xs" justify="space-between" isWrapping>
      {TERM_PRESET_MONTHS.map((monthCount) => (
        <Chip
          key={monthCount}
          label={t(`checkIn.presets.months${monthCount}`)}
          isSelected={monthCount === selectedMonths}
          onPress={() => onSelect(getPresetEndDate(dates.startDate, monthCount))}
        />
      ))}
    </Row>
  );
}
