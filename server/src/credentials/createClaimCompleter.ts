import { Mutex } from 'async-mutex';

import type { Database } from '../database/connectDatabase';
import { changeOrganisation } from '../records/changeOrganisation';
import { type ClaimedCredential, releaseClaims } from './claimDueCredentials';
import { applyTransitions, type Transition } from './transitionCredential';

interface Completion {
  claim: ClaimedCredential;
  transition: Transition;
}

function storeCompletions(database: Database, orgId: string, completions: Completion[]): Promise<void> {
  return changeOrganisation(database, orgId, async (change) => {
    await applyTransitions(change, new Map(completions.map(({ claim, transition }) => [claim.id, transition])));
    await releaseClaims(
      change.transaction,
      orgId,
      completions.map(({ claim }) => claim),
    );
  });
}

/**
 * Returns a function that applies a transition to a claimed credential and releases the claim.
 * Completions that wait for the same organisation's lock share one transaction, so that they occupy
 * one connection. If it fails, one of their calls rejects and all of their claims expire.
 */
export function createClaimCompleter(database: Database): (completion: Completion) => Promise<void> {
  const queuesByOrgId = new Map<string, { mutex: Mutex; completions: Completion[] }>();
  return (completion) => {
    const { orgId } = completion.claim;
    const queue = queuesByOrgId.get(orgId) ?? { mutex: new Mutex(), completions: [] };
    queuesByOrgId.set(orgId, queue);
    queue.completions.push(completion);
    return queue.mutex.runExclusive(async () => {
      if (queue.completions.length > 0) await storeCompletions(database, orgId, queue.completions.splice(0));
    });
  };
}
