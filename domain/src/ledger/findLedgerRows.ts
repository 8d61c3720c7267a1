import { DomainError } from '../errors';
import { findColumn, type LedgerColumn } from './columns';
import { LEDGER_LIMITS, type LedgerError, type RowAddress } from './contract';
import { getColumnLetter, type Sheet, type SheetCell, type SheetRow } from './sheet';
import { isReferenceSheetName, LEDGER_SHEET_NAMES } from './vocabulary';

const MIN_HEADER_COLUMN_COUNT = 3;
/** Longer text is not a header, and a report cuts it off. */
export const MAX_LABEL_LENGTH = 60;

interface Header extends RowAddress {
  columnIndexes: Map<LedgerColumn, number>;
  ignoredHeaders: string[];
  errors: LedgerError[];
}

export interface LedgerRow {
  address: RowAddress;
  header: Header;
  cells: SheetRow;
}

export function findCell({ header, cells }: LedgerRow, column: LedgerColumn): SheetCell | null {
  const columnIndex = header.columnIndexes.get(column);
  return columnIndex === undefined ? null : (cells[columnIndex] ?? null);
}

/** Returns null unless `cells` name the room column and at least two others. */
function parseHeader(cells: SheetRow, address: RowAddress): Header | null {
  const header: Header = { ...address, columnIndexes: new Map(), ignoredHeaders: [], errors: [] };
  cells.forEach((cell, columnIndex) => {
    if (!cell) return;
    const value = cell.text.slice(0, MAX_LABEL_LENGTH);
    const column = findColumn(value);
    const isExtraNote = column === 'note' && header.columnIndexes.has(column);
    if (!column || isExtraNote) {
      header.ignoredHeaders.push(value);
    } else if (header.columnIndexes.has(column)) {
      const columnLetter = getColumnLetter(columnIndex);
      header.errors.push({ ...address, column, columnLetter, value, cause: 'duplicate_column' });
    } else {
      header.columnIndexes.set(column, columnIndex);
    }
  });
  return header.columnIndexes.has('room') && header.columnIndexes.size >= MIN_HEADER_COLUMN_COUNT ? header : null;
}

/** Returns the data rows of every visible sheet that has a header, and the names of those sheets. */
export async function findLedgerRows(
  sheets: Sheet[],
  yieldAfterTimeSlice: () => Promise<void>,
): Promise<{ rows: LedgerRow[]; sheetNames: string[] }> {
  const hasRoomsSheet = sheets.some(({ name }) => Object.values(LEDGER_SHEET_NAMES.rooms).includes(name));
  const rows: LedgerRow[] = [];
  const sheetNames: string[] = [];
  for (const sheet of sheets) {
    if (sheet.isHidden || (hasRoomsSheet && isReferenceSheetName(sheet.name))) continue;
    // A header applies to the rows below it, up to the next header. Rows above the first one are a title.
    let header: Header | null = null;
    for (const [rowIndex, cells] of sheet.rows.entries()) {
      if (cells.every((cell) => !cell || cell.isMerged)) continue;
      await yieldAfterTimeSlice();
      const address = { sheetName: sheet.name, rowNumber: rowIndex + 1 };
      const nextHeader = parseHeader(cells, address);
      if (nextHeader) header = nextHeader;
      else if (header) rows.push({ address, header, cells });
      if (rows.length > LEDGER_LIMITS.rows) {
        throw new DomainError('workbook_too_large', `the workbook has more than ${LEDGER_LIMITS.rows} data rows`);
      }
    }
    if (header) sheetNames.push(sheet.name);
  }
  return { rows, sheetNames };
}
