import { normalizeSymbols } from '../input/normalizeSymbols';

export interface SheetCell {
  /** Never blank. A date cell has it as `YYYY-MM-DD`. */
  text: string;
  /** `error` is a formula that failed or has no stored result. */
  type: 'text' | 'number' | 'date' | 'error';
  /** True when the cell is merged with the one above, and repeats its value. */
  isMerged: boolean;
}

export type SheetRow = (SheetCell | null)[];

export interface Sheet {
  name: string;
  isHidden: boolean;
  rows: SheetRow[];
}

/** Texts that differ only in case, character width or spacing have the same key. */
export function getTextKey(text: string): string {
  return normalizeSymbols(text).toLowerCase();
}

/** Maps the key of each spelling to the value that it stands for. */
export function indexSpellings<Value extends string>(
  spellingsByValue: Record<Value, Spellings>,
  getKey = getTextKey,
): Map<string, Value> {
  const entries = Object.entries(spellingsByValue) as [Value, Spellings][];
  return new Map(
    entries.flatMap(([value, { en, zh, aliases }]) => [en, zh, ...aliases].map((text) => [getKey(text), value])),
  );
}

/** An export writes `en` or `zh`. An import accepts both, and the aliases. */
export interface Spellings {
  en: string;
  zh: string;
  aliases: string[];
}

/** 0 is `A`, and 26 is `AA`. */
export function getColumnLetter(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnLetter(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
}
