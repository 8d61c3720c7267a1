import { describe, expect, it, vi } from 'vitest';

import {
  buildBuildingPayload,
  buildCheckInPayload,
  buildCommunityPayload,
  buildMoveOutPayload,
  buildRoomsPayload,
} from '../support/payloads';
import { createManager, signIn } from '../support/testClient';
import { setUpSyncClients } from './setUpSyncClients';

const fixture = setUpSyncClients();

it('shows an offline edit as queued, also after a restart', async () => {
  const { phone, roomId } = fixture;
  phone.network.mode = 'offline';
  await phone.makeEdit('checkInTenant', buildCheckInPayload(roomId));

  await phone.restartApp();

  expect(phone.listRecords('tenancies')).toMatchObject([{ roomId, isQueued: true }]);
});

it('sends offline edits that depend on each other in order', async () => {
  const { phone, manager } = fixture;
  phone.network.mode = 'offline';
  const { communityId } = await phone.makeEdit('createCommunity', buildCommunityPayload());
  const { buildingId } = await phone.makeEdit('createBuilding', buildBuildingPayload(communityId));
  const { rooms } = await phone.makeEdit('createRooms', buildRoomsPayload(buildingId));
  const { tenancyId } = await phone.makeEdit('checkInTenant', buildCheckInPayload(rooms[0].roomId));
  await phone.restartApp();

  await phone.goOnline();

  expect(await manager.pullRecord('tenancies', tenancyId)).toMatchObject({ communityId });
  expect(phone.listItems()).toEqual([]);
});

it('shows an edit exactly once at every moment from enqueue to pull', async () => {
  const { phone, roomId } = fixture;
  const tenancyCounts = new Set();
  await phone.session.enqueueEdit({ op: 'checkInTenant', payload: buildCheckInPayload(roomId) });
  phone.session.store.subscribe(() => tenancyCounts.add(phone.listRecords('tenancies').length));

  await phone.session.syncNow();

  expect([...tenancyCounts]).toEqual([1]);
});

it('creates one tenancy when the server commits and the response is lost', async () => {
  const { phone, manager, roomId } = fixture;
  phone.network.mode = 'loseResponse';
  await phone.makeEdit('checkInTenant', buildCheckInPayload(roomId));

  await phone.goOnline();

  expect((await manager.pullRecords()).tenancies).toHaveLength(1);
  expect(phone.listItems()).toEqual([]);
});

it.each(['stall', 'captivePortal'])('keeps an item queued when the network mode is %s', async (mode) => {
  const { phone, roomId } = fixture;
  phone.session.apiClient.defaults.timeout /= 100;
  phone.network.mode = mode;

  await phone.makeEdit('checkInTenant', buildCheckInPayload(roomId));

  expect(phone.listItems()).toMatchObject([{ status: 'queued' }]);
  expect(phone.getState().syncStatus.connection).toBe('offline');
});

it('retries by itself after a stalled request', async () => {
  const { phone, roomId } = fixture;
  phone.session.apiClient.defaults.timeout /= 100;
  phone.network.mode = 'stall';
  await phone.makeEdit('checkInTenant', buildCheckInPayload(roomId));

  phone.session.apiClient.defaults.timeout *= 100;
  phone.network.mode = 'online';

  await expect.poll(phone.listItems, { timeout: 30_000 }).toEqual([]);
});

it('keeps an item queued when the server fails on it, and still pulls', async () => {
  const { phone, manager, server, roomIds } = fixture;
  await manager.applyEdit('updateRoom', { roomId: roomIds[1], number: '202' });
  vi.spyOn(server.dependencies.secrets, 'encryptText').mockImplementation(() => {
    throw new Error('expected failure, injected by the test');
  });

  await phone.makeEdit('checkInTenant', buildCheckInPayload(roomIds[0]));

  expect(phone.listItems()).toMatchObject([{ status: 'queued' }]);
  expect(phone.listRecords('rooms').map(({ number }) => number)).toContain('202');
});

