import { sql } from 'kysely';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import {
  buildLedgerRows,
  buildOccupiedRow,
  buildVacantRow,
  buildWorkbook,
  postWorkbook,
} from '../../../test/support/buildWorkbook';
import { buildCommunityPayload, buildMoveOutPayload, buildPasscodeRequest } from '../../../test/support/payloads';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { createManager } from '../../../test/support/testClient';

const server = setUpTestServer();
const NOTHING_ADDED = { communities: 0, buildings: 0, rooms: 0, tenancies: 0 };
let manager;

beforeEach(async () => {
  manager = await createManager(server.url);
});

async function importRows(rows) {
  return postWorkbook(manager, 'import', await buildWorkbook(rows));
}

async function previewRows(rows) {
  return (await postWorkbook(manager, 'preview', await buildWorkbook(rows))).data;
}

describe('preview', () => {
  it('counts what an import would add', async () => {
    const report = await previewRows([buildOccupiedRow(), buildVacantRow({ Room: '102' })]);

    expect(report).toMatchObject({
      addedCounts: { communities: 1, buildings: 1, rooms: 2, tenancies: 1 },
      additions: [{ communityName: 'Maple Court', buildingName: 'Building A', roomCount: 2, tenancyCount: 1 }],
      errors: [],
    });
  });

  it('writes nothing', async () => {
    await previewRows([buildOccupiedRow()]);

    expect((await manager.pullRecords()).communities).toEqual([]);
  });

  it('caps the list of errors and counts all of them', async () => {
    const report = await previewRows(buildLedgerRows(1001).map((row) => ({ ...row, Phone: '123' })));

    expect([report.errors.length, report.errorCount]).toEqual([1000, 1001]);
  });
});

describe('import', () => {
  it('creates the community, building, room, tenant and tenancy of a row', async () => {
    await importRows([buildOccupiedRow()]);

    const records = await manager.pullRecords();
    expect(records).toMatchObject({
      communities: [{ name: 'Maple Court', city: 'Hangzhou' }],
      buildings: [{ name: 'Building A', floors: 1 }],
      rooms: [{ number: '101', status: 'occupied', rentMonthly: 300_000, currentTenancyId: records.tenancies[0].id }],
      tenants: [{ name: 'Li Na', phone: '+8613800138000', idNumberLastFour: '002X' }],
      tenancies: [{ startDate: '2027-01-09', endDate: '2028-01-08', rent: 300_000, deposit: 600_000 }],
    });
  });

  it('marks access as unmanaged and issues no credential', async () => {
    await importRows([buildOccupiedRow()]);

    expect(await manager.pullRecords()).toMatchObject({ tenancies: [{ hasUnmanagedAccess: true }], credentials: [] });
  });

  it('imports nothing when one row has an error', async () => {
    const response = await importRows([buildOccupiedRow(), buildOccupiedRow({ Room: '102', Phone: '123' })]);

    expect(response.data).toMatchObject({ errorCode: 'workbook_has_errors', report: { errorCount: 1 } });
    expect((await manager.pullRecords()).communities).toEqual([]);
  });

  it('imports nothing when the last write fails', async () => {
    await sql`alter table tenancies add constraint refuse_rows check (false) not valid`.execute(server.database);
    onTestFinished(() => sql`alter table tenancies drop constraint refuse_rows`.execute(server.database));

    const response = await importRows([buildOccupiedRow()]);

    expect(response.status).toBe(500);
    expect(await manager.pullRecords()).toMatchObject({ communities: [], rooms: [], tenants: [] });
  });

  it('adds nothing when the file is imported again', async () => {
    const rows = [buildOccupiedRow(), buildVacantRow({ Room: '102' })];
    await importRows(rows);

    const { data } = await importRows(rows);

    expect(data).toMatchObject({
      addedCounts: NOTHING_ADDED,
      skippedRows: [
        { rowNumber: 2, reason: 'tenancy_exists', label: 'Maple Court · Building A · 101 · Li Na' },
        { rowNumber: 3, reason: 'room_exists' },
      ],
    });
  });

  it('adds each room once when two requests import the file concurrently', async () => {
    await Promise.all([importRows(buildLedgerRows(20)), importRows(buildLedgerRows(20))]);

    expect((await manager.pullRecords()).rooms).toHaveLength(20);
  });

  it('logs the import', async () => {
    await importRows([buildVacantRow()]);

    const events = await server.database
      .selectFrom('auditEvents')
      .select('action')
      .where('memberId', '=', manager.session.memberId)
      .execute();
    expect(events).toContainEqual({ action: 'importLedger' });
  });

  it('refuses rooms past the limit of an organisation', async () => {
    const { roomId } = await manager.createRooms();
    await sql`
      insert into rooms (org_id, id, version, building_id, community_id, number, floor, status, updated_at)
      select org_id, gen_random_uuid(), version, building_id, community_id, 'R' || serial, floor, status, updated_at
      from rooms, generate_series(2, 20000) as serial where id = ${roomId}
    `.execute(server.database);

    const response = await importRows([buildVacantRow({ Room: '102' })]);

    expect(response.data.errorCode).toBe('room_limit_exceeded');
  });
});

