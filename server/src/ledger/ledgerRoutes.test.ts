import { LEDGER_HEADERS, LEDGER_LIMITS } from '@lintel/domain';
import ExcelJS from 'exceljs';
import readXlsxFile from 'read-excel-file/node';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  buildVacantRow,
  buildWorkbook,
  buildWorkbookFromSheets,
  postWorkbook,
} from '../../../test/support/buildWorkbook';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { createManager, createStaff } from '../../../test/support/testClient';

const server = setUpTestServer();
let manager;

beforeEach(async () => {
  manager = await createManager(server.url);
});

describe.each(['en', 'zh'])('the %s template', (language) => {
  async function downloadTemplate() {
    return (await manager.http.get('/ledger/template', { params: { language }, responseType: 'arraybuffer' })).data;
  }

  it('imports nothing while it is empty', async () => {
    const { data } = await postWorkbook(manager, 'preview', await downloadTemplate());

    expect(data).toMatchObject({ additions: [], skippedRows: [], errors: [] });
  });

  it('formats the ID number column as text', async () => {
    const [roomsSheet] = (await new ExcelJS.Workbook().xlsx.load(await downloadTemplate())).worksheets;

    const column = roomsSheet.columns.find(({ values }) => values.includes(LEDGER_HEADERS.idNumber[language]));

    expect(column.numFmt).toBe('@');
  });

  it('has only headers that an import reads', async () => {
    const [roomsSheet] = await readXlsxFile(await downloadTemplate());
    const workbook = await buildWorkbookFromSheets({ Sheet1: [...roomsSheet.data, ['Maple Court', null, 'A', '101']] });

    const { data } = await postWorkbook(manager, 'preview', workbook);

    expect(data).toMatchObject({ addedCounts: { rooms: 1 }, errors: [], ignoredHeaders: [] });
  });
});

it.each(['text/csv', 'text/plain', 'application/json'])('refuses a %s body as not a workbook', async (contentType) => {
  const response = await manager.http.post('/ledger/preview', 'Room', { headers: { 'content-type': contentType } });

  expect(response.data.errorCode).toBe('workbook_invalid');
});

it('refuses a body past the byte limit', async () => {
  const response = await server.app.inject({
    method: 'POST',
    url: '/ledger/preview',
    headers: { authorization: `Bearer ${manager.session.token}` },
    body: Buffer.alloc(LEDGER_LIMITS.workbookBytes + 1),
  });

  expect([response.statusCode, response.json().errorCode]).toEqual([413, 'workbook_too_large']);
});

it('refuses a workbook past the row limit', async () => {
  const workbook = await buildWorkbook(Array.from({ length: LEDGER_LIMITS.rows + 1 }, () => buildVacantRow()));

  const response = await postWorkbook(manager, 'preview', workbook);

  expect(response.data.errorCode).toBe('workbook_too_large');
});

it('refuses the 61st workbook request of an organisation in ten minutes', async () => {
  await Promise.all(Array.from({ length: 60 }, () => manager.http.post('/ledger/preview')));

  const response = await manager.http.get('/ledger/export');

  expect(response.data.errorCode).toBe('rate_limited');
});

it.each([
  ['get', '/ledger/template'],
  ['post', '/ledger/preview'],
  ['post', '/ledger/import'],
  ['get', '/ledger/export'],
])('refuses %s %s to staff', async (method, url) => {
  const { communityId } = await manager.createRooms();
  const staff = await createStaff(server.url, manager, [communityId]);

  const response = await staff.http.request({ method, url });

  expect(response.status).toBe(403);
});
