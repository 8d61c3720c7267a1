import { describe, expect, it, vi } from 'vitest';

import { StorageError } from '@/services/device/storageServices';
import { STORAGE_KEYS } from '@/services/storageKeys';

import { buildCheckInPayload, buildRoomsPayload, ID_NUMBER, PASSCODE } from '../support/payloads';
import { setUpSyncClients } from './setUpSyncClients';

const fixture = setUpSyncClients();

function listKeys({ storage }, prefix) {
  return [...storage.storedValues.keys()].filter((key) => key.startsWith(prefix));
}

/** From the write after `writeCount` on, nothing reaches storage, as if the process had been killed. */
function failWritesAfter({ storage: { keyValueStorage } }, writeCount) {
  let remainingCount = writeCount;
  for (const method of ['setItem', 'multiRemove']) {
    const write = keyValueStorage[method];
    vi.spyOn(keyValueStorage, method).mockImplementation((...parameters) =>
      remainingCount-- > 0 ? write(...parameters) : Promise.reject(new Error('killed')),
    );
  }
}

async function queueCheckInOffline() {
  fixture.phone.network.mode = 'offline';
  await fixture.phone.makeEdit('checkInTenant', buildCheckInPayload(fixture.roomId));
}

it('stores neither a passcode nor an ID number as plain text', async () => {
  const { phone } = fixture;

  await queueCheckInOffline();

  expect(listKeys(phone, STORAGE_KEYS.outboxPrefix)).toHaveLength(1);
  expect([...phone.storage.storedValues.values()].join()).not.toMatch(new RegExp(`\\b(${PASSCODE}|${ID_NUMBER})\\b`));
});

it('writes only the item, one chunk and the manifest for an edit', async () => {
  const { phone, roomId } = fixture;
  const setItem = vi.spyOn(phone.storage.keyValueStorage, 'setItem');

  await phone.makeEdit('checkInTenant', buildCheckInPayload(roomId));

  expect(setItem.mock.calls.map(([key]) => key)).toEqual([
    expect.stringContaining('.outbox.'),
    expect.stringMatching(/\.cache\..*\.\d+$/),
    expect.stringMatching(/\.manifest$/),
  ]);
});

it.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
  'applies exactly the confirmed edits when the app is killed after %i writes',
  async (writeCount) => {
    const { phone, manager, roomIds } = fixture;
    const confirmedIds = [];
    failWritesAfter(phone, writeCount);
    for (const roomId of roomIds) {
      const [outcome] = await Promise.allSettled([
        phone.makeEdit('checkInTenant', buildCheckInPayload(roomId, { credentials: [] })),
      ]);
      if (outcome.status === 'fulfilled') confirmedIds.push(outcome.value.tenancyId);
    }
    await phone.session.close();
    vi.restoreAllMocks();

    await phone.restartApp();
    const shownOfflineIds = phone.listRecords('tenancies').map(({ id }) => id);
    await phone.goOnline();

    const { tenancies } = await manager.pullRecords();
    expect(new Set(shownOfflineIds)).toEqual(new Set(confirmedIds));
    expect(tenancies.map(({ id }) => id)).toEqual(confirmedIds);
    expect(new Set(phone.listRecords('tenancies'))).toEqual(new Set(tenancies));
    expect(phone.listItems()).toEqual([]);
  },
);

describe('on a full disk', () => {
  it('deletes the cache to store the edit', async () => {
    const { phone } = fixture;
    vi.spyOn(phone.storage.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await queueCheckInOffline();

    expect(listKeys(phone, STORAGE_KEYS.outboxPrefix)).toHaveLength(1);
    expect(listKeys(phone, STORAGE_KEYS.cachePrefix)).toEqual([]);
  });

  it('refuses the edit and keeps the earlier ones when that frees too little', async () => {
    const { phone, roomIds } = fixture;
    await queueCheckInOffline();
    vi.spyOn(phone.storage.keyValueStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(phone.makeEdit('deleteRoom', { roomId: roomIds[1] })).rejects.toThrow(StorageError);

    await phone.restartApp();
    expect(phone.listItems()).toMatchObject([{ op: 'checkInTenant' }]);
  });

  it('stores the cache again once there is space', async () => {
    const { phone, manager, roomId } = fixture;
    await manager.applyEdit('updateRoom', { roomId, number: '201' });
    vi.spyOn(phone.storage.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await phone.goOnline();

    await phone.goOnline();
    await phone.restartApp();

    expect(phone.listRecords('rooms')).toHaveLength(2);
  });
});

it('fails to open, and leaves the outbox as it is, when a read fails', async () => {
  const { phone } = fixture;
  await queueCheckInOffline();
  vi.spyOn(phone.storage.keyValueStorage, 'getAllKeys').mockRejectedValueOnce(new Error('SQLITE_IOERR'));

  await expect(phone.restartApp()).rejects.toThrow('SQLITE_IOERR');

  await phone.restartApp();
  expect(phone.listItems()).toHaveLength(1);
});

it('reports and keeps an item whose encryption key is gone', async () => {
  const { phone } = fixture;
  await queueCheckInOffline();
  phone.storage.secureValues.clear();

  await phone.restartApp();

  expect(phone.getState().replica.unreadableItemCount).toBe(1);
  expect(listKeys(phone, STORAGE_KEYS.outboxPrefix)).toHaveLength(1);
});

it('pulls everything again when a chunk is missing', async () => {
  const { phone } = fixture;
  phone.storage.storedValues.delete(listKeys(phone, STORAGE_KEYS.cachePrefix).find((key) => /\d$/.test(key)));

  await phone.restartApp();
  await phone.goOnline();

  expect(phone.network.requestedPaths.at(-1)).toBe('/sync');
  expect(phone.listRecords('rooms')).toHaveLength(2);
});

it('resumes an interrupted first sync after a restart', async () => {
  const { manager, buildingId, startPhone } = fixture;
  for (const prefix of 'ABC') {
    const roomNumbers = Array.from({ length: 2000 }, (_value, index) => `${prefix}${index}`);
    await manager.applyEdit('createRooms', buildRoomsPayload(buildingId, roomNumbers));
  }
  const phone = await startPhone();
  phone.network.mode = ({ url }) => (url === '/sync' ? 'online' : 'offline');
  await phone.session.syncNow();

  await phone.restartApp();
  await phone.goOnline();

  expect(phone.listRecords('rooms')).toHaveLength(6002);
  expect(phone.network.requestedPaths.filter((path) => path === '/sync')).toHaveLength(1);
});
