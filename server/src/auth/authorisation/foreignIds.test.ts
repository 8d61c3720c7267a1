import { describe, expect, it } from 'vitest';

import { buildFaceRequest } from '../../../../test/support/credentialFactories';
import { buildOperationPayload, OPERATION_ROWS } from '../../../../test/support/operationRows';
import { buildPasscodeRequest, buildTenantPayload } from '../../../../test/support/payloads';
import {
  buildInvitationRequest,
  CONFIDENTIAL_MARKER,
  createRecords,
  POLICIES,
  setUpAuthorisation,
  uploadPhoto,
} from '../../../../test/support/setUpAuthorisation';

const { server, callers, protectedRecords, readOrganisationState } = setUpAuthorisation();

/** The operation, the field, and the overrides that put a protected record's id into that field. */
const NEW_ID_ROWS = [
  ['createCommunity', 'communityId', ({ communityId }) => ({ communityId })],
  ['createBuilding', 'buildingId', ({ buildingId }) => ({ buildingId })],
  [
    'createRooms',
    'rooms.roomId',
    ({ occupiedRoomId }) => ({ rooms: [{ roomId: occupiedRoomId, number: '104', floor: 1 }] }),
  ],
  ['checkInTenant', 'tenancyId', ({ tenancyId }) => ({ tenancyId })],
  ['checkInTenant', 'tenant.tenantId', ({ tenantId }) => ({ tenant: buildTenantPayload({ tenantId }) })],
  [
    'checkInTenant',
    'credentials.credentialId',
    ({ credentialId }) => ({ credentials: [buildPasscodeRequest({ credentialId })] }),
  ],
  ['issueCredential', 'credentialId', ({ credentialId }) => ({ credentialId })],
  ['issueVisitorPasscode', 'credentialId', ({ credentialId }) => ({ credentialId })],
  ['resetPasscode', 'newCredentialId', ({ credentialId }) => ({ newCredentialId: credentialId })],
  ['createRepairTicket', 'ticketId', ({ ticketId }) => ({ ticketId })],
  ['addRepairNote', 'noteId', ({ noteId }) => ({ noteId })],
];

/** The operation, the expected error code, and the overrides that refer to a protected record. */
const REFERENCE_ROWS = [
  [
    'checkInTenant',
    'photo_not_found',
    ({ unattachedPhotoId }) => ({ credentials: [buildFaceRequest({ facePhotoRef: unattachedPhotoId })] }),
  ],
  [
    'issueCredential',
    'photo_not_found',
    ({ unattachedPhotoId }) => buildFaceRequest({ facePhotoRef: unattachedPhotoId }),
  ],
  ['issueVisitorPasscode', 'tenancy_changed', ({ tenancyId }) => ({ expectedTenancyId: tenancyId })],
  ['createRepairTicket', 'photo_not_found', ({ unattachedPhotoId }) => ({ photoRefs: [unattachedPhotoId] })],
  ['addRepairPhotos', 'photo_not_found', ({ attachedPhotoId }) => ({ photoRefs: [attachedPhotoId] })],
  ['assignRepairTicket', 'invalid_assignee', () => ({ assigneeId: callers.staffInScope.session.memberId })],
];

function isStaffOperation([op]) {
  return OPERATION_ROWS[op][0] === POLICIES.staffRecord;
}

function createOwnRecords(caller) {
  return caller === 'staffOutOfScope'
    ? createRecords(callers.manager, callers[caller])
    : createRecords(callers[caller]);
}

/** Sends `op` for the caller's own records, with `overrides` on top. */
async function sendMixedEdit(caller, op, overrides) {
  const payload = buildOperationPayload(op, await createOwnRecords(caller), overrides);
  const stateBefore = await readOrganisationState();
  const { status, data } = await callers[caller].sendEdit(op, payload);
  return { status, errorCode: data.errorCode, stateBefore, stateAfter: await readOrganisationState() };
}

describe.each([
  ['manager', NEW_ID_ROWS],
  ['staffOutOfScope', NEW_ID_ROWS.filter(isStaffOperation)],
])('an existing id that %s chooses for a new record', (caller, rows) => {
  it.each(rows)('is refused in %s as %s', async (op, _field, buildOverrides) => {
    const { errorCode, stateBefore, stateAfter } = await sendMixedEdit(caller, op, buildOverrides(protectedRecords));

    expect(errorCode).toBe('id_already_exists');
    expect(stateAfter).toEqual(stateBefore);
  });
});

