import { z } from 'zod';

import type { CalendarDate, Credential, Tenancy } from '../entities';
import { idSchema, nameSchema } from '../input/fieldSchemas';
import { reportCode } from '../input/validation';
import type { OperationContext, RecordChanges } from '../operations/defineOperation';
import type { RoomLocation } from '../properties/roomLocation';
import { passcodeSchema } from './passcode';
import { getLeaseValidity } from './validity';

/** The version of the biometric consent notice. Raise it whenever the notice's text changes. */
export const CONSENT_VERSION = '1';

const holderSchema = z.object({ credentialId: idSchema, holderName: nameSchema });
const consentVersionSchema = z.union([nameSchema, z.int().transform(String)], reportCode('consent_required'));

export const credentialRequestSchema = z.discriminatedUnion('type', [
  holderSchema.extend({ type: z.literal('passcode'), passcode: passcodeSchema }),
  holderSchema.extend({ type: z.literal('fingerprint'), consentVersion: consentVersionSchema }),
  holderSchema.extend({ type: z.literal('face'), consentVersion: consentVersionSchema, facePhotoRef: idSchema }),
]);

export type CredentialRequest = z.output<typeof credentialRequestSchema>;

type CredentialTerms = Pick<Credential, 'tenancyId' | 'validFrom' | 'validTo' | 'endDateOverride'>;

interface NewCredentials extends Required<Pick<RecordChanges, 'passcodes' | 'attachedPhotos'>> {
  credentials: Credential[];
}

export function getDoorAddress({ building, community }: RoomLocation) {
  return {
    doorSiteId: community.doorSystemSiteId ?? community.id,
    doorGatewayId: building.gatewayId ?? building.id,
  };
}

function createCredential(
  request: CredentialRequest,
  terms: CredentialTerms,
  location: RoomLocation,
  context: OperationContext,
): Credential {
  return {
    id: request.credentialId,
    communityId: location.community.id,
    roomId: location.room.id,
    tenancyId: terms.tenancyId,
    holderName: request.holderName,
    type: request.type,
    facePhotoRef: request.type === 'face' ? request.facePhotoRef : null,
    validFrom: terms.validFrom,
    validTo: terms.validTo,
    endDateOverride: terms.endDateOverride,
    consent:
      request.type === 'passcode'
        ? null
        : { version: request.consentVersion, recordedAt: context.editedAt, memberId: context.member.id },
    state: 'pending',
    deviceRef: null,
    lastError: null,
    attempts: 0,
    revision: 1,
    nextAttemptAt: context.now,
    ...getDoorAddress(location),
    enrolmentDeadline: null,
    needsReset: false,
    revokedAt: null,
    removedByMemberId: null,
    createdAt: context.editedAt,
  };
}

/** Returns pending credentials, with the passcodes and photos that the server keeps for the door. */
export function createCredentials(
  requests: CredentialRequest[],
  terms: CredentialTerms,
  location: RoomLocation,
  context: OperationContext,
): NewCredentials {
  const communityId = location.community.id;
  return {
    credentials: requests.map((request) => createCredential(request, terms, location, context)),
    passcodes: requests
      .filter((request) => request.type === 'passcode')
      .map(({ credentialId, passcode }) => ({ credentialId, passcode })),
    attachedPhotos: requests
      .filter((request) => request.type === 'face')
      .map(({ facePhotoRef }) => ({ photoId: facePhotoRef, kind: 'face', communityId })),
  };
}

export function createTenancyCredentials(
  requests: CredentialRequest[],
  tenancy: Tenancy,
  location: RoomLocation,
  context: OperationContext,
  endDateOverride: CalendarDate | null = null,
): NewCredentials {
  const validity = getLeaseValidity(tenancy, endDateOverride, context.timeZone);
  return createCredentials(requests, { tenancyId: tenancy.id, endDateOverride, ...validity }, location, context);
}
