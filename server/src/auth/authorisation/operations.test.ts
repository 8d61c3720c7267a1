import { OPERATION_NAMES } from '@lintel/domain';
import { expect, it } from 'vitest';

import { buildOperationPayload, OPERATION_ROWS } from '../../../../test/support/operationRows';
import {
  CONFIDENTIAL_MARKER,
  createRecords,
  expandRows,
  setUpAuthorisation,
  uploadPhoto,
} from '../../../../test/support/setUpAuthorisation';

const { callers, protectedRecords, readOrganisationState } = setUpAuthorisation();
const { refusedCases, allowedInScopeCases, allowedOutOfScopeCases } = expandRows(OPERATION_ROWS);

it('has a row for every operation', () => {
  expect(Object.keys(OPERATION_ROWS).sort()).toEqual([...OPERATION_NAMES].sort());
});

it.each(refusedCases)('refuses $name for $caller with $expectedStatus', async ({ name, caller, expectedStatus }) => {
  const stateBefore = await readOrganisationState();

  const { status, data } = await callers[caller].sendEdit(name, buildOperationPayload(name, protectedRecords));

  expect(status).toBe(expectedStatus);
  expect(JSON.stringify(data)).not.toContain(CONFIDENTIAL_MARKER);
  expect(await readOrganisationState()).toEqual(stateBefore);
});

it.each(allowedOutOfScopeCases)('applies $name for $caller to their own records only', async ({ name, caller }) => {
  const stateBefore = await readOrganisationState();

  await callers[caller].applyEdit(name, buildOperationPayload(name, protectedRecords));

  expect(await readOrganisationState()).toEqual(stateBefore);
});

it.each(allowedInScopeCases)('applies $name for $caller', async ({ name, caller }) => {
  const records = await createRecords(callers.manager, callers.staffInScope);
  const unattachedPhotoId = await uploadPhoto(callers[caller]);

  const { status, data } = await callers[caller].sendEdit(
    name,
    buildOperationPayload(name, { ...records, unattachedPhotoId }),
  );

  expect(status, data.message).toBe(200);
});

it('refuses staff a visitor passcode for an occupied room', async () => {
  const overrides = { roomId: protectedRecords.occupiedRoomId, expectedTenancyId: protectedRecords.tenancyId };
  const payload = buildOperationPayload('issueVisitorPasscode', protectedRecords, overrides);

  expect((await callers.staffInScope.sendEdit('issueVisitorPasscode', payload)).status).toBe(403);
});
