import { renderRouter, screen } from 'expo-router/testing-library';

import { DeviceContext } from '@/hooks/useDevice';
import { NativeDatePicker } from '@/services/device/NativeDatePicker';
import { NativeTimePicker } from '@/services/device/NativeTimePicker';
import { storeSession } from '@/services/sessionStorage';

import { createMemoryStorage } from '../createMemoryStorage';
import { startNetworkProxy } from '../startNetworkProxy';
import { startServerProcess } from '../startServerProcess';

function createTestDevice(apiBaseUrl, reconnectListeners) {
  const createAction = () => jest.fn(async () => undefined);
  return {
    ...createMemoryStorage(),
    apiBaseUrl,
    DatePicker: NativeDatePicker,
    TimePicker: NativeTimePicker,
    subscribeToReconnect(listener) {
      reconnectListeners.add(listener);
      return () => reconnectListeners.delete(listener);
    },
    copyText: createAction(),
    shareText: createAction(),
    shareFile: createAction(),
    pickDocument: createAction(),
    encodeJpeg: createAction(),
    deleteTemporaryFile: createAction(),
    clearTemporaryFiles: jest.fn(),
    setColorScheme: jest.fn(),
    callPhone: createAction(),
    openSettings: createAction(),
  };
}

/** Gives a test file the real server, and each of its tests a new phone that runs the real app. */
export function setUpPhone() {
  const server = {};
  const reconnectListeners = new Set();
  const phone = {
    /** Starts the app at `url`. With `client`, the phone is already signed in as that client's member. */
    async startApp(client?, url = '/') {
      if (client) await storeSession(phone.device.secureStorage, client.session);
      const DeviceProvider = ({ children }) => <DeviceContext value={phone.device}>{children}</DeviceContext>;
      renderRouter('./app', { initialUrl: url, wrapper: DeviceProvider });
    },
    /** Ends the app and starts it again, with only what it has stored. */
    async restartApp(url = '/') {
      await screen.unmountAsync();
      await phone.startApp(undefined, url);
    },
    /** Ends the app as the system does: the cleanup of its effects changes no stored value. */
    async terminateApp() {
      const storedEntries = [...phone.device.storedValues];
      await screen.unmountAsync();
      for (const [key, value] of storedEntries) phone.device.storedValues.set(key, value);
    },
    goOffline() {
      phone.network.mode = 'offline';
    },
    goOnline() {
      phone.network.mode = 'online';
      reconnectListeners.forEach((listener) => listener());
    },
  };

  beforeAll(async () => {
    Object.assign(server, await startServerProcess());
  });
  beforeEach(async () => {
    await server.setDoorResponseMode('confirm');
    await server.setClockOffset(0);
    phone.network = await startNetworkProxy(server.url);
    phone.device = createTestDevice(phone.network.url, reconnectListeners);
  });
  afterEach(() => phone.network.stop());
  afterAll(() => server.stop());
  return { server, phone };
}
