import { getLeaseValidity } from '@lintel/domain';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';

import { getCredentialAddress } from '../../server/src/credentials/doorAddress';
import { setUpTestServer, TEST_START_TIME } from '../support/setUpTestServer';
import { createObservedPool } from './simulation/createObservedPool';
import { createSimulation } from './simulation/createSimulation';
import { scheduleArbitrary } from './simulation/scheduleArbitrary';

const SCHEDULE_COUNT = Number(process.env.DOOR_SCHEDULE_COUNT ?? 50);
const SEED = Number(process.env.DOOR_SCHEDULE_SEED ?? 1);
const TIMEOUT_MS = 120_000 + SCHEDULE_COUNT * 2000;

const server = setUpTestServer();

function expectRevokedNotHeld({ credential, heldEntries }) {
  if (credential.state === 'revoked') expect(heldEntries, 'doors that hold a revoked credential').toEqual([]);
}

function expectSettled({ credential, tenancy }) {
  expect(credential).toMatchObject({ nextAttemptAt: null, passcodeCiphertext: null });
  if (tenancy?.status === 'ended') expect(credential.state, 'state after the move-out').toBe('revoked');
}

function getExpectedValidity({ credential: { validFrom, validTo }, tenancy }) {
  return tenancy ? getLeaseValidity(tenancy, null, 'Asia/Shanghai') : { validFrom, validTo };
}

function expectActiveHeld(inspection) {
  const { credential, passcode, heldEntries } = inspection;
  if (credential.state !== 'active') return;
  const entry = heldEntries.find(({ address }) => address.gatewayId === credential.doorGatewayId);
  expect(entry, 'the entry of an active credential').toMatchObject({
    address: getCredentialAddress(credential.orgId, credential),
    access: { ...getExpectedValidity(inspection), isEnrolled: true },
  });
  expect(entry.access.passcode).toBe(passcode);
}

/** Covers failed credentials and former addresses too, where a call whose reply was lost may have been applied. */
function expectNoAccessOutsideLease(inspection) {
  const { validFrom, validTo } = getExpectedValidity(inspection);
  const excessEntries = inspection.heldEntries.filter(
    ({ access }) => access.validTo > validTo || (access.validFrom < validFrom && validFrom > server.getNow()),
  );
  expect(excessEntries, `doors that open outside ${validFrom} to ${validTo}`).toEqual([]);
}

it(
  `leaves the door equal to the credentials in ${SCHEDULE_COUNT} schedules, seed ${SEED}`,
  { timeout: TIMEOUT_MS },
  async () => {
    const pool = createObservedPool(server.databaseUrl);
    onTestFinished(() => pool.database.destroy());

    const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      server.advanceTime((Date.parse(TEST_START_TIME) - Date.parse(server.getNow())) / 1000);
      const simulation = await createSimulation(server, pool);

      for (const step of schedule) {
        await simulation.runStep(step);
        (await simulation.inspectCredentials()).forEach(expectRevokedNotHeld);
      }
      await simulation.recoverDoor();

      expect(simulation.workerErrors).toEqual([]);
      for (const inspection of await simulation.inspectCredentials()) {
        expectSettled(inspection);
        expectRevokedNotHeld(inspection);
        expectActiveHeld(inspection);
        expectNoAccessOutsideLease(inspection);
      }
    });

    await fc.assert(property, { numRuns: SCHEDULE_COUNT, seed: SEED, includeErrorInReport: true });
  },
);
