import { randomUUID } from 'node:crypto';

import { addMonths, addSeconds, CONSENT_VERSION, DomainError, isRevocationStarted } from '@lintel/domain';

import { upsertUser } from '../../../server/src/auth/accounts';
import { createOrganisation } from '../../../server/src/organisations/createOrganisation';
import { applyOutboxItem } from '../../../server/src/outbox/applyOutboxItem';
import { storePhoto } from '../../../server/src/photos/storePhoto';
import {
  buildBuildingPayload,
  buildCheckInPayload,
  buildCommunityPayload,
  buildMoveOutPayload,
  buildRoomsPayload,
} from '../../support/payloads';
import { createJpeg } from '../support/createJpeg';

const facePhoto = await createJpeg();

export function pickItem(items, index) {
  return items[index % items.length];
}

/** The manager of a new organisation with one room. An edit that has no target does nothing. */
export async function createSimulatedManager(dependencies) {
  const { database, clock } = dependencies;
  const user = await upsertUser(dependencies, `${randomUUID()}@example.com`, 'en');
  const member = await createOrganisation(dependencies, user, { name: 'Anju', timeZone: 'Asia/Shanghai' });
  /** In order of creation. */
  const credentialIds = [];
  /** The passcode that was last shown for each credential id. */
  const passcodes = new Map();
  let passcodeCount = 0;
  let tenancy = null;

  async function applyEdit(op, payload) {
    await applyOutboxItem(dependencies, member, { id: randomUUID(), op, payload, createdAt: clock.getNow() });
    return payload;
  }

  const { communityId } = await applyEdit('createCommunity', buildCommunityPayload());
  const { buildingId } = await applyEdit('createBuilding', buildBuildingPayload(communityId, { gatewayId: 'A' }));
  const [{ roomId }] = (await applyEdit('createRooms', buildRoomsPayload(buildingId))).rooms;

  async function listCredentials() {
    const credentials = await database.selectFrom('credentials').selectAll().where('roomId', '=', roomId).execute();
    return credentials.sort((first, second) => credentialIds.indexOf(first.id) - credentialIds.indexOf(second.id));
  }

  async function pickCredential(isCandidate, index) {
    return pickItem((await listCredentials()).filter(isCandidate), index);
  }

  function createPasscode(credentialId) {
    passcodeCount += 1;
    passcodes.set(credentialId, String(730_000 + passcodeCount));
    return passcodes.get(credentialId);
  }

  async function createRequest(type) {
    const request = { credentialId: randomUUID(), holderName: 'Li Na', type, consentVersion: CONSENT_VERSION };
    credentialIds.push(request.credentialId);
    if (type === 'passcode') return { ...request, passcode: createPasscode(request.credentialId) };
    if (type === 'fingerprint') return request;
    const facePhotoRef = randomUUID();
    await storePhoto(dependencies, member, facePhotoRef, facePhoto);
    return { ...request, facePhotoRef };
  }

  const edits = {
    /** Checks a tenant in if the room is vacant. */
    async issueCredential({ type }) {
      const request = await createRequest(type);
      if (tenancy) await applyEdit('issueCredential', { ...request, tenancyId: tenancy.tenancyId });
      else tenancy = await applyEdit('checkInTenant', buildCheckInPayload(roomId, { credentials: [request] }));
    },
    async issueVisitorPasscode() {
      const validity = { validFrom: clock.getNow(), validTo: addSeconds(clock.getNow(), 72 * 3600) };
      const target = { roomId, expectedTenancyId: tenancy?.tenancyId ?? null };
      await applyEdit('issueVisitorPasscode', { ...(await createRequest('passcode')), ...validity, ...target });
    },
    async resetPasscode({ index }) {
      const credential = await pickCredential((row) => row.type === 'passcode' && !isRevocationStarted(row), index);
      if (!credential) return;
      const { credentialId: newCredentialId, passcode } = await createRequest('passcode');
      await applyEdit('resetPasscode', { credentialId: credential.id, newCredentialId, passcode });
    },
    async revokeCredential({ index }) {
      const credential = await pickCredential((row) => !isRevocationStarted(row), index);
      if (credential) await applyEdit('revokeCredential', { credentialId: credential.id });
    },
    /** Sets the building's gateway first, which a retry after door_not_found reads. */
    async retryCredential({ index, gatewayId }) {
      const credential = await pickCredential(({ state }) => state === 'failed' || state === 'revoking', index);
      if (!credential) return;
      const needsPasscode = credential.state === 'failed' && credential.type === 'passcode';
      const passcode = needsPasscode ? createPasscode(credential.id) : undefined;
      await applyEdit('updateBuilding', { buildingId, gatewayId });
      await applyEdit('retryCredential', { credentialId: credential.id, passcode });
    },
    async renewLease() {
      if (!tenancy) return;
      const endDate = addMonths(tenancy.endDate, 6);
      tenancy = await applyEdit('renewLease', { tenancyId: tenancy.tenancyId, endDate, rent: 300_000 });
    },
    async updateTenancy({ startDate, endOffsetMonths }) {
      if (!tenancy) return;
      const endDate = addMonths(tenancy.endDate, endOffsetMonths);
      try {
        tenancy = await applyEdit('updateTenancy', { tenancyId: tenancy.tenancyId, startDate, endDate });
      } catch (error) {
        const isTermEmpty =
          error instanceof DomainError && ['end_not_after_start', 'renewal_not_later'].includes(error.errorCode);
        if (!isTermEmpty) throw error;
      }
    },
    async moveOutTenant() {
      if (tenancy) await applyEdit('moveOutTenant', buildMoveOutPayload(tenancy.tenancyId));
      tenancy = null;
    },
  };

  return { edits, credentialIds, passcodes, listCredentials, pickCredential, orgId: member.orgId };
}
