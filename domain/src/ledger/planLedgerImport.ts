import { getCalendarDate } from '../calendar';
import type { RecordChanges } from '../operations/defineOperation';
import { isNotDeleted } from '../operations/recordReader';
import { assertRoomLimit } from '../properties/roomOperations';
import type { LedgerColumn } from './columns';
import { LEDGER_LIMITS, type LedgerError, type LedgerReport, type SkippedRow } from './contract';
import { createBuildingResolver, type ImportContext } from './createBuildingResolver';
import { createEntryPlanner, type PlannedEntry } from './createEntryPlanner';
import { findCell, findLedgerRows, type LedgerRow, MAX_LABEL_LENGTH } from './findLedgerRows';
import type { LedgerRecords } from './loadLedgerRecords';
import { parseLedgerRow, type RowRefusal } from './parseLedgerRow';
import type { Sheet } from './sheet';
import { listBuildingAdditions, listWarnings } from './summarizeEntries';

const LABEL_COLUMNS: LedgerColumn[] = ['community', 'building', 'room', 'tenantName'];

function getRowLabel(row: LedgerRow): string {
  const labelCells = LABEL_COLUMNS.flatMap((column) => findCell(row, column) ?? []);
  const cells = labelCells.length > 0 ? labelCells : row.cells.filter((cell) => cell !== null).slice(0, 1);
  return cells.map(({ text }) => text.slice(0, MAX_LABEL_LENGTH)).join(' · ');
}

function createMissingHeaderError(sheets: Sheet[]): LedgerError {
  const sheetName = sheets.find(({ isHidden }) => !isHidden)?.name ?? '';
  return { sheetName, rowNumber: 1, column: 'room', columnLetter: null, value: '', cause: 'missing_header' };
}

/** Every row that needs a missing column reports it, at the address of the header. */
function deduplicateErrors(errors: LedgerError[]): LedgerError[] {
  return [...new Map(errors.map((error) => [JSON.stringify(error), error])).values()];
}

function capList<Item>(items: Item[]): Item[] {
  return items.slice(0, LEDGER_LIMITS.reportItems);
}

/** Pure, and linear in the number of rows and records. `changes` may be written only if the report has no error. */
export async function planLedgerImport(
  sheets: Sheet[],
  records: LedgerRecords,
  context: ImportContext,
): Promise<{ report: LedgerReport; changes: RecordChanges }> {
  const today = getCalendarDate(context.now, context.timeZone);
  const { resolveBuilding, newCommunities, newBuildings } = createBuildingResolver(records, context);
  const planEntry = createEntryPlanner(records, context);

  function planRow(row: LedgerRow): PlannedEntry | RowRefusal {
    const parsedRow = parseLedgerRow(row, today);
    if (!('entry' in parsedRow)) return parsedRow;
    const location = resolveBuilding(parsedRow.entry);
    return 'errors' in location ? location : planEntry(parsedRow.entry, location);
  }

  const { rows, sheetNames } = await findLedgerRows(sheets, context.yieldAfterTimeSlice);
  const headers = [...new Set(rows.map(({ header }) => header))];
  const errors =
    sheetNames.length > 0 ? headers.flatMap((header) => header.errors) : [createMissingHeaderError(sheets)];
  const skippedRows: SkippedRow[] = [];
  const plannedEntries: PlannedEntry[] = [];
  for (const row of rows) {
    await context.yieldAfterTimeSlice();
    const outcome = planRow(row);
    if ('entry' in outcome) plannedEntries.push(outcome);
    else if ('errors' in outcome) errors.push(...outcome.errors);
    else skippedRows.push({ ...row.address, label: getRowLabel(row), reason: outcome.skipReason });
  }

  const newRooms = plannedEntries.filter(({ isNewRoom }) => isNewRoom).map(({ room }) => room);
  assertRoomLimit(records.rooms.filter(isNotDeleted).length + newRooms.length);
  const checkIns = plannedEntries.flatMap(({ checkIn }) => checkIn ?? []);
  const distinctErrors = deduplicateErrors(errors);
  return {
    changes: {
      created: {
        communities: [...newCommunities],
        buildings: [...newBuildings],
        rooms: newRooms,
        tenants: checkIns.map(({ tenant }) => tenant),
        tenancies: checkIns.map(({ tenancy }) => tenancy),
      },
      updated: {
        rooms: plannedEntries.filter(({ isNewRoom }) => !isNewRoom).map(({ room }) => room),
        credentials: checkIns.flatMap(({ revokedCredentials }) => revokedCredentials),
      },
      idNumbers: checkIns.flatMap(({ idNumbers }) => idNumbers),
    },
    report: {
      addedCounts: {
        communities: newCommunities.size,
        buildings: newBuildings.size,
        rooms: newRooms.length,
        tenancies: checkIns.length,
      },
      additions: capList(listBuildingAdditions(plannedEntries)),
      skippedCount: skippedRows.length,
      skippedRows: capList(skippedRows),
      errorCount: distinctErrors.length,
      errors: capList(distinctErrors),
      warnings: listWarnings(plannedEntries, today),
      sheetNames,
      ignoredSheetNames: sheets
        .filter((sheet) => sheet.rows.length > 0 && !sheetNames.includes(sheet.name))
        .map(({ name }) => name),
      ignoredHeaders: capList([...new Set(headers.flatMap(({ ignoredHeaders }) => ignoredHeaders))]),
    },
  };
}
