/** Zero-width and direction marks, which Contacts and chat apps put around copied numbers. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** Converts full-width characters to ASCII and removes white space and invisible characters. */
export function normalizeSymbols(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replace(/\s/g, '');
}
