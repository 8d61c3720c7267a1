// A client of the HTTP API for arranging and inspecting server state, in any test runner.
import { randomUUID } from 'node:crypto';

import { create as createAxiosClient } from 'axios';

import { findVerificationCode } from '../../dev/server/messageLog';
import { buildBuildingPayload, buildCheckInPayload, buildCommunityPayload, buildRoomsPayload } from './payloads';

function getSuccessData({ status, data, config }) {
  if (status >= 300) throw new Error(`${config.method} ${config.url} answered ${status}: ${JSON.stringify(data)}`);
  return data;
}

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

export function createTestClient(serverUrl, session?) {
  /** Resolves for every status, so that a test can assert on a refusal. */
  const http = createAxiosClient({
    baseURL: serverUrl,
    headers: session ? { authorization: `Bearer ${session.token}` } : {},
    validateStatus: null,
    proxy: false,
  });

  function sendEdit(op, payload, id = randomUUID()) {
    return http.post('/outbox', { id, op, payload, createdAt: new Date().toISOString() });
  }

  /** Throws unless the server applies the edit. Returns `payload`, for its ids. */
  async function applyEdit(op, payload) {
    getSuccessData(await sendEdit(op, payload));
    return payload;
  }

  /** Every record that the member may see. */
  async function pullRecords() {
    const records = {};
    for (let page = { hasMore: true }; page.hasMore;) {
      page = getSuccessData(await http.get('/sync', { params: { cursor: page.cursor } }));
      for (const [table, rows] of Object.entries(page.records)) records[table] = (records[table] ?? []).concat(rows);
    }
    return records;
  }

  async function pullRecord(table, id) {
    return (await pullRecords())[table].findLast((record) => record.id === id);
  }

  async function createRooms(roomNumbers = ['101'], communityOverrides = {}) {
    const { communityId } = await applyEdit('createCommunity', buildCommunityPayload(communityOverrides));
    const { buildingId } = await applyEdit('createBuilding', buildBuildingPayload(communityId));
    const { rooms } = await applyEdit('createRooms', buildRoomsPayload(buildingId, roomNumbers));
    const roomIds = rooms.map(({ roomId }) => roomId);
    return { communityId, buildingId, roomId: roomIds[0], roomIds };
  }

  /** Checks a tenant into a new room, with one pending passcode unless `overrides` says otherwise. */
  async function createTenancy(overrides = {}) {
    const location = await createRooms();
    const { tenancyId, tenant, credentials } = await applyEdit(
      'checkInTenant',
      buildCheckInPayload(location.roomId, overrides),
    );
    return { ...location, tenancyId, tenantId: tenant.tenantId, credentialId: credentials[0]?.credentialId };
  }

  return { session, http, sendEdit, applyEdit, pullRecords, pullRecord, createRooms, createTenancy };
}

export async function readVerificationCode(serverUrl, address) {
  return findVerificationCode(getSuccessData(await createTestClient(serverUrl).http.get('/dev/messages')), address);
}

export async function signIn(serverUrl, email = createEmailAddress(), language = 'en') {
  const { http } = createTestClient(serverUrl);
  getSuccessData(await http.post('/auth/code', { email, language }));
  const verificationCode = await readVerificationCode(serverUrl, email);
  const session = getSuccessData(await http.post('/auth/verify', { email, verificationCode, language }));
  return createTestClient(serverUrl, session);
}

/** Signs in a new account and creates its organisation. */
export async function createManager(serverUrl, overrides = {}) {
  const { http } = await signIn(serverUrl);
  const organisation = { name: 'Anju Apartments', timeZone: 'Asia/Shanghai', displayName: 'Lin Wei', ...overrides };
  return createTestClient(serverUrl, getSuccessData(await http.post('/organisations', organisation)));
}

/** Invites a new account to the manager's organisation and accepts as that account. */
export async function createStaff(serverUrl, manager, communityIds, overrides = {}) {
  const email = createEmailAddress();
  const invitation = { email, displayName: 'Zhou Qiang', role: 'staff', communityIds, ...overrides };
  const { id } = getSuccessData(await manager.http.post('/invitations', invitation));
  const { http } = await signIn(serverUrl, invitation.email);
  return createTestClient(serverUrl, getSuccessData(await http.post(`/invitations/${id}/accept`, {})));
}
