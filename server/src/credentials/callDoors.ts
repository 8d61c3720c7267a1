import type { DoorResult } from '@lintel/domain';
import type { FastifyBaseLogger } from 'fastify';

import type { Dependencies } from '../dependencies';
import type { ClaimedCredential } from './claimDueCredentials';
import { getCredentialAddress, isSameAddress } from './doorAddress';
import type { DoorAddress, DoorRequest } from './DoorGateway';
import { deleteRefusedGrant, deleteRevokedGrants, deleteSupersededGrants, type InsertGrant } from './doorGrants';
import { sendCredential } from './sendCredential';
import { waitForVerdict } from './waitForVerdict';

interface SyncAttempt {
  dependencies: Dependencies;
  logger: FastifyBaseLogger;
  insertGrant: InsertGrant;
  credential: ClaimedCredential;
  doorsWithExcessAccess: DoorAddress[];
}

function buildRequest({ id, revision }: ClaimedCredential, address: DoorAddress): DoorRequest {
  return { address, credentialId: id, revision };
}

async function issueAtDoor({ dependencies, logger, insertGrant, credential }: SyncAttempt, address: DoorAddress) {
  const { database } = dependencies;
  const request = buildRequest(credential, address);
  const grantId = await insertGrant({ ...request, validFrom: credential.validFrom, validTo: credential.validTo });
  const result = await waitForVerdict(sendCredential(dependencies, credential, request), logger);
  if (result.status === 'refused') await deleteRefusedGrant(database, request, grantId);
  if (result.status === 'confirmed') await deleteSupersededGrants(database, request);
  return result;
}

function updateValidityAtDoor({ dependencies, logger, credential }: SyncAttempt, address: DoorAddress) {
  const { validFrom, validTo } = credential;
  const request = { ...buildRequest(credential, address), validFrom, validTo };
  return waitForVerdict(dependencies.doorGateway.updateValidity(request), logger);
}

async function revokeAtDoor(attempt: SyncAttempt, address: DoorAddress): Promise<DoorResult> {
  const { dependencies, logger, credential, doorsWithExcessAccess } = attempt;
  const request = buildRequest(credential, address);
  const result = await waitForVerdict(dependencies.doorGateway.revoke(request), logger);
  if (result.status === 'confirmed') await deleteRevokedGrants(dependencies.database, request);

  // A mistyped address that refused every issue has nothing to remove, and would never confirm.
  const isDoorMissing = result.status === 'refused' && result.reason === 'door_not_found';
  const mayHoldCredential = doorsWithExcessAccess.some((door) => isSameAddress(door, address));
  return isDoorMissing && !mayHoldCredential ? { status: 'confirmed' } : result;
}

/**
 * Makes the calls that the credential's state asks for, and confirms only if all of them do. A
 * former address, from before a retry, is revoked once it may grant more than the credential does.
 */
export async function callDoors(attempt: SyncAttempt): Promise<DoorResult> {
  const { credential, doorsWithExcessAccess } = attempt;
  const address = getCredentialAddress(credential.orgId, credential);
  const formerAddresses = doorsWithExcessAccess.filter((door) => !isSameAddress(door, address));
  const formerResults = await Promise.all(formerAddresses.map((door) => revokeAtDoor(attempt, door)));
  const formerFailure = formerResults.find(({ status }) => status !== 'confirmed');
  // The issue waits, because a reader event would otherwise end the retries at the former address.
  if (credential.state === 'pending') return formerFailure ?? issueAtDoor(attempt, address);

  const callDoor = credential.state === 'revoking' ? revokeAtDoor : updateValidityAtDoor;
  const result = await callDoor(attempt, address);
  return result.status === 'confirmed' ? (formerFailure ?? result) : result;
}
