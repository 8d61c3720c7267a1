import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';
import { router } from 'expo-router';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { getCheckInDraftKey } from '@/services/storageKeys';

import { createCurrentTenancy } from '../support/credentialFactories';
import { cameraSettings } from '../support/jest/mockCamera';
import { setUpManager } from '../support/jest/setUpManager';
import { setUpPhone } from '../support/jest/setUpPhone';
import { enterTenantDetails, enterText, pressButton, pressControl } from '../support/jest/userActions';

jest.mock('expo-camera', () => jest.requireActual('../support/jest/mockCamera'));

const { server, phone } = setUpPhone();
const manager = setUpManager(server);

beforeEach(() => {
  cameraSettings.isGranted = false;
  AppState.addEventListener.mockClear();
});

async function openCheckIn() {
  const { roomId } = await manager.createRooms(['101']);
  await phone.startApp(manager, `/room/${roomId}`);
  await pressButton('Check in');
}

function readStoredDraft() {
  return phone.device.storedValues.get(getCheckInDraftKey(manager.session.memberId));
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Sign out now');
  await screen.findByRole('button', { name: 'Send code' });
}

describe('a check-in that opens Settings', () => {
  beforeEach(async () => {
    await openCheckIn();
    await pressButton('Increase People living here');
    await enterTenantDetails('Zhang Min');
    await enterText('Deposit', '1234');
    await pressButton('Next');
    await enterText('Name of occupant 2', 'Liu Yang');
    await pressControl('checkbox', 'Passcode, Zhang Min');
    await pressControl('checkbox', 'Face, Zhang Min');
    await pressButton('Open Settings');
    await waitFor(() => expect(phone.device.openSettings).toHaveBeenCalled());
  });

  it('keeps the input of all three steps when the app is terminated', async () => {
    await phone.terminateApp();
    await phone.startApp();

    await pressButton('Confirm');

    await screen.findByText('Active');
    expect(await manager.pullRecords()).toMatchObject({
      tenants: [{ name: 'Zhang Min' }],
      tenancies: [{ deposit: 123_400, occupants: 2 }],
      credentials: [{ holderName: 'Liu Yang' }],
    });
  });

  it('asks before the restored input is discarded', async () => {
    await phone.terminateApp();
    await phone.startApp();

    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('stores the draft encrypted', () => {
    expect(readStoredDraft()).not.toMatch(/Zhang Min|19491231/);
  });

  it('does not warn that the form will be cleared', () => {
    expect(screen.queryByText(/iOS may restart/)).toBeNull();
  });

  it('does not open Settings when the draft cannot be stored', async () => {
    phone.device.openSettings.mockClear();
    jest.spyOn(phone.device.cryptography, 'encryptText').mockRejectedValue(new Error('keystore unavailable'));

    await pressButton('Open Settings');

    await screen.findByText(/storage/);
    expect(phone.device.openSettings).not.toHaveBeenCalled();
  });

  it('deletes the draft once it is restored', async () => {
    await phone.terminateApp();
    await phone.startApp();

    await screen.findByLabelText('Name of occupant 2');

    expect(readStoredDraft()).toBeUndefined();
  });

  it('deletes the draft when the running app is active again', async () => {
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(readStoredDraft()).toBeUndefined();
  });

  it('deletes the draft on submit', async () => {
    await pressButton('Not now');
    await pressButton('Confirm');

    await waitFor(() => expect(readStoredDraft()).toBeUndefined());
  });

  it('deletes the draft on discard', async () => {
    await pressButton('Not now');
    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(readStoredDraft()).toBeUndefined());
  });
});

it('warns of a restart on iOS in a form that keeps no draft', async () => {
  const { tenancyId } = await createCurrentTenancy(manager);
  await phone.startApp(manager, `/credential/new?tenancyId=${tenancyId}`);

  await pressControl('radio', /^Face, /);

  await screen.findByText('Camera access is off');
  expect(screen.queryAllByText(/iOS may restart/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

describe("the iOS swipe and Android's back button", () => {
  async function navigateBack() {
    await act(async () => {
      if (Platform.OS === 'android') return DeviceEventEmitter.emit('hardwareBackPress');
      // The screens that contain the form's stack are guarded too, and come first.
      const guardedScreen = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true }).at(-1);
      guardedScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } });
    });
  }

  it('go one step back in a check-in', async () => {
    await openCheckIn();
    await enterTenantDetails('Zhang Min');
    await screen.findByText('Rent and deposit');

    await navigateBack();

    expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Zhang Min');
  });

  it('leave a form with input only after Discard', async () => {
    await openCheckIn();
    await enterText('Full name', 'Zhang Min');

    await navigateBack();
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });
});

