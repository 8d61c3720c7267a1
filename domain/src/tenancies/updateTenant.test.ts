import { beforeEach, expect, it } from 'vitest';

import { createMemoryOrganisation } from '../../../test/support/createMemoryOrganisation';
import { buildMoveOutPayload, buildPasscodeRequest, ID_NUMBER } from '../../../test/support/payloads';
import { isTenantIncomplete } from './updateTenant';

let organisation;
let tenancyId;
let tenantId;

beforeEach(async () => {
  organisation = await createMemoryOrganisation();
  const credentials = [
    buildPasscodeRequest({ holderName: 'Li Na' }),
    buildPasscodeRequest({ holderName: 'Wang Hao', passcode: '730518' }),
  ];
  ({ tenancyId, tenantId } = await organisation.checkInTenant({ credentials }));
});

function updateTenant(fields, context = {}) {
  return organisation.runOperation('updateTenant', { tenantId, ...fields }, context);
}

function getTenant() {
  return organisation.findRecord('tenants', tenantId);
}

it('changes only the fields in the payload', async () => {
  const originalTenant = getTenant();

  await updateTenant({ phone: '139-0013-9000', note: 'Has a cat' });

  expect(getTenant()).toEqual({ ...originalTenant, phone: '+8613900139000', note: 'Has a cat' });
});

it('clears the note with empty text', async () => {
  await updateTenant({ note: 'Has a cat' });

  await updateTenant({ note: '' });

  expect(getTenant().note).toBeNull();
});

it("renames the tenant's own credential and no other occupant's", async () => {
  await updateTenant({ name: 'Li Nan' });

  const holderNames = organisation.listRecords('credentials').map(({ holderName }) => holderName);
  expect(holderNames.sort()).toEqual(['Li Nan', 'Wang Hao']);
});

it('keeps only the last four characters of a new ID number in the record', async () => {
  const originalTenant = getTenant();

  await updateTenant({ documentType: 'other', idNumber: 'e1234 5678' });

  expect(getTenant()).toEqual({ ...originalTenant, documentType: 'other', idNumberLastFour: '5678' });
});

it.each([
  ['another document type without its number', { documentType: 'other' }],
  ['a number that does not fit the stored document type', { idNumber: 'E12345678' }],
  ['a blank name', { name: ' ' }],
  ['a removed phone number', { phone: null }],
])('rejects %s', async (_description, fields) => {
  await expect(updateTenant(fields)).rejects.toMatchObject({ errorCode: 'invalid_request' });
});

it.each([
  [{ phone: '13900139000' }, true],
  [{ idNumber: ID_NUMBER }, true],
  [{ phone: '13900139000', idNumber: ID_NUMBER }, false],
])('after %o, isTenantIncomplete is %s for an imported tenant', async (fields, expected) => {
  organisation.putRecord('tenants', { ...getTenant(), phone: null, idNumberLastFour: null });

  await updateTenant(fields);

  expect(isTenantIncomplete(getTenant())).toBe(expected);
});

it('corrects a former tenant', async () => {
  await organisation.runOperation('moveOutTenant', buildMoveOutPayload(tenancyId));

  await updateTenant({ phone: '13900139000' });

  expect(getTenant().phone).toBe('+8613900139000');
});

it('rejects a correction by staff', async () => {
  const member = { ...organisation.manager, role: 'staff' };

  await expect(updateTenant({ name: 'Li Nan' }, { member })).rejects.toMatchObject({ errorCode: 'forbidden' });
});
