import { randomUUID } from 'node:crypto';

import { EMPTY_CHUNKS, findRecord, listRecords, mergeRecords } from '@/services/sync/chunks';
import { applyEditLocally } from '@/services/sync/overlay';

import { buildBuildingPayload, buildCheckInPayload, buildCommunityPayload, buildRoomsPayload } from './payloads';
import { TEST_START_TIME } from './testClock';

/** An organisation in memory, with one vacant room, on which a test runs the real operations. */
export async function createMemoryOrganisation() {
  const organisation = { id: randomUUID(), timeZone: 'Asia/Shanghai' };
  const manager = {
    id: randomUUID(),
    orgId: organisation.id,
    userId: randomUUID(),
    displayName: 'Lin Wei',
    role: 'manager',
    communityIds: [],
    active: true,
  };
  let chunks = mergeRecords(EMPTY_CHUNKS, { members: [manager] });

  /** Resolves to the operation's outcome, or rejects with its `DomainError`. */
  async function runOperation(op, payload, { member = manager, now = TEST_START_TIME } = {}) {
    const result = await applyEditLocally(chunks, { member, organisation }, { op, payload }, now);
    chunks = result.chunks;
    return result.outcome;
  }

  async function applyEdit(op, payload) {
    await runOperation(op, payload);
    return payload;
  }

  const { communityId } = await applyEdit('createCommunity', buildCommunityPayload());
  const { buildingId } = await applyEdit('createBuilding', buildBuildingPayload(communityId));
  const [{ roomId }] = (await applyEdit('createRooms', buildRoomsPayload(buildingId))).rooms;

  return {
    manager,
    communityId,
    buildingId,
    roomId,
    runOperation,
    findRecord: (table, id) => findRecord(chunks, table, id),
    listRecords: (table) => listRecords(chunks, table),
    /** Adds or replaces a record directly, for a state that only the server's worker produces. */
    putRecord(table, record) {
      chunks = mergeRecords(chunks, { [table]: [record] });
    },
    async checkInTenant(overrides = {}) {
      const { tenancyId, tenant, credentials } = await applyEdit(
        'checkInTenant',
        buildCheckInPayload(roomId, overrides),
      );
      return { tenancyId, tenantId: tenant.tenantId, credentialId: credentials[0]?.credentialId };
    },
  };
}
