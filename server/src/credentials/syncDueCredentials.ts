import { applyDoorResult, type DoorResult, expireEnrolment } from '@lintel/domain';
import type { FastifyBaseLogger } from 'fastify';

import type { Dependencies } from '../dependencies';
import { describeError } from '../http/sendError';
import { callDoor } from './callDoor';
import { claimDueCredentials, type ClaimedCredential, releaseClaim } from './claimDueCredentials';
import { transitionCredential } from './transitionCredential';

async function syncCredential(dependencies: Dependencies, claim: ClaimedCredential, logger: FastifyBaseLogger) {
  const { database, clock } = dependencies;
  if (claim.state === 'enrolling') {
    await transitionCredential(database, claim, (credential) => expireEnrolment(credential, clock.getNow()));
  } else {
    // The call runs outside any transaction, so a slow door holds no lock and no connection.
    const result = await callDoor(dependencies, claim).catch((error: unknown): DoorResult => {
      logger.warn({ credentialId: claim.id, error: describeError(error).message }, 'door call gave no verdict');
      return { status: 'timeout' };
    });
    await transitionCredential(database, claim, (credential) =>
      applyDoorResult(credential, claim.revision, result, clock.getNow()),
    );
  }
  await releaseClaim(database, claim);
}

/** One run of the credential sync worker. The credential rows are its queue. */
export async function syncDueCredentials(dependencies: Dependencies, logger: FastifyBaseLogger): Promise<void> {
  const claims = await claimDueCredentials(dependencies.database, dependencies.clock.getNow());
  await Promise.all(
    claims.map((claim) =>
      syncCredential(dependencies, claim, logger).catch((error: unknown) => {
        // The claim expires by itself, and the call is then repeated.
        logger.error({ credentialId: claim.id, error: describeError(error) }, 'door result could not be stored');
      }),
    ),
  );
}
