import { beforeAll, expect, it } from 'vitest';

import { ID_NUMBER } from '../../../test/support/payloads';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { createManager, createStaff, createTestClient } from '../../../test/support/testClient';

const server = setUpTestServer();
let manager;

beforeAll(async () => {
  manager = await createManager(server.url);
});

function revealIdNumber(client, tenantId) {
  return client.http.post(`/tenants/${tenantId}/reveal-id-number`, {});
}

function listAuditEvents(tenantId) {
  return server.database.selectFrom('auditEvents').selectAll().where('recordId', '=', tenantId).execute();
}

it('gives a manager the full ID number, and forbids caching it', async () => {
  const { tenantId } = await manager.createTenancy();

  const { data, headers } = await revealIdNumber(manager, tenantId);

  expect(data).toEqual({ idNumber: ID_NUMBER });
  expect(headers['cache-control']).toBe('no-store');
});

it('writes an audit event for each request', async () => {
  const { tenantId } = await manager.createTenancy();

  await revealIdNumber(manager, tenantId);
  await revealIdNumber(manager, tenantId);

  const expectedEvent = { action: 'revealIdNumber', memberId: manager.session.memberId, subjectName: 'Li Na' };
  expect(await listAuditEvents(tenantId)).toMatchObject([expectedEvent, expectedEvent]);
});

it.each([
  [{ documentType: 'other', idNumber: 'e12345678' }, 'E12345678'],
  [{ name: 'Li Nan' }, ID_NUMBER],
])('after the correction %o, gives %s', async (fields, idNumber) => {
  const { tenantId } = await manager.createTenancy();

  await manager.applyEdit('updateTenant', { tenantId, ...fields });

  expect((await revealIdNumber(manager, tenantId)).data).toEqual({ idNumber });
});

it('keeps a corrected and revealed number out of the sync and the audit events', async () => {
  const { tenantId } = await manager.createTenancy();

  await manager.applyEdit('updateTenant', { tenantId, documentType: 'other', idNumber: 'E12345678' });
  await revealIdNumber(manager, tenantId);

  expect(JSON.stringify([await manager.pullRecords(), await listAuditEvents(tenantId)])).not.toContain('E12345678');
});

it('answers 404 for a tenant without an ID number', async () => {
  const { tenantId } = await manager.createTenancy();
  await server.database.updateTable('tenants').set({ idNumberCiphertext: null }).where('id', '=', tenantId).execute();

  expect((await revealIdNumber(manager, tenantId)).status).toBe(404);
});

it("answers 403 to staff of the tenant's community", async () => {
  const { tenantId, communityId } = await manager.createTenancy();
  const staff = await createStaff(server.url, manager, [communityId]);

  expect((await revealIdNumber(staff, tenantId)).status).toBe(403);
});

it('answers 404 to staff of another community', async () => {
  const { tenantId } = await manager.createTenancy();
  const { communityId } = await manager.createRooms();
  const staff = await createStaff(server.url, manager, [communityId]);

  expect((await revealIdNumber(staff, tenantId)).status).toBe(404);
});

it('answers 404 to a manager of another organisation', async () => {
  const { tenantId } = await manager.createTenancy();

  expect((await revealIdNumber(await createManager(server.url), tenantId)).status).toBe(404);
});

it('answers 401 without a token', async () => {
  const { tenantId } = await manager.createTenancy();

  expect((await revealIdNumber(createTestClient(server.url), tenantId)).status).toBe(401);
});
