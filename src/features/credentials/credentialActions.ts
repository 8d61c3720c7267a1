import {
  type Credential,
  type CredentialError,
  hasPermission,
  isExpired,
  isRevocationStarted,
  isRevocationUnconfirmed,
  isValidityUnconfirmed,
  type Member,
  type Permission,
  type Timestamp,
} from '@lintel/domain';

import type { IconName } from '@/components/Icon';
import type { CachedRecord } from '@/services/sync/chunks';
import type { Tone } from '@/theme';

export const CREDENTIAL_ACTIONS = {
  retry: { icon: 'refresh', permission: 'retryCredential' },
  retryPasscode: { icon: 'refresh', permission: 'retryCredential' },
  retryEnrolment: { icon: 'refresh', permission: 'retryCredential' },
  retakePhoto: { icon: 'camera-outline', permission: 'retryCredential' },
  enrol: { icon: 'finger-print', permission: 'checkIn' },
  reset: { icon: 'keypad-outline', permission: 'manageCredentials' },
  revoke: { icon: 'ban', permission: 'manageCredentials' },
  recordRemoved: { icon: 'hand-left', permission: 'manageCredentials' },
} satisfies Record<string, { icon: IconName; permission: Permission }>;

export type CredentialAction = keyof typeof CREDENTIAL_ACTIONS;

export type CredentialProblem = CredentialError | 'unconfirmed' | 'needsReset' | 'validityUnconfirmed';

/** What needs a member's attention. A queued credential has none until the server has seen the edit. */
export function findProblem(credential: CachedRecord<'credentials'>, now: Timestamp): CredentialProblem | null {
  if (credential.isQueued) return null;
  if (credential.state === 'failed') return credential.lastError;
  if (isRevocationUnconfirmed(credential)) return 'unconfirmed';
  if (credential.needsReset && !isExpired(credential, now)) return 'needsReset';
  return isValidityUnconfirmed(credential) ? 'validityUnconfirmed' : null;
}

export function getProblemTone(problem: CredentialProblem): Tone {
  return problem === 'validityUnconfirmed' ? 'warning' : 'danger';
}

function getRetryAction({ type, lastError }: Credential): CredentialAction {
  if (type === 'passcode') return 'retryPasscode';
  if (type === 'fingerprint') return 'retryEnrolment';
  return lastError === 'no_face' ? 'retakePhoto' : 'retry';
}

function findMainAction(credential: CachedRecord<'credentials'>, now: Timestamp): CredentialAction | null {
  const problem = findProblem(credential, now);
  if (problem === 'unconfirmed' || problem === 'validityUnconfirmed') return 'retry';
  if (isRevocationStarted(credential) || isExpired(credential, now)) return null;
  if (credential.state === 'failed') return getRetryAction(credential);
  if (credential.type === 'passcode') return 'reset';
  return credential.type === 'fingerprint' && credential.state !== 'active' ? 'enrol' : null;
}

function findRemovalAction(credential: Credential): CredentialAction | null {
  if (isRevocationUnconfirmed(credential)) return 'recordRemoved';
  return isRevocationStarted(credential) ? null : 'revoke';
}

/** What `member` can do with the credential. Where it has a problem, `mainAction` is the one that fixes it. */
export function getCredentialActions(credential: CachedRecord<'credentials'>, member: Member, now: Timestamp) {
  const keepIfPermitted = (action: CredentialAction | null) =>
    action && hasPermission(member, CREDENTIAL_ACTIONS[action].permission) ? action : null;
  return {
    mainAction: keepIfPermitted(findMainAction(credential, now)),
    removalAction: keepIfPermitted(findRemovalAction(credential)),
  };
}
