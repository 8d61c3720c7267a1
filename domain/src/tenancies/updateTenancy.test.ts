import { beforeEach, describe, expect, it } from 'vitest';

import { createMemoryOrganisation } from '../../../test/support/createMemoryOrganisation';
import { buildMoveOutPayload } from '../../../test/support/payloads';

let organisation;
let tenancyId;

beforeEach(async () => {
  organisation = await createMemoryOrganisation();
  ({ tenancyId } = await organisation.checkInTenant({ startDate: '2027-01-01', endDate: '2027-12-31', rent: 300_000 }));
});

function updateTenancy(fields, context = {}) {
  return organisation.runOperation('updateTenancy', { tenancyId, ...fields }, context);
}

function getTenancy() {
  return organisation.findRecord('tenancies', tenancyId);
}

it('changes only the fields in the payload', async () => {
  const originalTenancy = getTenancy();

  await updateTenancy({ deposit: 600_000, occupants: 3 });

  expect(getTenancy()).toEqual({ ...originalTenancy, deposit: 600_000, occupants: 3 });
});

it('changes no credential when the dates stay', async () => {
  const { updated } = await updateTenancy({ rent: 280_000 });

  expect(updated.credentials).toEqual([]);
});

it.each([
  [{ startDate: '2027-12-31' }, 'end_not_after_start'],
  [{ endDate: '2026-12-31' }, 'end_not_after_start'],
  [{ startDate: '2024-01-01' }, 'lease_too_long'],
  [{ endDate: '2030-01-02' }, 'lease_too_long'],
  [{ occupants: 11 }, 'invalid_request'],
])('rejects %o with %s', async (fields, errorCode) => {
  await expect(updateTenancy(fields)).rejects.toMatchObject({ errorCode });
});

it('rejects a correction after move-out', async () => {
  await organisation.runOperation('moveOutTenant', buildMoveOutPayload(tenancyId));

  await expect(updateTenancy({ deposit: 0 })).rejects.toMatchObject({ errorCode: 'tenancy_ended' });
});

it('rejects a correction by staff', async () => {
  const member = { ...organisation.manager, role: 'staff' };

  await expect(updateTenancy({ rent: 0 }, { member })).rejects.toMatchObject({ errorCode: 'forbidden' });
});

describe('a renewed lease', () => {
  const firstTerm = { startDate: '2027-01-01', endDate: '2027-12-31', rent: 300_000 };

  beforeEach(async () => {
    await organisation.runOperation('renewLease', { tenancyId, endDate: '2030-06-30', rent: 320_000 });
  });

  it('takes the start date into its first term', async () => {
    await updateTenancy({ startDate: '2027-01-05' });

    expect(getTenancy().previousTerms).toEqual([{ ...firstTerm, startDate: '2027-01-05' }]);
  });

  it('takes the end date and rent into its latest term only', async () => {
    await updateTenancy({ endDate: '2030-12-31', rent: 330_000 });

    expect(getTenancy()).toMatchObject({ endDate: '2030-12-31', rent: 330_000, previousTerms: [firstTerm] });
  });

  it.each([
    [{ startDate: '2028-01-01' }, 'end_not_after_start'],
    [{ endDate: '2027-12-31' }, 'renewal_not_later'],
    [{ endDate: '2031-01-02' }, 'lease_too_long'],
  ])('rejects %o with %s', async (fields, errorCode) => {
    await expect(updateTenancy(fields)).rejects.toMatchObject({ errorCode });
  });
});

describe('an imported lease that is longer than one term', () => {
  beforeEach(() => {
    organisation.putRecord('tenancies', { ...getTenancy(), startDate: '2018-05-01' });
  });

  it('accepts a corrected end date', async () => {
    await updateTenancy({ endDate: '2028-04-30' });

    expect(getTenancy().endDate).toBe('2028-04-30');
  });

  it('rejects an end date more than 36 months from today', async () => {
    await expect(updateTenancy({ endDate: '2030-01-10' })).rejects.toMatchObject({ errorCode: 'lease_too_long' });
  });
});
