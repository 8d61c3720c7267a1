import { type CalendarDate, formatPhone, type Language, type MinorUnits, type Timestamp } from '@lintel/domain';
import type { Cell, FileContent, Sheet } from 'write-excel-file/node';

type OutputSheet = Sheet<FileContent>;
export type Label = Record<Language, string>;

export const TEXT_FORMAT = '@';
export const DATE_FORMAT = 'yyyy-mm-dd';
export const AMOUNT_FORMAT = '#,##0.00';

/** The `@` format keeps `=1+1` from becoming a formula, and an ID from becoming a number, even after an edit. */
export function buildTextCell(text: string | null | undefined): Cell {
  return text ? { type: String, format: TEXT_FORMAT, value: text } : null;
}

export function buildPhoneCell(phone: string | null | undefined): Cell {
  return buildTextCell(phone && formatPhone(phone));
}

export function buildDateCell(date: CalendarDate | null | undefined): Cell {
  return date ? { type: Date, format: DATE_FORMAT, value: new Date(date) } : null;
}

/** A cell has no time zone, so it holds the wall-clock time in `timeZone`. */
export function createTimeCellBuilder(timeZone: string): (timestamp: Timestamp | null) => Cell {
  // One formatter serves every cell, where dayjs would build one for each. Swedish writes `2027-01-09 12:00`.
  const formatter = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return (timestamp) =>
    timestamp && {
      type: Date,
      format: 'yyyy-mm-dd hh:mm',
      value: new Date(`${formatter.format(new Date(timestamp))}Z`),
    };
}

export function buildAmountCell(amount: MinorUnits | null | undefined): Cell {
  return typeof amount === 'number' ? { type: Number, format: AMOUNT_FORMAT, value: amount / 100 } : null;
}

export interface OutputColumn<Item> {
  header: Label;
  /** In characters. */
  width?: number;
  buildCell: (item: Item) => Cell;
}

export function buildSheet<Item>(
  name: Label,
  language: Language,
  items: Item[],
  columns: OutputColumn<Item>[],
): OutputSheet {
  const headerRow = columns.map(({ header }): Cell => ({
    value: header[language],
    fontWeight: 'bold',
    bottomBorderStyle: 'thin',
  }));
  return {
    sheet: name[language],
    stickyRowsCount: 1,
    columns: columns.map(({ width = 14 }) => ({ width })),
    data: [headerRow, ...items.map((item) => columns.map(({ buildCell }) => buildCell(item)))],
  };
}
