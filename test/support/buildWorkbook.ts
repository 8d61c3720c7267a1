// Ledger workbooks for tests and benchmarks. A test overrides only the cells that it is about.
// The `node` entry of write-excel-file needs ES modules, which Jest does not load.
import writeXlsxFile from 'write-excel-file/universal-single-thread';

import { ID_NUMBER } from './payloads';
import { getDefaultDate } from './testClock';

/** A vacant room, as cells by header. */
export function buildVacantRow(overrides = {}) {
  return {
    Community: 'Maple Court',
    City: 'Hangzhou',
    Building: 'Building A',
    Floor: 1,
    Room: '101',
    'Monthly rent': 3000,
    ...overrides,
  };
}

export function buildOccupiedRow(overrides = {}) {
  return buildVacantRow({
    Tenant: 'Li Na',
    Phone: '13800138000',
    'ID number': ID_NUMBER,
    'Start date': getDefaultDate(0),
    'End date': getDefaultDate(364),
    Deposit: 6000,
    ...overrides,
  });
}

/** Occupied rooms with distinct tenants: 10 on a floor, 100 in a building and 1,000 in a community. */
export function buildLedgerRows(rowCount: number) {
  return Array.from({ length: rowCount }, (_, index) => {
    const floor = (Math.floor(index / 10) % 10) + 1;
    return buildOccupiedRow({
      Community: `Community ${Math.floor(index / 1000) + 1}`,
      Building: `Building ${(Math.floor(index / 100) % 10) + 1}`,
      Floor: floor,
      Room: String(floor * 100 + (index % 10) + 1),
      Tenant: `Tenant ${index + 1}`,
      Phone: String(13_800_000_000 + index),
      'ID number': `1101051990${String(index).padStart(8, '0')}`,
    });
  });
}

/** A header row with every key of `rows`, then their cells. */
export function buildSheetData(rows) {
  const headers = [...new Set(rows.flatMap(Object.keys))];
  return [headers, ...rows.map((row) => headers.map((header) => row[header]))];
}

/** `dataBySheetName` holds rows of cells as write-excel-file takes them. */
export async function buildWorkbookFromSheets(dataBySheetName): Promise<Buffer> {
  const sheets = Object.entries(dataBySheetName).map(([sheet, data]) => ({ sheet, data, dateFormat: 'yyyy-mm-dd' }));
  return Buffer.from(await writeXlsxFile(sheets).toArrayBuffer());
}

/** The bytes of a workbook with one sheet. Each of `rows` maps headers to cells. */
export function buildWorkbook(rows): Promise<Buffer> {
  return buildWorkbookFromSheets({ Sheet1: buildSheetData(rows) });
}

/** Posts the workbook to `/ledger/preview` or `/ledger/import` as a test client. */
export function postWorkbook(client, action: 'preview' | 'import', workbookBytes: Uint8Array) {
  const headers = { 'content-type': 'application/octet-stream' };
  return client.http.post(`/ledger/${action}`, Buffer.from(workbookBytes), { headers });
}
