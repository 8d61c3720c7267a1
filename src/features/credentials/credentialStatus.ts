import { type CredentialState, type CredentialType, isExpired, type Timestamp } from '@lintel/domain';

import type { IconName } from '@/components/Icon';
import type { CachedRecord } from '@/services/sync/chunks';
import type { Tone } from '@/theme';

type CredentialStatus = CredentialState | 'queued' | 'expired';

export const CREDENTIAL_TONES: Record<CredentialStatus, Tone> = {
  queued: 'neutral',
  pending: 'warning',
  enrolling: 'progress',
  active: 'success',
  expired: 'neutral',
  failed: 'danger',
  revoking: 'danger',
  revoked: 'neutral',
};

export const CREDENTIAL_ICONS: Record<CredentialType, IconName> = {
  passcode: 'keypad',
  fingerprint: 'finger-print',
  face: 'scan',
};

export function getCredentialStatus(credential: CachedRecord<'credentials'>, now: Timestamp): CredentialStatus {
  if (credential.isQueued) return 'queued';
  return credential.state === 'active' && isExpired(credential, now) ? 'expired' : credential.state;
}

const TYPE_TONES: Record<CredentialType, Tone> = { passcode: 'info', fingerprint: 'progress', face: 'success' };

/** The tone of the credential's icon: that of its type, unless its status is an alarm or it is not in effect. */
export function getIconTone(credential: CachedRecord<'credentials'>, now: Timestamp): Tone {
  const statusTone = CREDENTIAL_TONES[getCredentialStatus(credential, now)];
  return statusTone === 'danger' || statusTone === 'neutral' ? statusTone : TYPE_TONES[credential.type];
}

/** True for a revoked credential and a finished visit. A tenant's expired one works again after a renewal. */
export function isHistorical(credential: CachedRecord<'credentials'>, now: Timestamp): boolean {
  const status = getCredentialStatus(credential, now);
  return status === 'revoked' || (status === 'expired' && credential.tenancyId === null);
}