describe('an id that exists in another organisation', () => {
  it.each(NEW_ID_ROWS)('creates a separate record in %s as %s', async (op, _field, buildOverrides) => {
    const overrides = buildOverrides(await createRecords(callers.manager));

    const { status, stateBefore, stateAfter } = await sendMixedEdit('otherOrganisation', op, overrides);

    expect(status).toBe(200);
    expect(stateAfter).toEqual(stateBefore);
  });

  it('is refused in the scope of an invitation', async () => {
    const request = buildInvitationRequest({ communityIds: [protectedRecords.communityId] });

    expect((await callers.otherOrganisation.http.post('/invitations', request)).status).toBe(404);
  });

  it('is refused in the scope of a member', async () => {
    const { http, session } = callers.otherOrganisation;

    const { status } = await http.patch(`/members/${session.memberId}`, {
      communityIds: [protectedRecords.communityId],
    });

    expect(status).toBe(404);
  });

  it('matches nothing as a filter of the activity log', async () => {
    const params = { communityId: protectedRecords.communityId, memberId: protectedRecords.managerId };

    expect((await callers.otherOrganisation.http.get('/activity', { params })).data.events).toEqual([]);
  });
});

describe.each([
  ['otherOrganisation', REFERENCE_ROWS],
  ['staffOutOfScope', REFERENCE_ROWS.filter(isStaffOperation)],
])('a foreign reference from %s', (caller, rows) => {
  it.each(rows)('is refused in %s with %s', async (op, expectedErrorCode, buildOverrides) => {
    const { errorCode, stateBefore, stateAfter } = await sendMixedEdit(caller, op, buildOverrides(protectedRecords));

    expect(errorCode).toBe(expectedErrorCode);
    expect(stateAfter).toEqual(stateBefore);
  });

  it('is refused as the new photo of a failed credential', async () => {
    const client = callers[caller];
    const request = buildFaceRequest({ facePhotoRef: await uploadPhoto(client) });
    await client.applyEdit(
      'checkInTenant',
      buildOperationPayload('checkInTenant', await createOwnRecords(caller), { credentials: [request] }),
    );
    const { credentialId } = request;
    await server.database
      .updateTable('credentials')
      .set({ state: 'failed', lastError: 'no_face', nextAttemptAt: null })
      .where('id', '=', credentialId)
      .execute();

    const { data } = await client.sendEdit('retryCredential', {
      credentialId,
      facePhotoRef: protectedRecords.unattachedPhotoId,
    });

    expect(data.errorCode).toBe('photo_not_found');
  });

  it('is ignored in a field that the operation does not have', async () => {
    const records = await createOwnRecords(caller);
    const { communityId, tenancyId } = protectedRecords;
    const overrides = { orgId: callers.manager.session.memberships[0].orgId, communityId, tenancyId };

    const { ticketId } = await callers[caller].applyEdit(
      'createRepairTicket',
      buildOperationPayload('createRepairTicket', records, overrides),
    );

    expect(await callers[caller].pullRecord('repairTickets', ticketId)).toMatchObject({
      communityId: records.communityId,
      tenancyId: null,
    });
  });

  it('leaves the notification of another member unread', async () => {
    await callers.staffInScope.applyEdit(
      'createRepairTicket',
      buildOperationPayload('createRepairTicket', protectedRecords, { priority: 'urgent' }),
    );
    const [{ id }] = (await callers.manager.pullRecords()).notifications;

    await callers[caller].sendEdit('markNotificationsRead', { notificationIds: [id] });

    expect((await callers.manager.pullRecord('notifications', id)).readAt).toBeNull();
  });

  it('reads nothing through the sync cursor of a manager', async () => {
    const { cursor } = (await callers.manager.http.get('/sync', { params: { limit: 1 } })).data;

    const { data } = await callers[caller].http.get('/sync', { params: { cursor } });

    expect(data.requiresFullSync).toBe(true);
    expect(JSON.stringify(data)).not.toContain(CONFIDENTIAL_MARKER);
  });
});
