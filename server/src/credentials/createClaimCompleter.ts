import { Mutex } from 'async-mutex';

import type { Database } from '../database/connectDatabase';
import { changeOrganisation, type OrganisationChange } from '../records/changeOrganisation';
import { type ClaimedCredential, releaseClaims } from './claimDueCredentials';
import { applyTransitions, type Transition } from './transitionCredential';

interface Completion {
  claim: ClaimedCredential;
  transition: Transition;
}

async function storeCompletions(change: OrganisationChange, completions: Completion[]): Promise<void> {
  await applyTransitions(change, new Map(completions.map(({ claim, transition }) => [claim.id, transition])));
  const claims = completions.map(({ claim }) => claim);
  await releaseClaims(change.transaction, change.orgId, claims);
}

/**
 * Returns a function that applies a transition to a claimed credential and releases the claim.
 * Completions that wait for the same organisation's lock share one transaction, so that they occupy
 * one connection. If it fails under the lock, one of their calls rejects and all of their claims expire.
 */
export function createClaimCompleter(database: Database): (completion: Completion) => Promise<void> {
  const queuesByOrgId = new Map<string, { mutex: Mutex; completions: Completion[] }>();
  return (completion) => {
    const { orgId } = completion.claim;
    const queue = queuesByOrgId.get(orgId) ?? { mutex: new Mutex(), completions: [] };
    queuesByOrgId.set(orgId, queue);
    queue.completions.push(completion);
    return queue.mutex.runExclusive(async () => {
      if (queue.completions.length === 0) return;
      // The queue is emptied only once the lock is held, so that replies that arrive until then are included.
      await changeOrganisation(database, orgId, (change) => storeCompletions(change, queue.completions.splice(0)));
    });
  };
}
