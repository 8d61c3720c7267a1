import { beforeEach, expect, it } from 'vitest';

import { createMemoryOrganisation } from '../../../test/support/createMemoryOrganisation';
import { buildMoveOutPayload } from '../../../test/support/payloads';

let organisation, tenancyId, credentialId;

beforeEach(async () => {
  organisation = await createMemoryOrganisation();
  ({ tenancyId, credentialId } = await organisation.checkInTenant({ startDate: '2027-01-01', deposit: 300_000 }));
});

function moveOutTenant(overrides?, options?) {
  return organisation.runOperation('moveOutTenant', buildMoveOutPayload(tenancyId, overrides), options);
}

it('ends the tenancy with its deduction', async () => {
  await moveOutTenant({ depositDeduction: 300_000 });

  expect(organisation.findRecord('tenancies', tenancyId)).toMatchObject({ status: 'ended', depositDeduction: 300_000 });
});

it('vacates the room', async () => {
  await moveOutTenant();

  expect(organisation.findRecord('rooms', organisation.roomId)).toMatchObject({
    status: 'vacant',
    currentTenancyId: null,
  });
});

it.each(['pending', 'enrolling', 'active', 'failed'])('starts revoking a credential that is %s', async (state) => {
  organisation.putRecord('credentials', { ...organisation.findRecord('credentials', credentialId), state });

  await moveOutTenant();

  expect(organisation.findRecord('credentials', credentialId)).toMatchObject({ state: 'revoking', revision: 2 });
});

it('rejects a deduction above the deposit', async () => {
  await expect(moveOutTenant({ depositDeduction: 300_001 })).rejects.toMatchObject({
    errorCode: 'deduction_exceeds_deposit',
  });
});

it("rejects a date after today in the organisation's time zone", async () => {
  await expect(moveOutTenant({ movedOutAt: '2027-01-10' }, { now: '2027-01-09T15:59:59.000Z' })).rejects.toMatchObject({
    errorCode: 'move_out_in_future',
  });
});

it.each([
  ['today, which has not begun in UTC', '2027-01-10'],
  ['a date before the lease began', '2026-12-20'],
])('accepts %s', async (_description, movedOutAt) => {
  await moveOutTenant({ movedOutAt }, { now: '2027-01-09T16:00:00.000Z' });

  expect(organisation.findRecord('tenancies', tenancyId).movedOutAt).toBe(movedOutAt);
});

it('does not move out the next tenant when it is repeated', async () => {
  await moveOutTenant();
  await organisation.checkInTenant();

  await expect(moveOutTenant()).rejects.toMatchObject({ errorCode: 'tenancy_ended' });
});
