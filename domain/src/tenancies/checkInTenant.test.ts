import { expect, it } from 'vitest';

import { createMemoryOrganisation } from '../../../test/support/createMemoryOrganisation';
import { buildPasscodeRequest, ID_NUMBER, PASSCODE } from '../../../test/support/payloads';

it('occupies the room and links the tenancy', async () => {
  const { checkInTenant, findRecord, roomId } = await createMemoryOrganisation();

  const { tenancyId } = await checkInTenant();

  expect(findRecord('rooms', roomId)).toMatchObject({ status: 'occupied', currentTenancyId: tenancyId });
});

it("makes a credential pending for the lease's days in the organisation's time zone", async () => {
  const { checkInTenant, findRecord } = await createMemoryOrganisation();

  const { credentialId } = await checkInTenant({ startDate: '2027-01-10', endDate: '2027-08-12' });

  expect(findRecord('credentials', credentialId)).toMatchObject({
    state: 'pending',
    validFrom: '2027-01-09T16:00:00.000Z',
    validTo: '2027-08-12T16:00:00.000Z',
  });
});

it.each([
  ['tenants', ID_NUMBER],
  ['credentials', PASSCODE],
])('keeps the secret out of the %s record', async (table, secret) => {
  const { checkInTenant, listRecords } = await createMemoryOrganisation();

  await checkInTenant();

  expect(Object.values(listRecords(table)[0])).not.toContain(secret);
});

it('allows a check-in with no credential', async () => {
  const { checkInTenant, findRecord } = await createMemoryOrganisation();

  const { tenancyId } = await checkInTenant({ credentials: [] });

  expect(findRecord('tenancies', tenancyId).status).toBe('active');
});

it('rejects an occupied room', async () => {
  const { checkInTenant } = await createMemoryOrganisation();
  await checkInTenant();

  await expect(checkInTenant()).rejects.toMatchObject({ errorCode: 'room_not_vacant' });
});

it('rejects a room under maintenance', async () => {
  const { checkInTenant, runOperation, roomId } = await createMemoryOrganisation();
  await runOperation('setRoomMaintenance', { roomId, isUnderMaintenance: true });

  await expect(checkInTenant()).rejects.toMatchObject({ errorCode: 'room_not_vacant' });
});

it.each([
  ['endDate', { endDate: '2026-12-31' }],
  ['endDate', { endDate: '2030-01-02' }],
  ['rent', { rent: -1 }],
  ['deposit', { deposit: 0.5 }],
  ['occupants', { occupants: 11 }],
  ['credentials.0.passcode', { credentials: [buildPasscodeRequest({ passcode: '123456' })] }],
])('names %s in the error for invalid input %#', async (path, overrides) => {
  const { checkInTenant } = await createMemoryOrganisation();

  await expect(checkInTenant(overrides)).rejects.toMatchObject({
    errorCode: 'invalid_request',
    details: { issues: [{ path }] },
  });
});
