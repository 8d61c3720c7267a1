// Each matcher prepares its query once, and then tests a record without allocating.
import { type Building, normalizeSymbols, type Room } from '@lintel/domain';

type TextMatcher = (text: string | null | undefined) => boolean;

const NAME_SEPARATOR = /[\s·•.'’-]/;
const PHONE_SEPARATORS = /[().\u2010-\u2015-]/g;

function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

function createPatternMatcher(patternSource: string, query: string): TextMatcher {
  const pattern = new RegExp(patternSource, 'i');
  const literalQuery = query.trim();
  // The pattern is normalised, but stored text may have the same full-width characters as `query`.
  const hasFullWidthForms = literalQuery !== literalQuery.normalize('NFKC');
  return (text) => pattern.test(text ?? '') || (hasFullWidthForms && (text ?? '').includes(literalQuery));
}

/**
 * Returns a test for text that contains `query`, ignoring case and full-width forms. A blank query
 * matches everything.
 */
export function createTextMatcher(query: string): TextMatcher {
  return createPatternMatcher(escapePattern(query.normalize('NFKC').trim()), query);
}

/** Like `createTextMatcher`, but also ignores spaces and punctuation: `lina` matches `Li Na`. */
export function createNameMatcher(query: string): TextMatcher {
  const characters = [...normalizeSymbols(query)].filter((character) => !NAME_SEPARATOR.test(character));
  if (characters.length === 0) return createTextMatcher(query);
  return createPatternMatcher(characters.map(escapePattern).join(`${NAME_SEPARATOR.source}*`), query);
}

/** Returns a test for an E.164 number that contains `query`. A query that is not a number matches nothing. */
export function createPhoneMatcher(query: string): TextMatcher {
  const digits = normalizeSymbols(query).replace(PHONE_SEPARATORS, '');
  if (!/^\+?\d+$/.test(digits)) return () => false;
  // E.164 has neither the international prefix 00 nor the 0 before a mainland area code.
  const e164Prefix = digits.replace(/^00(?=\d{3})/, '+').replace(/^0(?=10|[2-9]\d)/, '+86');
  return (phone) => typeof phone === 'string' && (phone.includes(digits) || phone.startsWith(e164Prefix));
}

/** Returns a test for a room by its number, or by its building and number, as in `A-301` and `2栋806`. */
export function createRoomMatcher(query: string, buildings: Building[]): (room: Room) => boolean {
  const matchesNumber = createTextMatcher(query);
  const [, prefix = '', roomNumber = ''] = /^(.*\D)(\d+)$/.exec(query.normalize('NFKC').trim()) ?? [];
  const buildingName = prefix.replace(/[\s·#-]+$/, '');
  if (buildingName === '') return (room) => matchesNumber(room.number);

  const wordPattern = new RegExp(`(^|\\W)${escapePattern(buildingName)}(\\W|$)`, 'i');
  const buildingIds = new Set(buildings.filter(({ name }) => wordPattern.test(name)).map(({ id }) => id));
  return (room) =>
    matchesNumber(room.number) || (room.number.startsWith(roomNumber) && buildingIds.has(room.buildingId));
}
