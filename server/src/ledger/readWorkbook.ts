import { DomainError, LIMITS, type Sheet, type SheetCell, type SheetRow } from '@lintel/domain';
import type { CellValue, SheetData } from 'read-excel-file/universal';

import { createYielder } from '../createYielder';
import { describeError } from '../http/sendError';
import { readCellValues } from './readCellValues';
import { countGridCells, scanSheetLayout, type SheetLayout } from './scanSheetLayout';
import { unpackWorkbook } from './unpackWorkbook';
import { visitXml } from './visitXml';

const MAX_GRID_CELL_COUNT = 2_000_000;
const MAX_SHEET_COUNT = 200;
/** Excel's own limit. A report repeats the name in each of its rows. */
const MAX_SHEET_NAME_LENGTH = 31;
const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';

function getPart(parts: Map<string, Buffer>, path: string): Buffer {
  const part = parts.get(path);
  if (!part) throw new Error(`${path} is missing`);
  return part;
}

/** The sheets in the order of their tabs, which is also the order in which read-excel-file returns them. */
async function listSheetTabs(parts: Map<string, Buffer>): Promise<{ path: string; isHidden: boolean }[]> {
  const pathsById = new Map<string | undefined, string>();
  await visitXml(getPart(parts, RELATIONSHIPS_PATH), {
    onElement(_name, { Id, Target }) {
      if (Target) pathsById.set(Id, Target.startsWith('/') ? Target.slice(1) : `xl/${Target}`);
    },
  });
  const tabs: { path: string; isHidden: boolean }[] = [];
  await visitXml(getPart(parts, WORKBOOK_PATH), {
    onElement(name, { state = 'visible', ...attributes }) {
      if (name !== 'sheet') return;
      const [, id] = Object.entries(attributes).find(([attributeName]) => attributeName.endsWith(':id')) ?? [];
      tabs.push({ path: pathsById.get(id) ?? '', isHidden: state !== 'visible' });
    },
  });
  if (new Set(tabs.map(({ path }) => path)).size < tabs.length) throw new Error('two sheets have the same part');
  return tabs;
}

/** LibreOffice writes `date1904="true"`. read-excel-file knows only `"1"`, and would read dates 4 years early. */
function normalizeDateSystem(workbookXml: Buffer): Buffer {
  return Buffer.from(workbookXml.toString().replace('date1904="true"', 'date1904="1"'));
}

function toSheetCell(value: CellValue | null): SheetCell | null {
  if (value === null) return null;
  if (value instanceof Date) {
    // A phone or ID number in a cell that is formatted as a date is outside the range of Date.
    const text = Number.isNaN(value.getTime()) ? '####' : value.toISOString().slice(0, 'YYYY-MM-DD'.length);
    return { text, type: 'date', isMerged: false };
  }
  // Excel shows 15 significant digits, which hides binary noise such as 1150.0999999999999.
  if (typeof value === 'number')
    return { text: String(Number(value.toPrecision(15))), type: 'number', isMerged: false };
  // One character above the longest limit is enough for validation to refuse the text.
  return { text: String(value).slice(0, LIMITS.noteLength + 1), type: 'text', isMerged: false };
}

async function buildRows(
  data: SheetData,
  { errorCells, mergedRanges }: SheetLayout,
  yieldAfterTimeSlice: () => Promise<void>,
): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  for (const values of data) {
    await yieldAfterTimeSlice();
    rows.push(values.map(toSheetCell));
  }
  for (const { rowIndex, columnIndex, text } of errorCells) {
    const row = rows[rowIndex];
    if (row && columnIndex < row.length) row[columnIndex] = { text, type: 'error', isMerged: false };
  }
  for (const { rowIndex, columnIndex, lastRowIndex } of mergedRanges) {
    const firstCell = rows[rowIndex]?.[columnIndex];
    if (!firstCell) continue;
    const mergedCell = { ...firstCell, isMerged: true };
    for (const row of rows.slice(rowIndex + 1, lastRowIndex + 1)) row[columnIndex] = mergedCell;
  }
  return rows;
}

async function readSheets(workbookBytes: Uint8Array): Promise<Sheet[]> {
  const parts = await unpackWorkbook(workbookBytes);
  const tabs = await listSheetTabs(parts);
  const layoutsByPath = new Map<string, SheetLayout>();
  for (const [path, xml] of parts) layoutsByPath.set(path, await scanSheetLayout(xml));
  const gridCellCount = [...layoutsByPath.values()].reduce((sum, layout) => sum + countGridCells(layout), 0);
  if (gridCellCount > MAX_GRID_CELL_COUNT || tabs.length > MAX_SHEET_COUNT) {
    throw new DomainError(
      'workbook_too_large',
      `the workbook spans more than ${MAX_GRID_CELL_COUNT} cells or ${MAX_SHEET_COUNT} sheets`,
    );
  }

  parts.set(WORKBOOK_PATH, normalizeDateSystem(getPart(parts, WORKBOOK_PATH)));
  const parsedSheets = await readCellValues(parts);
  const yieldAfterTimeSlice = createYielder();
  const sheets: Sheet[] = [];
  for (const [index, { path, isHidden }] of tabs.entries()) {
    const parsedSheet = parsedSheets[index];
    const layout = layoutsByPath.get(path);
    // A chart sheet has a tab and no cells.
    if (!parsedSheet || !layout) continue;
    const rows = await buildRows(parsedSheet.data, layout, yieldAfterTimeSlice);
    sheets.push({ name: parsedSheet.sheet.slice(0, MAX_SHEET_NAME_LENGTH), isHidden, rows });
  }
  return sheets;
}

/** Throws `workbook_invalid` or `workbook_too_large`. */
export async function readWorkbook(workbookBytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await readSheets(workbookBytes);
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new DomainError('workbook_invalid', `the body is not an .xlsx workbook: ${describeError(error).message}`);
  }
}
