// Each function turns a query into the source of a regular expression, to be used without regard to case.
import { type Building, normalizeSymbols } from '@lintel/domain';

const NAME_SEPARATOR = /[\s·•.'’-]/;
const PHONE_SEPARATORS = /[().\u2010-\u2015-]/g;

function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** `pattern` is normalised, but stored text may have the same full-width characters as `query`. */
function addFullWidthForm(pattern: string, query: string): string {
  return query === query.normalize('NFKC') ? pattern : `${pattern}|${escapePattern(query.trim())}`;
}

/** Matches text that contains `query`, ignoring full-width forms. */
export function buildTextPattern(query: string): string {
  return addFullWidthForm(escapePattern(query.normalize('NFKC').trim()), query);
}

/** Like `buildTextPattern`, but also ignores spaces and punctuation: `lina` matches `Li Na`. */
export function buildNamePattern(query: string): string {
  const characters = [...normalizeSymbols(query)].filter((character) => !NAME_SEPARATOR.test(character));
  if (characters.length === 0) return buildTextPattern(query);
  return addFullWidthForm(characters.map(escapePattern).join(`${NAME_SEPARATOR.source}*`), query);
}

/** Matches an E.164 number that contains `query`. Returns null when `query` is not a number. */
export function buildPhonePattern(query: string): string | null {
  const digits = normalizeSymbols(query).replace(PHONE_SEPARATORS, '');
  if (!/^\+?\d+$/.test(digits)) return null;
  // E.164 has neither the international prefix 00 nor the 0 before a mainland area code.
  const e164Prefix = digits.replace(/^00(?=\d{3})/, '+').replace(/^0(?=10|[2-9]\d)/, '+86');
  return [...new Set([digits, e164Prefix])].map(escapePattern).join('|');
}

/** Reads a query such as `A-301` or `2栋806`. Returns null when `query` does not have that form. */
export function parseRoomAddress(query: string) {
  const [, prefix = '', numberPrefix = ''] = /^(.*\D)(\d+)$/.exec(query.normalize('NFKC').trim()) ?? [];
  const buildingName = prefix.replace(/[\s·#-]+$/, '');
  if (buildingName === '') return null;
  const wordPattern = new RegExp(`(^|\\W)${escapePattern(buildingName)}(\\W|$)`, 'i');
  return { numberPrefix, matchesBuilding: ({ name }: Building) => wordPattern.test(name) };
}

/** Tests the text of a short list, which needs no index. A blank query matches everything. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const pattern = new RegExp(buildTextPattern(query), 'i');
  return (text) => pattern.test(text);
}
