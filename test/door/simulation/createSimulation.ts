import { isAwaitingDoor } from '@lintel/domain';

import { signWebhook } from '../../../server/src/adapters/signedWebhook';
import { buildEnrolmentEvent, createDoorStandIn } from '../../doorStandIn';
import { createDoorNetwork } from './createDoorNetwork';
import { createSimulatedManager, pickItem } from './createSimulatedManager';
import { createWorker } from './createWorker';

const MAX_RETRY_DELAY_SECONDS = 300;
/** Enough for an expired claim, a retry and a whole enrolment. */
const MAX_RECOVERY_ROUNDS = 4;
const RECOVERY_ROUND_SECONDS = 1800;

/** One room, two workers and a door. Each step runs until the database is idle, so a seed repeats its run. */
export async function createSimulation(server, { database, waitUntilIdle }) {
  // A schedule that failed leaves due credentials, which the next one's workers would claim.
  await database.deleteFrom('credentials').execute();
  const dependencies = { ...server.dependencies, database };
  const manager = await createSimulatedManager(dependencies);
  const door = createDoorStandIn();
  const network = createDoorNetwork(door);
  const workerErrors = [];
  const startWorker = () => createWorker(dependencies, network, (error) => workerErrors.push(error));
  const workers = [startWorker(), startWorker()];
  const readerEvents = [];

  /** Sorted, because the order in which concurrent calls open depends on timing. */
  function listOpenCalls() {
    const getIndex = ({ credentialId }) => manager.credentialIds.indexOf(credentialId);
    return network.openCalls.toSorted(
      ({ request: first }, { request: second }) =>
        getIndex(first) - getIndex(second) || first.address.gatewayId.localeCompare(second.address.gatewayId),
    );
  }

  async function settleCalls(calls, outcome) {
    for (const call of calls) {
      await network.settleCall(call, outcome);
      await waitUntilIdle();
    }
  }

  async function startRuns({ workerIndexes }) {
    for (const index of workerIndexes) workers[index].startRun();
    await waitUntilIdle();
  }

  async function sendReaderEvent(event) {
    const signedEvent = signWebhook(dependencies.doorEventSecret, event);
    const { statusCode, body } = await server.app.inject({ method: 'POST', url: '/door/events', ...signedEvent });
    if (![204, 404, 409].includes(statusCode)) throw new Error(`POST /door/events answered ${statusCode}: ${body}`);
  }

  const actions = {
    ...manager.edits,
    startRuns,
    advanceTime: ({ seconds }) => server.advanceTime(seconds),
    /** Makes one try of every due credential for each of `outcomes`. */
    async runTries({ workerIndexes, outcomes }) {
      for (const outcome of outcomes) {
        await startRuns({ workerIndexes });
        await settleCalls(listOpenCalls(), outcome);
        server.advanceTime(MAX_RETRY_DELAY_SECONDS);
      }
    },
    async settleCall({ index, outcome }) {
      const call = pickItem(listOpenCalls(), index);
      if (call) await settleCalls([call], outcome);
    },
    /** `outcome` is what becomes of the calls that the killed worker had sent. */
    async restartWorker({ workerIndex, outcome }) {
      const [killedWorker] = workers.splice(workerIndex, 1, startWorker());
      killedWorker.kill();
      const abandonedCalls = listOpenCalls().filter(({ callerId }) => callerId === killedWorker.id);
      await settleCalls(abandonedCalls, outcome);
    },
    async deliverDelayedCall({ index }) {
      const call = pickItem(network.delayedCalls, index);
      if (call) await network.deliverDelayedCall(call);
    },
    async recordFingerprint({ index, isEventDelayed }) {
      const credential = await manager.pickCredential(({ type }) => type === 'fingerprint', index);
      const entry = credential && (await door.recordFingerprint(credential.id, server.getNow()));
      if (!entry) return;
      readerEvents.push(buildEnrolmentEvent(entry));
      if (!isEventDelayed) await sendReaderEvent(readerEvents.at(-1));
    },
    /** Sends a delayed event, or replays a delivered one. */
    async resendReaderEvent({ index }) {
      const event = pickItem(readerEvents, index);
      if (event) await sendReaderEvent(event);
    },
  };

  /** The door confirms everything from now on, and the delayed requests arrive last. */
  async function recoverDoor() {
    for (let round = 0; round < MAX_RECOVERY_ROUNDS; round += 1) {
      await startRuns({ workerIndexes: [0, 1] });
      while (network.openCalls.length > 0) await settleCalls(listOpenCalls(), 'confirm');
      if (!(await manager.listCredentials()).some(isAwaitingDoor)) break;
      server.advanceTime(RECOVERY_ROUND_SECONDS);
    }
    for (const call of [...network.delayedCalls]) await network.deliverDelayedCall(call);
  }

  /** Each credential with its tenancy, its latest passcode, and the entries of the doors that hold it. */
  async function inspectCredentials() {
    const tenancies = await database.selectFrom('tenancies').selectAll().where('orgId', '=', manager.orgId).execute();
    return (await manager.listCredentials()).map((credential) => ({
      credential,
      tenancy: tenancies.find(({ id }) => id === credential.tenancyId),
      passcode: manager.passcodes.get(credential.id),
      heldEntries: door.listEntries().filter(({ credentialId, access }) => credentialId === credential.id && access),
    }));
  }

  return { runStep: (step) => actions[step.action](step), recoverDoor, inspectCredentials, workerErrors };
}
