import type { z } from 'zod';

import type { LedgerColumn } from './columns';
import type { LedgerError, LedgerErrorCause } from './contract';
import { findCell, type LedgerRow, MAX_LABEL_LENGTH } from './findLedgerRows';
import { getColumnLetter, type SheetCell } from './sheet';
import { isPlaceholder } from './vocabulary';

/** Excel keeps this many digits of a number, and replaces the rest with zeros. */
const EXCEL_DIGIT_COUNT = 15;

/** In these columns `-` or `无` can be a real name or note, not a placeholder for an empty cell. */
const FREE_TEXT_COLUMNS: LedgerColumn[] = ['community', 'city', 'address', 'building', 'tenantName', 'note'];
const DATE_COLUMNS: LedgerColumn[] = ['startDate', 'endDate'];
const IDENTIFIER_COLUMNS: LedgerColumn[] = ['idNumber', 'phone'];
/** A value merged across several rooms could be that of each room, or their sum. */
const SUMMABLE_COLUMNS: LedgerColumn[] = ['area', 'listedRent', 'rent', 'deposit'];

function isRoundedNumber({ type, text }: SheetCell): boolean {
  return (type === 'number' && text.length > EXCEL_DIGIT_COUNT) || /^\d(\.\d+)?e\+\d+$/i.test(text);
}

function findCellError(cell: SheetCell, column: LedgerColumn): LedgerErrorCause | null {
  if (cell.type === 'error') return 'formula_error';
  if (cell.type === 'date' && !DATE_COLUMNS.includes(column) && column !== 'note') return 'unexpected_date';
  if (cell.isMerged && SUMMABLE_COLUMNS.includes(column)) return 'merged_amount';
  if (IDENTIFIER_COLUMNS.includes(column) && isRoundedNumber(cell)) return 'rounded_number';
  return null;
}

export function createCellError(row: LedgerRow, column: LedgerColumn, cause: LedgerError['cause']): LedgerError {
  const columnIndex = row.header.columnIndexes.get(column);
  return {
    sheetName: row.address.sheetName,
    rowNumber: cause === 'missing_column' ? row.header.rowNumber : row.address.rowNumber,
    column,
    columnLetter: columnIndex === undefined ? null : getColumnLetter(columnIndex),
    value: findCell(row, column)?.text.slice(0, MAX_LABEL_LENGTH) ?? '',
    cause,
  };
}

/** Reads the cells of one row and collects their errors, so that a preview shows all of them at once. */
export function createRowReader(row: LedgerRow) {
  const errors: LedgerError[] = [];

  function reportError(column: LedgerColumn, cause: LedgerError['cause']): null {
    errors.push(createCellError(row, column, cause));
    return null;
  }

  function hasValue(column: LedgerColumn): boolean {
    const cell = findCell(row, column);
    return cell !== null && (FREE_TEXT_COLUMNS.includes(column) || !isPlaceholder(cell.text));
  }

  /** Returns null for an empty cell and for one with an error. */
  function readOptional<Value>(column: LedgerColumn, schema: z.ZodType<Value, string>): Value | null {
    const cell = findCell(row, column);
    if (!cell || !hasValue(column)) return null;
    const cause = findCellError(cell, column);
    if (cause) return reportError(column, cause);
    const result = schema.safeParse(cell.text);
    // Every schema of the domain has a code as its message.
    return result.success ? result.data : reportError(column, result.error.issues[0]?.message as LedgerError['cause']);
  }

  function readRequired<Value>(column: LedgerColumn, schema: z.ZodType<Value, string>): Value | null {
    if (hasValue(column)) return readOptional(column, schema);
    return reportError(column, row.header.columnIndexes.has(column) ? 'missing_value' : 'missing_column');
  }

  return { row, errors, reportError, hasValue, readOptional, readRequired };
}

export type RowReader = ReturnType<typeof createRowReader>;
