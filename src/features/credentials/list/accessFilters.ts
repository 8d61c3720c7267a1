import { compareStrings, type CredentialType, isAwaitingDoor, isExpired, type Timestamp } from '@lintel/domain';

import type { CachedRecord } from '@/services/sync/chunks';

import { findProblem } from '../credentialActions';
import { getCredentialStatus } from '../credentialStatus';

type CachedCredential = CachedRecord<'credentials'>;

export const STATUS_FILTERS = ['all', 'problems', 'failed', 'active', 'expired', 'revoked'] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

/** Null matches every type. */
export type TypeFilter = CredentialType | 'visitor' | null;

export function matchesStatus(credential: CachedCredential, filter: StatusFilter, now: Timestamp): boolean {
  if (filter === 'all') return true;
  if (filter === 'problems') return findProblem(credential, now) !== null;
  // Like Home's count, this includes a failed credential that a queued renewal has touched.
  if (filter === 'failed') return credential.state === 'failed';
  return getCredentialStatus(credential, now) === filter;
}

export function matchesType({ type, tenancyId }: CachedCredential, filter: TypeFilter): boolean {
  return filter === null || filter === type || (filter === 'visitor' && tenancyId === null);
}

function getSortRank(credential: CachedCredential, now: Timestamp): number {
  if (findProblem(credential, now)) return 0;
  if (credential.isQueued || isAwaitingDoor(credential)) return 1;
  if (credential.state === 'revoked') return 4;
  return isExpired(credential, now) ? 3 : 2;
}

/** Problems, then unfinished, active, expired and revoked credentials, each newest first. */
export function createCredentialComparator(now: Timestamp) {
  return (first: CachedCredential, second: CachedCredential) =>
    getSortRank(first, now) - getSortRank(second, now) ||
    compareStrings(second.createdAt, first.createdAt) ||
    compareStrings(first.id, second.id);
}
