// Arranges credentials on a server that runs its worker in real time.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { CONSENT_VERSION, getVisitorValidity } from '@lintel/domain';

import { getDateFromToday } from './tenancyFactories';

/** 480 × 480 px, the smallest face photo that the server accepts. */
export const FACE_JPEG = readFileSync(path.join(__dirname, 'blankPhoto.jpg'));

export function buildFingerprintRequest(overrides = {}) {
  return {
    credentialId: randomUUID(),
    holderName: 'Wang Hao',
    type: 'fingerprint',
    consentVersion: CONSENT_VERSION,
    ...overrides,
  };
}

export function buildFaceRequest(overrides = {}) {
  return buildFingerprintRequest({ holderName: 'Sun Yue', type: 'face', facePhotoRef: randomUUID(), ...overrides });
}

export function buildVisitorPayload(roomId, overrides = {}) {
  return {
    credentialId: randomUUID(),
    roomId,
    expectedTenancyId: null,
    holderName: 'Cleaner',
    passcode: '390175',
    ...getVisitorValidity(new Date().toISOString(), 2),
    ...overrides,
  };
}

/** Li Na in a new room 101, with a passcode, on a lease that includes today. */
export function createCurrentTenancy(manager, overrides = {}) {
  return manager.createTenancy({ startDate: getDateFromToday(-30), endDate: getDateFromToday(334), ...overrides });
}

export function issueFingerprint(manager, tenancyId, overrides = {}) {
  return manager.applyEdit('issueCredential', { tenancyId, ...buildFingerprintRequest(overrides) });
}

export async function issueFace(manager, tenancyId, overrides = {}) {
  const request = buildFaceRequest(overrides);
  await manager.http.put(`/photos/${request.facePhotoRef}`, FACE_JPEG, { headers: { 'content-type': 'image/jpeg' } });
  return manager.applyEdit('issueCredential', { tenancyId, ...request });
}

export async function pullCredentialState(client, credentialId) {
  return (await client.pullRecord('credentials', credentialId))?.state;
}
