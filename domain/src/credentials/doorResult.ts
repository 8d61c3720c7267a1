import { addSeconds } from '../calendar';
import type { Credential, DoorRefusalReason, Timestamp } from '../entities';
import { completeRevocation, failCredential, isAwaitingDoor } from './credentialState';

export const MAX_ISSUE_ATTEMPTS = 5;
export const ENROLMENT_WINDOW_SECONDS = 30 * 60;

const FIRST_RETRY_DELAY_SECONDS = 20;
const MAX_RETRY_DELAY_SECONDS = 5 * 60;

/** `timeout` covers every call without a verdict: the door may or may not have applied it. */
export type DoorResult =
  | { status: 'confirmed'; deviceRef?: string }
  | { status: 'refused'; reason: DoorRefusalReason }
  | { status: 'timeout' };

/** 20, 40, 80 and 160 s, which spreads five tries over five minutes, and then 300 s. */
function getRetryDelaySeconds(attempts: number): number {
  return Math.min(FIRST_RETRY_DELAY_SECONDS * 2 ** (attempts - 1), MAX_RETRY_DELAY_SECONDS);
}

function activateCredential(credential: Credential): Credential {
  return { ...credential, state: 'active', facePhotoRef: null, enrolmentDeadline: null, nextAttemptAt: null };
}

function isEnrolmentRequested({ state, type }: Credential): boolean {
  return state === 'pending' && type === 'fingerprint';
}

function applyConfirmation(credential: Credential, now: Timestamp): Credential {
  if (credential.state === 'revoking') return completeRevocation(credential, now);
  if (isEnrolmentRequested(credential)) {
    const enrolmentDeadline = addSeconds(now, ENROLMENT_WINDOW_SECONDS);
    return { ...credential, state: 'enrolling', enrolmentDeadline, nextAttemptAt: enrolmentDeadline };
  }
  return activateCredential(credential);
}

/**
 * Returns the credential after the door's reply to the call for `revision`, or null when that
 * reply is stale.
 */
export function applyDoorResult(
  credential: Credential,
  revision: number,
  result: DoorResult,
  now: Timestamp,
): Credential | null {
  const isAwaitingReply = isAwaitingDoor(credential) && credential.state !== 'enrolling';
  if (credential.revision !== revision || !isAwaitingReply) return null;

  if (result.status === 'confirmed') {
    const deviceRef = result.deviceRef ?? credential.deviceRef;
    return applyConfirmation({ ...credential, deviceRef, lastError: null }, now);
  }

  const attempts = credential.attempts + 1;
  const lastError = result.status === 'refused' ? result.reason : 'timeout';
  // Only an issue can fail. A revocation and a change of dates are retried without limit.
  if (credential.state === 'pending' && (result.status === 'refused' || attempts >= MAX_ISSUE_ATTEMPTS)) {
    return failCredential({ ...credential, attempts }, lastError);
  }
  return { ...credential, attempts, lastError, nextAttemptAt: addSeconds(now, getRetryDelaySeconds(attempts)) };
}

function isEnrolmentOpen({ state, enrolmentDeadline }: Credential, now: Timestamp): boolean {
  return state === 'enrolling' && enrolmentDeadline !== null && now < enrolmentDeadline;
}

/**
 * Returns the active credential after a reader event for its present revision, or null when the
 * event comes too late. The credential is still pending if the reply that opened the enrolment was lost.
 */
export function applyEnrolmentEvent(credential: Credential, now: Timestamp): Credential | null {
  const isAwaitingEvent = isEnrolmentRequested(credential) || isEnrolmentOpen(credential, now);
  return isAwaitingEvent ? activateCredential({ ...credential, lastError: null }) : null;
}

/** Returns the failed credential, or null unless it is enrolling past its deadline. */
export function expireEnrolment(credential: Credential, now: Timestamp): Credential | null {
  const isPastDeadline = credential.state === 'enrolling' && !isEnrolmentOpen(credential, now);
  return isPastDeadline ? failCredential(credential, 'enrolment_timeout') : null;
}
