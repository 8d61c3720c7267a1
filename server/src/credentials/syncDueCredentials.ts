import { applyDoorResult, expireEnrolment, revokeCredentials } from '@lintel/domain';
import type { FastifyBaseLogger } from 'fastify';

import type { Dependencies } from '../dependencies';
import { describeError } from '../http/sendError';
import { callDoors } from './callDoors';
import { claimDueCredentials, type ClaimedCredential, releaseClaim } from './claimDueCredentials';
import { listDoorsWithExcessAccess } from './doorGrants';
import { transitionCredential } from './transitionCredential';

async function syncCredential(dependencies: Dependencies, claim: ClaimedCredential, logger: FastifyBaseLogger) {
  const { database, clock } = dependencies;
  const doorsWithExcessAccess = await listDoorsWithExcessAccess(database, claim, clock.getNow());
  // The calls run outside any transaction, so a slow door holds no lock and no connection.
  const result = await callDoors({ dependencies, logger, credential: claim, doorsWithExcessAccess });
  await transitionCredential(database, claim, (credential) => {
    const now = clock.getNow();
    const nextCredential = applyDoorResult(credential, claim.revision, result, now);
    // Nothing retries a failed credential, so a door would keep the dates from before a lease was shortened.
    if (nextCredential?.state === 'failed' && doorsWithExcessAccess.length > 0) {
      return revokeCredentials([nextCredential], now)[0] ?? null;
    }
    return nextCredential;
  });
}

async function processClaim(dependencies: Dependencies, claim: ClaimedCredential, logger: FastifyBaseLogger) {
  const { database, clock } = dependencies;
  try {
    if (claim.state === 'enrolling') {
      await transitionCredential(database, claim, (credential) => expireEnrolment(credential, clock.getNow()));
    } else {
      await syncCredential(dependencies, claim, logger);
    }
    await releaseClaim(database, claim);
  } catch (error) {
    // The claim expires by itself, and the call is then repeated.
    logger.error({ error: describeError(error) }, 'door result could not be stored');
  }
}

/** One run of the credential sync worker. The credential rows are its queue. */
export async function syncDueCredentials(dependencies: Dependencies, logger: FastifyBaseLogger): Promise<void> {
  const claims = await claimDueCredentials(dependencies.database, dependencies.clock.getNow());
  await Promise.all(claims.map((claim) => processClaim(dependencies, claim, logger.child({ credentialId: claim.id }))));
}
