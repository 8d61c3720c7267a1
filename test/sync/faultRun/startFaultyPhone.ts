import { DomainError } from '@lintel/domain';
import { onTestFinished } from 'vitest';

import { StorageError } from '@/services/device/storageServices';
import { openMemberSession } from '@/services/sync/openMemberSession';

import { createMemoryStorage } from '../../support/createMemoryStorage';
import { startNetworkProxy } from '../../support/startNetworkProxy';
import { pickRandomEdit } from './pickRandomEdit';

/** The app's real sync code on a phone that loses responses, goes offline and is killed between writes. */
export async function startFaultyPhone(serverUrl, credentials, random) {
  const network = await startNetworkProxy(serverUrl);
  const storage = createMemoryStorage();
  const pickNetworkMode = () => (random.pickBoolean(0.1) ? 'loseResponse' : 'online');
  let writesUntilKill = Infinity;
  for (const method of ['setItem', 'multiRemove']) {
    const write = storage.keyValueStorage[method];
    storage.keyValueStorage[method] = (...parameters) =>
      writesUntilKill-- > 0 ? write(...parameters) : Promise.reject(new Error('the app was killed'));
  }

  const phone = {
    credentials,
    /** The items for which a screen would have reported success. */
    confirmedItemIds: [],
    restartCount: 0,

    async restartApp() {
      await phone.session?.close();
      writesUntilKill = Infinity;
      phone.session = await openMemberSession({ ...storage, apiBaseUrl: network.url }, credentials);
    },

    async makeRandomEdits(editCount) {
      network.mode = pickNetworkMode;
      while (phone.confirmedItemIds.length < editCount) {
        if (random.pickBoolean(0.15)) network.mode = random.pickBoolean(0.3) ? 'offline' : pickNetworkMode;
        if (random.pickBoolean(0.05)) writesUntilKill = random.pickInteger(0, 6);
        await enqueueRandomEdit();
        await phone.session.syncNow();
        if (writesUntilKill < 0) {
          phone.restartCount += 1;
          await phone.restartApp();
        }
      }
      network.mode = 'online';
      writesUntilKill = Infinity;
    },
  };

  async function enqueueRandomEdit() {
    const edit = pickRandomEdit(phone.session.store.getState(), random);
    try {
      if (edit) phone.confirmedItemIds.push((await phone.session.enqueueEdit(edit)).itemId);
    } catch (error) {
      // A screen shows these two errors, and reports no success.
      if (!(error instanceof DomainError || error instanceof StorageError)) throw error;
    }
  }

  await phone.restartApp();
  onTestFinished(async () => {
    await phone.session.close();
    network.stop();
  });
  return phone;
}
