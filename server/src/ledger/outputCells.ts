import { type CalendarDate, formatPhone, type Language, type MinorUnits, type Timestamp } from '@lintel/domain';
import type { Style } from 'exceljs';

export type Label = Record<Language, string>;

/** ExcelJS caches a style by object identity, so cells must share these objects. */
export type CellStyle = Partial<Style>;
export const TEXT_STYLE: CellStyle = { numFmt: '@' };
export const DATE_STYLE: CellStyle = { numFmt: 'yyyy-mm-dd' };
export const AMOUNT_STYLE: CellStyle = { numFmt: '#,##0.00' };
const TIME_STYLE: CellStyle = { numFmt: 'yyyy-mm-dd hh:mm' };

export type Cell = { value: string | number | Date; style: CellStyle } | string | number | null | undefined;

/** The `@` format keeps `=1+1` from becoming a formula, and an ID from becoming a number, even after an edit. */
export function buildTextCell(text: string | null | undefined): Cell {
  return text ? { value: text, style: TEXT_STYLE } : null;
}

export function buildPhoneCell(phone: string | null | undefined): Cell {
  return buildTextCell(phone && formatPhone(phone));
}

export function buildDateCell(date: CalendarDate | null | undefined): Cell {
  return date ? { value: new Date(date), style: DATE_STYLE } : null;
}

/** A cell has no time zone, so it holds the wall-clock time in `timeZone`. */
export function createTimeCellBuilder(timeZone: string): (timestamp: Timestamp | null) => Cell {
  // One formatter serves every cell, where dayjs would build one for each. Swedish writes `2027-01-09 12:00`.
  const formatter = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return (timestamp) =>
    timestamp && { value: new Date(`${formatter.format(new Date(timestamp))}Z`), style: TIME_STYLE };
}

export function buildAmountCell(amount: MinorUnits | null | undefined): Cell {
  return typeof amount === 'number' ? { value: amount / 100, style: AMOUNT_STYLE } : null;
}