it('keeps items through an expired token and sends them after sign-in', async () => {
  const { phone, manager, server, roomId } = fixture;
  await manager.http.post('/auth/sign-out', {});
  const { tenancyId } = await phone.makeEdit('checkInTenant', buildCheckInPayload(roomId));
  const signedInAgain = await signIn(server.url, manager.session.address);

  await phone.restartApp(signedInAgain);
  await phone.goOnline();

  expect(await signedInAgain.pullRecord('tenancies', tenancyId)).toBeDefined();
});

it("gives another account neither the first one's records nor its items", async () => {
  const { phone, server } = fixture;
  phone.network.mode = 'offline';
  await phone.makeEdit('createCommunity', buildCommunityPayload());

  await phone.restartApp(await createManager(server.url));
  await phone.goOnline();

  expect(phone.listRecords('communities')).toEqual([]);
  expect(phone.listItems()).toEqual([]);
});

it('does not queue an edit that a rule refuses on the phone', async () => {
  const { phone, roomId } = fixture;

  await expect(phone.makeEdit('updateRoom', { roomId, floor: 99 })).rejects.toMatchObject({
    errorCode: 'floor_out_of_range',
  });

  expect(phone.listItems()).toEqual([]);
});

describe('when another phone has taken the room', () => {
  async function queueLosingCheckIn() {
    const { phone, manager, roomId } = fixture;
    phone.network.mode = 'offline';
    await manager.applyEdit('checkInTenant', buildCheckInPayload(roomId, { credentials: [] }));
    return phone.makeEdit('checkInTenant', buildCheckInPayload(roomId));
  }

  it('keeps the rejected item with its input and reason across a restart', async () => {
    const { phone } = fixture;
    const payload = await queueLosingCheckIn();

    await phone.goOnline();
    await phone.restartApp();

    expect(phone.listItems()).toMatchObject([
      { status: 'rejected', payload, rejection: { errorCode: 'room_not_vacant' } },
    ]);
  });

  it("shows the server's records instead of the rejected edit", async () => {
    const { phone, manager } = fixture;
    await queueLosingCheckIn();

    await phone.goOnline();

    expect(phone.listRecords('tenancies')).toEqual((await manager.pullRecords()).tenancies);
  });

  it('goes on with later items', async () => {
    const { phone, manager, roomIds } = fixture;
    await queueLosingCheckIn();
    await phone.makeEdit('updateRoom', { roomId: roomIds[1], number: '202' });

    await phone.goOnline();

    expect(await manager.pullRecord('rooms', roomIds[1])).toMatchObject({ number: '202' });
  });

  it('replaces the rejected item with its correction', async () => {
    const { phone, manager, roomIds } = fixture;
    const payload = await queueLosingCheckIn();
    await phone.goOnline();

    await phone.makeEdit('checkInTenant', { ...payload, roomId: roomIds[1] }, phone.listItems()[0].id);
    await phone.restartApp();

    expect(await manager.pullRecord('tenancies', payload.tenancyId)).toMatchObject({ roomId: roomIds[1] });
    expect(phone.listItems()).toEqual([]);
  });

  it('marks the check-in as superseded when its tenant was since moved out', async () => {
    const { phone } = fixture;
    const { tenancyId } = await queueLosingCheckIn();
    await phone.makeEdit('moveOutTenant', buildMoveOutPayload(tenancyId, { movedOutAt: '2020-01-01' }));

    await phone.goOnline();

    expect(phone.listItems()[0]).toMatchObject({ op: 'checkInTenant', status: 'rejected', isSuperseded: true });
  });

  it('deletes a discarded item from storage', async () => {
    const { phone } = fixture;
    await queueLosingCheckIn();
    await phone.goOnline();

    await phone.session.discardRejectedItem(phone.listItems()[0].id);
    await phone.restartApp();

    expect(phone.listItems()).toEqual([]);
  });
});
