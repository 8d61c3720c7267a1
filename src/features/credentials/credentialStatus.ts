import { type CredentialState, type CredentialType, isExpired, type Timestamp } from '@lintel/domain';

import type { IconName } from '@/components/Icon';
import type { CachedRecord } from '@/services/sync/chunks';
import type { Tone } from '@/theme';

export type CredentialStatus = CredentialState | 'queued' | 'expired';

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
