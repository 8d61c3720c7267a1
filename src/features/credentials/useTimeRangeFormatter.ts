import { getCalendarDate, getTimeOfDay, type Validity } from '@lintel/domain';

import { useFormatters } from '@/hooks/useFormatters';
import { useAppSelector } from '@/redux/hooks';
import { selectTimeZone } from '@/redux/selectors';

/** Formats a visitor's period, for example `9 Jan, 14:00 – 16:00`. The date is repeated only if it changes. */
export function useTimeRangeFormatter(): (validity: Validity) => string {
  const { formatDateTime } = useFormatters();
  const timeZone = useAppSelector(selectTimeZone);
  return ({ validFrom, validTo }) => {
    const isSameDay = getCalendarDate(validFrom, timeZone) === getCalendarDate(validTo, timeZone);
    return `${formatDateTime(validFrom)} – ${isSameDay ? getTimeOfDay(validTo, timeZone) : formatDateTime(validTo)}`;
  };
}
