import type { Credential, CredentialError, Timestamp } from '../entities';
import { DomainError } from '../errors';

export function isRevocationStarted({ state }: Pick<Credential, 'state'>): boolean {
  return state === 'revoking' || state === 'revoked';
}

/** True when the door was asked to remove the credential and has not confirmed it. */
export function isRevocationUnconfirmed({ state, attempts }: Credential): boolean {
  return state === 'revoking' && attempts > 0;
}

/** True for an active credential whose new dates the door has not confirmed. */
export function isValidityUnconfirmed({ state, nextAttemptAt }: Credential): boolean {
  return state === 'active' && nextAttemptAt !== null;
}

/** True while a door call or a reader event can still change the credential. */
export function isAwaitingDoor({ nextAttemptAt }: Credential): boolean {
  return nextAttemptAt !== null;
}

/** Raises the revision and makes the credential due, so that the worker sends it to the door. */
export function scheduleDoorCall(credential: Credential, now: Timestamp): Credential {
  return { ...credential, revision: credential.revision + 1, attempts: 0, lastError: null, nextAttemptAt: now };
}

export function failCredential(credential: Credential, lastError: CredentialError): Credential {
  return { ...credential, state: 'failed', lastError, nextAttemptAt: null, enrolmentDeadline: null };
}

export function completeRevocation(credential: Credential, now: Timestamp): Credential {
  return { ...credential, state: 'revoked', revokedAt: now, lastError: null, nextAttemptAt: null };
}

/**
 * Returns the credentials whose revocation this call starts. Pending, enrolling and failed ones
 * are included, because a timeout does not prove that the door ignored the request.
 */
export function revokeCredentials(credentials: Credential[], now: Timestamp): Credential[] {
  return credentials
    .filter((credential) => !isRevocationStarted(credential))
    .map((credential) => ({
      ...scheduleDoorCall(credential, now),
      state: 'revoking',
      facePhotoRef: null,
      enrolmentDeadline: null,
      needsReset: false,
    }));
}

export function createStateConflictError(credential: Credential, expected: string): DomainError {
  return new DomainError(
    'credential_state_conflict',
    `credential ${credential.id} is a ${credential.state} ${credential.type}, expected ${expected}`,
    { state: credential.state },
  );
}
