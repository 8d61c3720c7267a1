import { type CalendarDate, getPresetEndDate, type LeaseDates, TERM_PRESET_MONTHS } from '@lintel/domain';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/Chip';

/** The preset whose term is exactly these dates. */
export function findPresetMonths({ startDate, endDate }: LeaseDates) {
  return TERM_PRESET_MONTHS.find((monthCount) => getPresetEndDate(startDate, monthCount) === endDate);
}

export function TermPresets({ onSelect, ...dates }: LeaseDates & { onSelect: (endDate: CalendarDate) => void }) {
  const { t } = useTranslation();
  const selectedMonths = findPresetMonths(dates);
  return (
    <ChipGroup label={t('checkIn.leaseTerm')}>
      {TERM_PRESET_MONTHS.map((monthCount) => (
        <Chip
          key={monthCount}
          label={t(`checkIn.presets.months${monthCount}`)}
          isSelected={monthCount === selectedMonths}
          onPress={() => onSelect(getPresetEndDate(dates.startDate, monthCount))}
        />
      ))}
    </ChipGroup>
  );
}
