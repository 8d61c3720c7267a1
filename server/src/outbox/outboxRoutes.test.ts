import { randomUUID } from 'node:crypto';

import { getVisitorValidity } from '@lintel/domain';
import { sql } from 'kysely';
import { beforeEach, expect, it } from 'vitest';

import { buildVisitorPayload } from '../../../test/support/credentialFactories';
import {
  buildCheckInPayload,
  buildCommunityPayload,
  buildPasscodeRequest,
  buildRoomsPayload,
  ID_NUMBER,
  PASSCODE,
} from '../../../test/support/payloads';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { createManager } from '../../../test/support/testClient';

const server = setUpTestServer();
let manager, buildingId, roomId;

beforeEach(async () => {
  manager = await createManager(server.url);
  ({ buildingId, roomId } = await manager.createRooms());
});

function buildRoomNumbers(prefix, count) {
  return Array.from({ length: count }, (_value, index) => `${prefix}-${index}`);
}

it('returns the first result for a repeated item id', async () => {
  const id = randomUUID();
  const payload = buildRoomsPayload(buildingId, ['101', '102']);
  await manager.sendEdit('createRooms', payload, id);

  const { data } = await manager.sendEdit('createRooms', payload, id);

  expect(data).toEqual({ id, result: { addedCount: 1, skippedCount: 1 } });
});

it('does not apply a repeated item that the rules would allow again', async () => {
  const id = randomUUID();
  const payload = { roomId, isUnderMaintenance: true };
  await manager.sendEdit('setRoomMaintenance', payload, id);
  await manager.applyEdit('setRoomMaintenance', { roomId, isUnderMaintenance: false });

  const { status } = await manager.sendEdit('setRoomMaintenance', payload, id);

  expect(status).toBe(200);
  expect(await manager.pullRecord('rooms', roomId)).toMatchObject({ status: 'vacant' });
});

it('repeats a refusal even after its cause is gone', async () => {
  const id = randomUUID();
  const payload = buildCheckInPayload(roomId);
  await manager.applyEdit('setRoomMaintenance', { roomId, isUnderMaintenance: true });
  await manager.sendEdit('checkInTenant', payload, id);
  await manager.applyEdit('setRoomMaintenance', { roomId, isUnderMaintenance: false });

  const response = await manager.sendEdit('checkInTenant', payload, id);

  expect(response).toMatchObject({ status: 409, data: { errorCode: 'room_not_vacant' } });
});

it('applies an item once when its copies arrive together', async () => {
  const id = randomUUID();
  const payload = buildCheckInPayload(roomId);

  const responses = await Promise.all([1, 2, 3].map(() => manager.sendEdit('checkInTenant', payload, id)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect((await manager.pullRecords()).tenancies).toHaveLength(1);
});

it('lets one of several concurrent check-ins have the room', async () => {
  const responses = await Promise.all(
    [1, 2, 3].map(() => manager.sendEdit('checkInTenant', buildCheckInPayload(roomId))),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

it('saves nothing of an edit whose last write fails', async () => {
  const request = buildPasscodeRequest();
  const recordsBefore = await manager.pullRecords();

  const { data } = await manager.sendEdit(
    'checkInTenant',
    buildCheckInPayload(roomId, { credentials: [request, request] }),
  );

  expect(data.errorCode).toBe('id_already_exists');
  expect(await manager.pullRecords()).toEqual(recordsBefore);
});

it('refuses to create a record with the id of one that the same edit updates', async () => {
  const visitorPayload = buildVisitorPayload(roomId, getVisitorValidity(server.getNow(), 2));
  await manager.applyEdit('issueVisitorPasscode', visitorPayload);
  const credentials = [buildPasscodeRequest({ credentialId: visitorPayload.credentialId })];

  const { data } = await manager.sendEdit('checkInTenant', buildCheckInPayload(roomId, { credentials }));

  expect(data.errorCode).toBe('id_already_exists');
});

it.each([
  ['an unknown operation', 'dropTables', {}],
  ['a missing payload', 'createCommunity', undefined],
  ['an id that is not a UUID', 'deleteCommunity', { communityId: '1' }],
  ['a NUL character', 'createCommunity', buildCommunityPayload({ name: 'a\0b' })],
])('answers 400 with a code for %s', async (_description, op, payload) => {
  expect(await manager.sendEdit(op, payload)).toMatchObject({ status: 400, data: { errorCode: 'invalid_request' } });
});

it('answers 400 with a code for malformed JSON', async () => {
  const response = await manager.http.post('/outbox', Buffer.from('{'), {
    headers: { 'content-type': 'application/json' },
  });

  expect(response).toMatchObject({ status: 400, data: { errorCode: 'invalid_request' } });
});

it('names the limit of one bulk-add', async () => {
  const { data } = await manager.sendEdit('createRooms', buildRoomsPayload(buildingId, buildRoomNumbers('A', 2001)));

  expect(data.message).toBe('rooms exceeds 2000 rooms');
});

it('refuses the room that exceeds the limit of an organisation', async () => {
  for (let batchIndex = 0; batchIndex < 9; batchIndex++) {
    await manager.applyEdit('createRooms', buildRoomsPayload(buildingId, buildRoomNumbers(batchIndex, 2000)));
  }

  const { data } = await manager.sendEdit('createRooms', buildRoomsPayload(buildingId, buildRoomNumbers('A', 2000)));

  expect(data).toMatchObject({ errorCode: 'room_limit_exceeded', limit: 20_000 });
});

it('stores text that looks like SQL as text', async () => {
  const name = `O'Neil"; drop table rooms; --`;

  const { communityId } = await manager.applyEdit('createCommunity', buildCommunityPayload({ name }));

  expect(await manager.pullRecord('communities', communityId)).toMatchObject({ name });
});

it('holds neither the passcode nor the ID number as plain text in any table', async () => {
  await manager.applyEdit('checkInTenant', buildCheckInPayload(roomId));

  const { rows } = await sql`select schema_to_xml('public', false, false, '') as dump`.execute(server.database);

  expect(rows[0].dump).toContain('Li Na');
  expect(new RegExp(`\\b(${PASSCODE}|${ID_NUMBER})\\b`).test(rows[0].dump)).toBe(false);
});
