import { beforeEach, expect, it } from 'vitest';

import { createMemoryOrganisation } from '../../../test/support/createMemoryOrganisation';
import { buildMoveOutPayload } from '../../../test/support/payloads';

let organisation;
let tenancyId;

function getTenancy() {
  return organisation.findRecord('tenancies', tenancyId);
}

function moveOutTenant() {
  return organisation.runOperation('moveOutTenant', buildMoveOutPayload(tenancyId));
}

function recordRemoval(context = {}) {
  return organisation.runOperation('recordUnmanagedAccessRemoved', { tenancyId }, context);
}

beforeEach(async () => {
  organisation = await createMemoryOrganisation();
  ({ tenancyId } = await organisation.checkInTenant({ credentials: [] }));
  organisation.putRecord('tenancies', { ...getTenancy(), hasUnmanagedAccess: true });
});

it('keeps hasUnmanagedAccess through a move-out', async () => {
  await moveOutTenant();

  expect(getTenancy().hasUnmanagedAccess).toBe(true);
});

it('clears hasUnmanagedAccess of a former tenant', async () => {
  await moveOutTenant();

  await recordRemoval();

  expect(getTenancy().hasUnmanagedAccess).toBe(false);
});

it('succeeds when the removal is already recorded', async () => {
  await moveOutTenant();
  await recordRemoval();

  await expect(recordRemoval()).resolves.toBeDefined();
});

it('rejects the record before move-out', async () => {
  await expect(recordRemoval()).rejects.toMatchObject({ errorCode: 'tenancy_active' });
});

it('rejects the record from staff', async () => {
  await moveOutTenant();
  const member = { ...organisation.manager, role: 'staff' };

  await expect(recordRemoval({ member })).rejects.toMatchObject({ errorCode: 'forbidden' });
});
