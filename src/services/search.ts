/**
 * Returns a test for text that contains `query`, ignoring case and full-width forms. A blank query
 * matches everything.
 */
export function createTextMatcher(query: string): (text: string | null | undefined) => boolean {
  // A regular expression compares without case and without allocating a lower-case copy of each text.
  const pattern = new RegExp(
    query
      .normalize('NFKC')
      .trim()
      .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'),
    'i',
  );
  const literalQuery = query.trim();
  return (text) => pattern.test(text ?? '') || (text ?? '').includes(literalQuery);
}
