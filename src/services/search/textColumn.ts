/** Many values in one string. Scanning it is several times faster than testing each record's own string. */
export interface TextColumn {
  text: string;
  /** The offset that follows the last character of each value. */
  endOffsets: number[];
}

/** No name pattern skips it, so no match spans two values. */
export const SEPARATOR = '\0';

export function buildTextColumn(values: string[]): TextColumn {
  let endOffset = -1;
  return {
    text: values.join(SEPARATOR),
    endOffsets: values.map((value) => (endOffset += value.length + SEPARATOR.length)),
  };
}

/** The indexes of the values that match `pattern`, which must have the `g` flag. */
export function findMatchingIndexes({ text, endOffsets }: TextColumn, pattern: RegExp): number[] {
  const indexes: number[] = [];
  pattern.lastIndex = 0;
  if (!pattern.test(text)) return indexes;
  for (let index = 0; index < endOffsets.length; index++) {
    const endOffset = endOffsets[index] ?? text.length;
    if (endOffset < pattern.lastIndex) continue;
    indexes.push(index);
    pattern.lastIndex = endOffset + SEPARATOR.length;
    if (!pattern.test(text)) break;
  }
  return indexes;
}
