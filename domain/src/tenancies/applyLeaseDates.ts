import { isRevocationStarted, revokeCredentials, scheduleDoorCall } from '../credentials/credentialState';
import { getLeaseValidity, isExpired, type Validity } from '../credentials/validity';
import type { Credential, Tenancy, Timestamp } from '../entities';
import type { OperationContext } from '../operations/defineOperation';

/** True when `oldValidity` includes an instant from `now` on that `newValidity` excludes. */
function isValidityReduced(oldValidity: Validity, newValidity: Validity, now: Timestamp): boolean {
  const startsLater = newValidity.validFrom > oldValidity.validFrom && newValidity.validFrom > now;
  return !isExpired(oldValidity, now) && (startsLater || newValidity.validTo < oldValidity.validTo);
}

/** Returns the changed credential, or an empty list when it already has `validity`. */
function changeValidity(credential: Credential, validity: Validity, now: Timestamp): Credential[] {
  if (validity.validFrom === credential.validFrom && validity.validTo === credential.validTo) return [];
  // The lease now starts after `endDateOverride`, which leaves the credential no valid day.
  if (validity.validTo <= validity.validFrom) return revokeCredentials([credential], now);

  const changedCredential = { ...credential, ...validity };
  switch (credential.state) {
    case 'failed':
      // A retry sends the new dates. Until then the door may hold the old ones, after a lost reply.
      return isValidityReduced(credential, validity, now) ? revokeCredentials([credential], now) : [changedCredential];
    case 'enrolling':
      // The open enrolment has the old dates, so it is requested again.
      return [{ ...scheduleDoorCall(changedCredential, now), state: 'pending', enrolmentDeadline: null }];
    default:
      return [scheduleDoorCall(changedCredential, now)];
  }
}

/** Returns the credentials that the new dates of `tenancy` change. Visitor passcodes keep their own period. */
export function applyLeaseDates(
  tenancy: Tenancy,
  roomCredentials: Credential[],
  { now, timeZone }: Pick<OperationContext, 'now' | 'timeZone'>,
): Credential[] {
  return roomCredentials
    .filter((credential) => credential.tenancyId === tenancy.id && !isRevocationStarted(credential))
    .flatMap((credential) =>
      changeValidity(credential, getLeaseValidity(tenancy, credential.endDateOverride, timeZone), now),
    );
}
