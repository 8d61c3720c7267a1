// One organisation with a record of every kind, and the callers whose access to it is under test.
import { randomUUID } from 'node:crypto';

import { beforeAll } from 'vitest';

import { FACE_JPEG } from './credentialFactories';
import {
  buildCheckInPayload,
  buildCommunityPayload,
  buildMoveOutPayload,
  buildPasscodeRequest,
  buildTenantPayload,
} from './payloads';
import { buildTicketPayload } from './repairPayloads';
import { setUpTestServer } from './setUpTestServer';
import { createEmailAddress, createManager, createStaff, createTestClient, signIn } from './testClient';

/** Part of the name of each protected record, so that a leak is found in a response of any shape. */
export const CONFIDENTIAL_MARKER = 'Confidential';

const NON_MEMBER_STATUSES = { noToken: 401, noOrganisation: 403, deactivatedManager: 403 };

/** Each policy is the status that each caller must get. 200 stands for any success. */
export const POLICIES = {
  staffRecord: {
    ...NON_MEMBER_STATUSES,
    otherOrganisation: 404,
    staffOutOfScope: 404,
    staffInScope: 200,
    manager: 200,
  },
  managerRecord: {
    ...NON_MEMBER_STATUSES,
    otherOrganisation: 404,
    staffOutOfScope: 404,
    staffInScope: 403,
    manager: 200,
  },
  /** For a member or an invitation, which belongs to no community. */
  organisationRecord: {
    ...NON_MEMBER_STATUSES,
    otherOrganisation: 404,
    staffOutOfScope: 403,
    staffInScope: 403,
    manager: 200,
  },
  /** The remaining policies name no record, so they act on the caller's own organisation. */
  anyMember: { ...NON_MEMBER_STATUSES, otherOrganisation: 200, staffOutOfScope: 200, staffInScope: 200, manager: 200 },
  anyManager: { ...NON_MEMBER_STATUSES, otherOrganisation: 200, staffOutOfScope: 403, staffInScope: 403, manager: 200 },
};

/** One case for each caller of each row, split by whether the caller may succeed. */
export function expandRows(rows) {
  const cases = Object.entries(rows).flatMap(([name, [policy, buildRequest]]) =>
    Object.entries(policy).map(([caller, expectedStatus]) => ({ name, caller, expectedStatus, buildRequest })),
  );
  const allowedCases = cases.filter(({ expectedStatus }) => expectedStatus === 200);
  const isInScope = ({ caller }) => caller === 'manager' || caller === 'staffInScope';
  return {
    refusedCases: cases.filter(({ expectedStatus }) => expectedStatus !== 200),
    allowedInScopeCases: allowedCases.filter(isInScope),
    allowedOutOfScopeCases: allowedCases.filter((testCase) => !isInScope(testCase)),
  };
}

export async function uploadPhoto(client) {
  const photoId = randomUUID();
  await client.http.put(`/photos/${photoId}`, FACE_JPEG, { headers: { 'content-type': 'image/jpeg' } });
  return photoId;
}

export function buildInvitationRequest(overrides = {}) {
  return { email: createEmailAddress(), displayName: 'Zhou Qiang', role: 'staff', communityIds: [], ...overrides };
}

/** Creates a record of every kind, in communities that are added to the scope of `staff`. */
export async function createRecords(manager, staff?, name = 'Ordinary') {
  const { communityId, buildingId, roomIds } = await manager.createRooms(['101', '102', '103'], { name });
  const [vacantRoomId, occupiedRoomId, vacatedRoomId] = roomIds;
  const checkInTenant = (roomId, passcode) => {
    const overrides = { tenant: buildTenantPayload({ name }), credentials: [buildPasscodeRequest({ passcode })] };
    return manager.applyEdit('checkInTenant', buildCheckInPayload(roomId, overrides));
  };
  const tenancy = await checkInTenant(occupiedRoomId, '730519');
  const endedTenancy = await checkInTenant(vacatedRoomId, '619408');
  await manager.applyEdit('moveOutTenant', buildMoveOutPayload(endedTenancy.tenancyId));
  const attachedPhotoId = await uploadPhoto(manager);
  const { ticketId } = await manager.applyEdit(
    'createRepairTicket',
    buildTicketPayload(occupiedRoomId, { description: name, photoRefs: [attachedPhotoId] }),
  );
  const { noteId } = await manager.applyEdit('addRepairNote', { noteId: randomUUID(), ticketId, text: name });
  const unoccupied = await manager.createRooms(['101'], { name });
  const invitation = await manager.http.post('/invitations', buildInvitationRequest({ displayName: name }));

  if (staff) {
    const { id, communityIds } = await manager.pullRecord('members', staff.session.memberId);
    await manager.http.patch(`/members/${id}`, {
      communityIds: [...communityIds, communityId, unoccupied.communityId],
    });
  }
  return {
    communityId,
    buildingId,
    unoccupiedCommunityId: unoccupied.communityId,
    unoccupiedBuildingId: unoccupied.buildingId,
    vacantRoomId,
    occupiedRoomId,
    tenancyId: tenancy.tenancyId,
    endedTenancyId: endedTenancy.tenancyId,
    tenantId: tenancy.tenant.tenantId,
    credentialId: tenancy.credentials[0].credentialId,
    revokingCredentialId: endedTenancy.credentials[0].credentialId,
    ticketId,
    noteId,
    attachedPhotoId,
    unattachedPhotoId: await uploadPhoto(manager),
    invitationId: invitation.data.id,
    managerId: manager.session.memberId,
  };
}

export function setUpAuthorisation() {
  const server = setUpTestServer();
  const callers = {};
  /** Shared by the tests that must leave them unchanged. */
  const protectedRecords = {};

  beforeAll(async () => {
    const manager = await createManager(server.url);
    const { communityId } = await manager.applyEdit('createCommunity', buildCommunityPayload());
    Object.assign(callers, {
      manager,
      staffInScope: await createStaff(server.url, manager, []),
      staffOutOfScope: await createStaff(server.url, manager, [communityId]),
      deactivatedManager: await createStaff(server.url, manager, [], { role: 'manager' }),
      otherOrganisation: await createManager(server.url),
      noOrganisation: await signIn(server.url),
      noToken: createTestClient(server.url),
    });
    await manager.http.patch(`/members/${callers.deactivatedManager.session.memberId}`, { active: false });
    Object.assign(protectedRecords, await createRecords(manager, callers.staffInScope, CONFIDENTIAL_MARKER));
  });

  /** Everything that the organisation's manager can read. */
  async function readOrganisationState() {
    const paths = ['/sync', '/invitations', '/activity', `/photos/${protectedRecords.attachedPhotoId}`];
    const [sync, ...responses] = await Promise.all(paths.map((path) => callers.manager.http.get(path)));
    return [sync.data.records, sync.data.profile, ...responses.map(({ data }) => data)];
  }

  return { server, callers, protectedRecords, readOrganisationState };
}
