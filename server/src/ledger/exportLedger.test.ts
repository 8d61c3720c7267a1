import { randomUUID } from 'node:crypto';

import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  buildLedgerRows,
  buildOccupiedRow,
  buildVacantRow,
  buildWorkbook,
  postWorkbook,
} from '../../../test/support/buildWorkbook';
import { buildMoveOutPayload, buildTenantPayload, ID_NUMBER, PASSCODE } from '../../../test/support/payloads';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { createManager } from '../../../test/support/testClient';

const server = setUpTestServer();
const FORMULA_TEXT = '=HYPERLINK("https://example.com","<b>&")';
let manager;

beforeEach(async () => {
  manager = await createManager(server.url);
});

async function downloadExport(client = manager, language = 'en') {
  return (await client.http.get('/ledger/export', { params: { language }, responseType: 'arraybuffer' })).data;
}

/** The rows of one exported sheet, as cells by header. */
async function readExportedRows(sheetName, client = manager) {
  const sheets = await readXlsxFile(await downloadExport(client));
  const [headers, ...rows] = sheets.find(({ sheet }) => sheet === sheetName).data;
  return rows.map((cells) => Object.fromEntries(headers.map((header, index) => [header, cells[index]])));
}

async function readExportedXml() {
  return Object.values(unzipSync(await downloadExport()))
    .map((bytes) => strFromU8(bytes))
    .join('');
}

async function importRows(rows) {
  await postWorkbook(manager, 'import', await buildWorkbook(rows));
}

describe('sheets', () => {
  it('lists each room with its current tenancy', async () => {
    await manager.createTenancy({ rent: 115_010 });

    expect(await readExportedRows('Rooms')).toMatchObject([
      {
        Community: 'Maple Court',
        Room: '101',
        Status: 'Occupied',
        Tenant: 'Li Na',
        'ID number': ID_NUMBER,
        'Start date': new Date('2027-01-01'),
        'Listed rent': 3000,
        'Monthly rent': 1150.1,
      },
    ]);
  });

  it('orders rooms naturally', async () => {
    await manager.createRooms(['10A', '2', '10']);

    expect((await readExportedRows('Rooms')).map((row) => row.Room)).toEqual(['2', '10', '10A']);
  });

  it('lists each tenancy once and in order when the rooms take several queries', async () => {
    const rows = buildLedgerRows(600);
    await importRows(rows);

    expect((await readExportedRows('Tenancies')).map((row) => row.Tenant)).toEqual(rows.map((row) => row.Tenant));
  });

  it('keeps the ID number of a tenant whose name was corrected', async () => {
    const { tenantId } = await manager.createTenancy();
    await manager.applyEdit('updateTenant', { tenantId, name: 'Li Nuo' });

    expect(await readExportedRows('Rooms')).toMatchObject([{ Tenant: 'Li Nuo', 'ID number': ID_NUMBER }]);
  });

  it('keeps the ended tenancy of a deleted room', async () => {
    const { tenancyId, roomId } = await manager.createTenancy();
    await manager.applyEdit('moveOutTenant', buildMoveOutPayload(tenancyId, { depositDeduction: 50_000 }));
    await manager.applyEdit('deleteRoom', { roomId });

    expect(await readExportedRows('Rooms')).toEqual([]);
    expect(await readExportedRows('Tenancies')).toMatchObject([{ Room: '101', Status: 'Moved out', Deduction: 500 }]);
  });

  it('gives the validity of a credential in the time zone of the organisation', async () => {
    await manager.createTenancy();

    expect(await readExportedRows('Credentials')).toMatchObject([
      { Holder: 'Li Na', Type: 'Passcode', 'Valid from': new Date('2027-01-01'), Expires: new Date('2028-01-01') },
    ]);
  });

  it('lists repairs with their assignee', async () => {
    const { roomId } = await manager.createRooms();
    const ticket = { ticketId: randomUUID(), roomId, category: 'door_lock', priority: 'low', photoRefs: [] };
    await manager.applyEdit('createRepairTicket', { ...ticket, description: 'The lock sticks' });
    await manager.applyEdit('assignRepairTicket', { ticketId: ticket.ticketId, assigneeId: manager.session.memberId });

    expect(await readExportedRows('Repairs')).toMatchObject([
      { Category: 'Door lock', Description: 'The lock sticks', Status: 'Assigned', Assignee: 'Lin Wei' },
    ]);
  });

  it('writes text that starts with = as text', async () => {
    await manager.createTenancy({ tenant: buildTenantPayload({ name: FORMULA_TEXT }) });

    expect(await readExportedRows('Rooms')).toMatchObject([{ Tenant: FORMULA_TEXT }]);
    expect(await readExportedXml()).not.toContain('<f>');
  });

  it('holds neither a passcode nor its hash', async () => {
    const { credentialId } = await manager.createTenancy();
    const { secretHash } = await server.database
      .selectFrom('credentials')
      .select('secretHash')
      .where('id', '=', credentialId)
      .executeTakeFirstOrThrow();

    const xml = await readExportedXml();

    expect(xml).not.toContain(PASSCODE);
    expect(xml).not.toContain(secretHash);
  });

  it('holds nothing of another organisation', async () => {
    await (await createManager(server.url)).createTenancy();

    expect(await readExportedXml()).not.toMatch(/Maple Court|Li Na/);
  });
});