describe('a touch on a button that opens a screen', () => {
  /** Runs the capture phase of React Native's responder system, which `fireEvent` omits. */
  function isTouchCaptured(element) {
    if (!element) return false;
    const event = { nativeEvent: { touches: [] } };
    return element.props.onStartShouldSetResponderCapture?.(event) || isTouchCaptured(element.parent);
  }

  it('is captured only after the first tap has navigated', async () => {
    await phone.startApp(manager, '/settings');
    const button = await screen.findByRole('button', { name: /Activity/ });
    expect(isTouchCaptured(button)).toBe(false);

    await pressButton(/Activity/);

    expect(isTouchCaptured(button)).toBe(true);
  });
});

describe('the dark appearance', () => {
  beforeEach(async () => {
    await phone.startApp(manager, '/settings');
    await pressButton(/Appearance/);
    await pressControl('radio', 'Dark');
  });

  it('applies to system dialogs', () => {
    expect(phone.device.setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('gives the navigation bar light buttons', () => {
    expect(NavigationBar.mock.lastCall[0]).toEqual({ style: 'light' });
  });

  it("is released when the user returns to the phone's setting", async () => {
    await pressButton(/Appearance/);
    await pressControl('radio', 'System');

    expect(phone.device.setColorScheme).toHaveBeenLastCalledWith('unspecified');
  });
});

describe('a deep link during a failed first sync', () => {
  async function startAppOffline(url?) {
    phone.goOffline();
    await phone.startApp(manager, url);
    await screen.findByRole('button', { name: 'Try again' });
  }

  async function retryFirstSync() {
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    phone.network.mode = 'online';
    await fireEventAsync.press(retryButton);
  }

  it('opens its screen after the retry', async () => {
    const { roomId } = await manager.createRooms();
    await startAppOffline(`/room/${roomId}`);

    await retryFirstSync();

    expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });

  it('keeps its query parameters', async () => {
    const { tenancyId } = await manager.createTenancy();
    await startAppOffline(`/move-out?tenancyId=${tenancyId}`);

    await retryFirstSync();

    expect(await screen.findByText('Li Na · Building A · 101')).toBeOnTheScreen();
  });

  it('opens its screen when it arrives in the running app', async () => {
    const { roomId } = await manager.createRooms();
    await startAppOffline();
    await act(async () => router.navigate(`/room/${roomId}`));

    await retryFirstSync();

    expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });
});

it('deletes temporary files on sign-out', async () => {
  await phone.startApp(manager, '/settings');

  await signOut();

  expect(phone.device.clearTemporaryFiles).toHaveBeenCalled();
});

it('deletes a leftover check-in draft on sign-out', async () => {
  phone.device.storedValues.set(getCheckInDraftKey(manager.session.memberId), 'unreadable ciphertext');
  await phone.startApp(manager, '/settings');
  await screen.findByText('Up to date');
  expect(readStoredDraft()).toBeDefined();

  await signOut();

  expect(readStoredDraft()).toBeUndefined();
});

it('signs out with a warning when the cache cannot be deleted', async () => {
  await phone.startApp(manager, '/settings');
  await screen.findByText('Up to date');
  jest.spyOn(phone.device.keyValueStorage, 'multiRemove').mockRejectedValue(new Error('disk I/O error'));

  await signOut();

  expect(screen.getByText(/^Some data is still on this phone/)).toBeOnTheScreen();
});
