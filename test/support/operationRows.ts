import { randomUUID } from 'node:crypto';

import { addSeconds } from '@lintel/domain';

import {
  buildBuildingPayload,
  buildCheckInPayload,
  buildCommunityPayload,
  buildMoveOutPayload,
  buildPasscodeRequest,
  buildRoomsPayload,
  PASSCODE,
} from './payloads';
import { buildTicketPayload } from './repairPayloads';
import { POLICIES } from './setUpAuthorisation';
import { TEST_START_TIME } from './setUpTestServer';

const { staffRecord, managerRecord, anyMember, anyManager } = POLICIES;

/** Each operation's policy, and a valid payload for the result of `createRecords`. */
export const OPERATION_ROWS = {
  createCommunity: [anyManager, () => buildCommunityPayload()],
  updateCommunity: [managerRecord, ({ communityId }) => ({ communityId, city: 'Suzhou' })],
  deleteCommunity: [managerRecord, (records) => ({ communityId: records.unoccupiedCommunityId })],
  createBuilding: [managerRecord, ({ communityId }) => buildBuildingPayload(communityId, { name: 'Building B' })],
  updateBuilding: [managerRecord, ({ buildingId }) => ({ buildingId, floors: 7 })],
  deleteBuilding: [managerRecord, (records) => ({ buildingId: records.unoccupiedBuildingId })],
  createRooms: [managerRecord, ({ buildingId }) => buildRoomsPayload(buildingId, ['104'])],
  updateRoom: [managerRecord, (records) => ({ roomId: records.vacantRoomId, areaM2: 50 })],
  setRoomMaintenance: [staffRecord, (records) => ({ roomId: records.vacantRoomId, isUnderMaintenance: true })],
  deleteRoom: [managerRecord, (records) => ({ roomId: records.vacantRoomId })],

  checkInTenant: [staffRecord, ({ vacantRoomId }) => buildCheckInPayload(vacantRoomId)],
  moveOutTenant: [managerRecord, ({ tenancyId }) => buildMoveOutPayload(tenancyId)],
  renewLease: [managerRecord, ({ tenancyId }) => ({ tenancyId, endDate: '2028-12-31', rent: 320_000 })],
  updateTenancy: [managerRecord, ({ tenancyId }) => ({ tenancyId, rent: 320_000 })],
  updateTenant: [managerRecord, ({ tenantId }) => ({ tenantId, phone: '13900139000' })],
  recordUnmanagedAccessRemoved: [managerRecord, (records) => ({ tenancyId: records.endedTenancyId })],

  issueCredential: [managerRecord, ({ tenancyId }) => buildPasscodeRequest({ tenancyId })],
  issueVisitorPasscode: [
    staffRecord,
    (records) =>
      buildPasscodeRequest({
        roomId: records.vacantRoomId,
        expectedTenancyId: null,
        validFrom: TEST_START_TIME,
        validTo: addSeconds(TEST_START_TIME, 3600),
      }),
  ],
  resetPasscode: [
    managerRecord,
    ({ credentialId }) => ({ credentialId, newCredentialId: randomUUID(), passcode: PASSCODE }),
  ],
  retryCredential: [staffRecord, (records) => ({ credentialId: records.revokingCredentialId })],
  revokeCredential: [managerRecord, ({ credentialId }) => ({ credentialId })],
  recordCredentialRemoved: [managerRecord, (records) => ({ credentialId: records.revokingCredentialId })],

  createRepairTicket: [staffRecord, ({ vacantRoomId }) => buildTicketPayload(vacantRoomId)],
  assignRepairTicket: [staffRecord, ({ ticketId, managerId }) => ({ ticketId, assigneeId: managerId })],
  startRepairTicket: [staffRecord, ({ ticketId }) => ({ ticketId })],
  transitionRepairTicket: [staffRecord, ({ ticketId }) => ({ ticketId, toStatus: 'cancelled' })],
  updateRepairTicket: [staffRecord, ({ ticketId }) => ({ ticketId, cost: 8500 })],
  addRepairNote: [staffRecord, ({ ticketId }) => ({ noteId: randomUUID(), ticketId, text: 'Part ordered' })],
  addRepairPhotos: [staffRecord, ({ ticketId, unattachedPhotoId }) => ({ ticketId, photoRefs: [unattachedPhotoId] })],
  markNotificationsRead: [anyMember, () => ({ notificationIds: [randomUUID()] })],
};

export function buildOperationPayload(op, records, overrides = {}) {
  const [, buildPayload] = OPERATION_ROWS[op];
  return { ...buildPayload(records), ...overrides };
}
