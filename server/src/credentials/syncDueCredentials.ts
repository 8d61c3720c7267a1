import { applyDoorResult, expireEnrolment, revokeCredentials } from '@lintel/domain';
import type { FastifyBaseLogger } from 'fastify';

import type { Dependencies } from '../dependencies';
import { describeError } from '../http/sendError';
import { callDoors } from './callDoors';
import { claimDueCredentials, type ClaimedCredential } from './claimDueCredentials';
import { createClaimCompleter } from './createClaimCompleter';
import { createGrantInserter, type InsertGrant, listDoorsWithExcessAccess } from './doorGrants';
import type { Transition } from './transitionCredential';

/** Makes the door calls that `claim` is due for, and returns the transition that applies their result. */
async function syncCredential(
  dependencies: Dependencies,
  insertGrant: InsertGrant,
  claim: ClaimedCredential,
  logger: FastifyBaseLogger,
): Promise<Transition> {
  const { database, clock } = dependencies;
  if (claim.state === 'enrolling') return (credential) => expireEnrolment(credential, clock.getNow());

  const doorsWithExcessAccess = await listDoorsWithExcessAccess(database, claim, clock.getNow());
  // The calls run outside any transaction, so a slow door holds no lock and no connection.
  const result = await callDoors({ dependencies, logger, insertGrant, credential: claim, doorsWithExcessAccess });
  return (credential) => {
    const now = clock.getNow();
    const nextCredential = applyDoorResult(credential, claim.revision, result, now);
    // Nothing retries a failed credential, so a door would keep the dates from before a lease was shortened.
    if (nextCredential?.state === 'failed' && doorsWithExcessAccess.length > 0) {
      return revokeCredentials([nextCredential], now)[0] ?? null;
    }
    return nextCredential;
  };
}

/** One run of the credential sync worker. The credential rows are its queue. */
export async function syncDueCredentials(dependencies: Dependencies, logger: FastifyBaseLogger): Promise<void> {
  const claims = await claimDueCredentials(dependencies.database, dependencies.clock.getNow());
  const insertGrant = createGrantInserter(dependencies.database);
  const completeClaim = createClaimCompleter(dependencies.database);

  async function processClaim(claim: ClaimedCredential) {
    const claimLogger = logger.child({ credentialId: claim.id });
    try {
      await completeClaim({ claim, transition: await syncCredential(dependencies, insertGrant, claim, claimLogger) });
    } catch (error) {
      // The claim expires by itself, and the call is then repeated.
      claimLogger.error({ error: describeError(error) }, 'door result could not be stored');
    }
  }

  await Promise.all(claims.map(processClaim));
}