it('logs the export', async () => {
  await downloadExport();

  const events = await server.database
    .selectFrom('auditEvents')
    .select('action')
    .where('memberId', '=', manager.session.memberId)
    .execute();
  expect(events).toContainEqual({ action: 'exportLedger' });
});

describe.each(['en', 'zh'])('an export in %s imports into an empty organisation', (language) => {
  async function createRenewedLease() {
    const { tenancyId } = await manager.createTenancy();
    await manager.applyEdit('renewLease', { tenancyId, endDate: '2030-12-31', rent: 320_050 });
    await manager.applyEdit('renewLease', { tenancyId, endDate: '2033-12-31', rent: 350_000 });
  }

  function createTenant(overrides) {
    return manager.createTenancy({ tenant: buildTenantPayload(overrides) });
  }

  it.each([
    ['vacant rooms', () => manager.createRooms(['101', '0102', '3-1', '1E5'])],
    ['a tenancy whose rent is not the listed one', () => manager.createTenancy({ rent: 115_010, occupants: 3 })],
    ['a renewed lease longer than 36 months', createRenewedLease],
    [
      'an overdue lease',
      () => manager.createTenancy({ startDate: '2025-01-01', endDate: '2025-12-31', credentials: [] }),
    ],
    ['a room under maintenance', () => importRows([buildVacantRow({ Status: 'Maintenance' })])],
    ['an incomplete tenant', () => importRows([buildOccupiedRow({ Phone: null, 'ID number': null })])],
    ['an ID number of 18 digits', () => createTenant({ idNumber: '932682198501010017' })],
    ['a foreign tenant', () => createTenant({ documentType: 'other', idNumber: '012345678', phone: '+442079460958' })],
    ['a landline', () => createTenant({ phone: '0571 8888 1234' })],
    ['text that starts with =', () => createTenant({ name: FORMULA_TEXT, note: '@阿依古丽·买买提\n_x0041_ 🙂' })],
  ])('with %s', async (_name, createRecords) => {
    await createRecords();
    const otherManager = await createManager(server.url);

    const { data } = await postWorkbook(otherManager, 'import', await downloadExport(manager, language));

    expect(data).toMatchObject({ addedCounts: { communities: 1 }, errors: [], skippedRows: [], ignoredHeaders: [] });
    expect(await readExportedRows('Rooms', otherManager)).toEqual(await readExportedRows('Rooms'));
  });
});