describe('existing records', () => {
  it('adds a room to a building whose name differs in case and spacing', async () => {
    await manager.createRooms();

    const report = await previewRows([
      buildVacantRow({ Community: 'MAPLE  COURT', Building: 'buildingA', Room: '102' }),
    ]);

    expect(report.addedCounts).toEqual({ ...NOTHING_ADDED, rooms: 1 });
  });

  it('does not match the records of another organisation', async () => {
    await (await createManager(server.url)).createRooms();

    const report = await previewRows([buildVacantRow()]);

    expect(report.addedCounts).toMatchObject({ communities: 1, rooms: 1 });
  });

  it('does not match a deleted community', async () => {
    const { communityId } = await manager.createRooms();
    await manager.applyEdit('deleteCommunity', { communityId });

    const report = await previewRows([buildVacantRow()]);

    expect(report.addedCounts).toMatchObject({ communities: 1, rooms: 1 });
  });

  it('checks a tenant into an existing vacant room without changing its rent', async () => {
    const { roomId } = await manager.createRooms();

    await importRows([buildOccupiedRow({ 'Monthly rent': 2500 })]);

    expect(await manager.pullRecords()).toMatchObject({
      rooms: [{ id: roomId, status: 'occupied', rentMonthly: 300_000 }],
      tenancies: [{ roomId, rent: 250_000 }],
    });
  });

  it('revokes the visitor passcode of a room that it occupies', async () => {
    const { roomId } = await manager.createRooms();
    const validity = { validFrom: server.getNow(), validTo: '2027-01-10T04:00:00.000Z' };
    await manager.applyEdit(
      'issueVisitorPasscode',
      buildPasscodeRequest({ roomId, expectedTenancyId: null, ...validity }),
    );

    await importRows([buildOccupiedRow()]);

    expect((await manager.pullRecords()).credentials).toMatchObject([{ state: 'revoking' }]);
  });

  it('reports a tenant for a room that has another tenant', async () => {
    await manager.createTenancy();

    const report = await previewRows([buildOccupiedRow({ Tenant: 'Wang Hao', Phone: '13900139000' })]);

    expect(report.errors).toMatchObject([{ column: 'tenantName', cause: 'room_has_other_tenant' }]);
  });

  it('reports a tenant for a room under maintenance', async () => {
    const { roomId } = await manager.createRooms();
    await manager.applyEdit('setRoomMaintenance', { roomId, isUnderMaintenance: true });

    const report = await previewRows([buildOccupiedRow()]);

    expect(report.errors).toMatchObject([{ cause: 'room_under_maintenance' }]);
  });

  it('recognises a tenant by phone after the name was corrected', async () => {
    await manager.createTenancy();

    const report = await previewRows([buildOccupiedRow({ Tenant: 'Li Nah' })]);

    expect(report.skippedRows).toMatchObject([{ reason: 'tenancy_exists' }]);
  });

  it('does not bring back a tenant who has moved out', async () => {
    const { tenancyId } = await manager.createTenancy();
    await manager.applyEdit('moveOutTenant', buildMoveOutPayload(tenancyId));

    const report = await previewRows([buildOccupiedRow({ 'Start date': '2027-01-01' })]);

    expect(report).toMatchObject({ addedCounts: NOTHING_ADDED, skippedRows: [{ reason: 'tenancy_ended' }] });
  });

  it('adds a later lease of a tenant who has moved out', async () => {
    const { tenancyId } = await manager.createTenancy();
    await manager.applyEdit('moveOutTenant', buildMoveOutPayload(tenancyId, { movedOutAt: '2027-01-05' }));

    const report = await previewRows([buildOccupiedRow({ 'Start date': '2027-01-09' })]);

    expect(report.addedCounts.tenancies).toBe(1);
  });

  it('reports a floor above an existing building', async () => {
    await manager.createRooms();

    const report = await previewRows([buildVacantRow({ Room: '701', Floor: 7 })]);

    expect(report.errors).toMatchObject([{ column: 'floor', cause: 'floor_above_building' }]);
  });

  it('reports a name that two communities share', async () => {
    await manager.applyEdit('createCommunity', buildCommunityPayload({ city: 'Hangzhou' }));
    await manager.applyEdit('createCommunity', buildCommunityPayload({ city: 'Suzhou' }));

    const report = await previewRows([buildVacantRow({ City: null })]);

    expect(report.errors).toMatchObject([{ column: 'community', cause: 'ambiguous_name' }]);
  });
});
