import { beforeEach, onTestFinished } from 'vitest';

import { selectTable } from '@/redux/selectors';
import { openMemberSession } from '@/services/sync/openMemberSession';

import { createMemoryStorage } from '../support/createMemoryStorage';
import { setUpTestServer } from '../support/setUpTestServer';
import { startNetworkProxy } from '../support/startNetworkProxy';
import { createManager } from '../support/testClient';

/** The app's real sync code without its screens, on storage in memory and behind a network proxy. */
async function startPhone(serverUrl, client) {
  const network = await startNetworkProxy(serverUrl);
  const storage = createMemoryStorage();
  const phone = {
    network,
    storage,
    getState: () => phone.session.store.getState(),
    listItems: () => phone.getState().replica.items,
    listRecords: (table) => selectTable(phone.getState(), table),
    /** Queues the edit, and waits for the try that follows. */
    async makeEdit(op, payload, rejectedItemId?) {
      await phone.session.enqueueEdit({ op, payload }, rejectedItemId);
      await phone.session.syncNow();
      return payload;
    },
    async goOnline() {
      network.mode = 'online';
      await phone.session.syncNow();
    },
    async restartApp({ session } = client) {
      await phone.session?.close();
      phone.session = await openMemberSession({ ...storage, apiBaseUrl: network.url }, session);
    },
  };
  await phone.restartApp();
  onTestFinished(async () => {
    await phone.session.close();
    network.stop();
  });
  return phone;
}

/** Gives each test a new organisation with rooms 101 and 102, and a manager's phone that has synced. */
export function setUpSyncClients() {
  const server = setUpTestServer();
  const fixture = { server, startPhone: (client = fixture.manager) => startPhone(server.url, client) };
  beforeEach(async () => {
    fixture.manager = await createManager(server.url);
    Object.assign(fixture, await fixture.manager.createRooms(['101', '102']));
    fixture.phone = await fixture.startPhone();
    await fixture.phone.goOnline();
  });
  return fixture;
}
