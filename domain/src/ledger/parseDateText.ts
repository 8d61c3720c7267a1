import type { CalendarDate } from '../entities';

// prettier-ignore
const MONTH_NAMES = [
  'january', 'february', 'march', 'april', 'may', 'june',
  'july', 'august', 'september', 'october', 'november', 'december',
];

/** A time with a UTC offset does not match, because its day depends on the time zone. */
const TIME_OF_DAY = /[ t]\d{1,2}:\d{2}(:\d{2})?$/;
const SEPARATORS = /[\s,./年月日号-]+/;

function formatDate(year: string, month: string, day: string): CalendarDate {
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function findMonthNumber(word: string): string | null {
  const monthIndex = MONTH_NAMES.findIndex((name) => word.length >= 3 && name.startsWith(word));
  return monthIndex < 0 ? null : String(monthIndex + 1);
}

/**
 * Puts the parts of `text` in the order `YYYY-MM-DD`, without checking that the day exists. Returns
 * `ambiguous` when the text does not settle their order, and null when it does not have three parts.
 */
export function parseDateText(text: string): { date: CalendarDate } | 'ambiguous' | null {
  const [first, second, third, ...extraParts] = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(TIME_OF_DAY, '')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
    .split(SEPARATORS)
    .filter(Boolean);
  if (!first || !second || !third || extraParts.length > 0) return null;
  if (/^\d{4}$/.test(first)) return { date: formatDate(first, findMonthNumber(second) ?? second, third) };
  if (!/^\d{4}$/.test(third)) return /^\d{1,2}$/.test(third) ? 'ambiguous' : null;

  const leadingMonth = findMonthNumber(first);
  if (leadingMonth) return { date: formatDate(third, leadingMonth, second) };
  const middleMonth = findMonthNumber(second);
  if (middleMonth) return { date: formatDate(third, middleMonth, first) };
  if (Number(second) > 12) return { date: formatDate(third, first, second) };
  if (Number(first) > 12 || Number(first) === Number(second)) return { date: formatDate(third, second, first) };
  return 'ambiguous';
}
