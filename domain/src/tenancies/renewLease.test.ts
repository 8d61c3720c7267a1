import { beforeEach, expect, it } from 'vitest';

import { createMemoryOrganisation } from '../../../test/support/createMemoryOrganisation';
import { buildMoveOutPayload } from '../../../test/support/payloads';

let organisation;
let tenancyId;

beforeEach(async () => {
  organisation = await createMemoryOrganisation();
  ({ tenancyId } = await organisation.checkInTenant({ startDate: '2027-01-01', endDate: '2027-12-31', rent: 300_000 }));
});

function renewLease(overrides = {}, context = {}) {
  return organisation.runOperation(
    'renewLease',
    { tenancyId, endDate: '2028-12-31', rent: 320_000, ...overrides },
    context,
  );
}

function getTenancy() {
  return organisation.findRecord('tenancies', tenancyId);
}

it('sets the end date and rent, and keeps the start date and deposit', async () => {
  await renewLease();

  expect(getTenancy()).toMatchObject({
    startDate: '2027-01-01',
    endDate: '2028-12-31',
    rent: 320_000,
    deposit: 300_000,
  });
});

it('keeps each earlier term with its own dates and rent', async () => {
  await renewLease({ endDate: '2028-06-30', rent: 320_000 });
  await renewLease({ endDate: '2029-06-30', rent: 340_000 });

  expect(getTenancy().previousTerms).toEqual([
    { startDate: '2027-01-01', endDate: '2027-12-31', rent: 300_000 },
    { startDate: '2028-01-01', endDate: '2028-06-30', rent: 320_000 },
  ]);
});

it('renews an overdue lease', async () => {
  await renewLease({}, { now: '2028-02-01T04:00:00.000Z' });

  expect(getTenancy().endDate).toBe('2028-12-31');
});

it.each(['2028-01-01', '2031-01-01'])('accepts the end date %s', async (endDate) => {
  await renewLease({ endDate });

  expect(getTenancy().endDate).toBe(endDate);
});

it.each([
  ['2027-06-30', 'renewal_not_later'],
  ['2027-12-31', 'renewal_not_later'],
  ['2031-01-02', 'lease_too_long'],
])('rejects the end date %s with %s', async (endDate, errorCode) => {
  await expect(renewLease({ endDate })).rejects.toMatchObject({ errorCode });
});

it('rejects a renewal after move-out', async () => {
  await organisation.runOperation('moveOutTenant', buildMoveOutPayload(tenancyId));

  await expect(renewLease()).rejects.toMatchObject({ errorCode: 'tenancy_ended' });
});

it('rejects a renewal by staff', async () => {
  const member = { ...organisation.manager, role: 'staff' };

  await expect(renewLease({}, { member })).rejects.toMatchObject({ errorCode: 'forbidden' });
});
