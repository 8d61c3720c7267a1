import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  createCurrentTenancy,
  FACE_JPEG,
  issueFace,
  issueFingerprint,
  pullCredentialState,
} from '../support/credentialFactories';
import { cameraSettings, PICTURE } from '../support/jest/mockCamera';
import { setUpManager } from '../support/jest/setUpManager';
import { setUpPhone } from '../support/jest/setUpPhone';
import {
  enterTenantDetails,
  enterText,
  pressButton,
  pressControl,
  readShownPasscode,
} from '../support/jest/userActions';
import { buildCheckInPayload } from '../support/payloads';

jest.mock('expo-camera', () => jest.requireActual('../support/jest/mockCamera'));

const { server, phone } = setUpPhone();
const manager = setUpManager(server);

beforeEach(() => {
  cameraSettings.isGranted = true;
  phone.device.encodeJpeg.mockResolvedValue(new Uint8Array(FACE_JPEG));
});

async function leaveLeaseStep() {
  await screen.findByText('Rent and deposit');
  await pressButton('Next');
}

async function openAccessStep({ hasSecondOccupant = false } = {}) {
  const rooms = await manager.createRooms(['101', '102']);
  await phone.startApp(manager, `/check-in?roomId=${rooms.roomId}`);
  if (hasSecondOccupant) await pressButton('Increase People living here');
  await enterTenantDetails('Zhang Min');
  await leaveLeaseStep();
  return rooms;
}

async function chooseWithConsent(tileName) {
  await pressControl('checkbox', tileName);
  await pressControl('checkbox', /or their guardian, agree/);
  await pressButton('Agree and continue');
}

async function takePhoto() {
  await pressButton('Take photo');
  await pressButton('Use photo');
  await waitFor(() => expect(screen.queryByText('Face photo')).toBeNull());
}

async function chooseFace() {
  await chooseWithConsent('Face, Zhang Min');
  await takePhoto();
}

async function openEnrolment() {
  const { tenancyId } = await createCurrentTenancy(manager);
  const { credentialId } = await issueFingerprint(manager, tenancyId);
  await phone.startApp(manager, `/credential/enrol?credentialIds=${credentialId}`);
  await screen.findByText('Waiting for the reader');
  return credentialId;
}

function listPhotoPaths() {
  return [...phone.device.storedFiles.keys()];
}

describe('face', () => {
  it('check 11: links to Settings when the camera is denied, and still issues a passcode', async () => {
    cameraSettings.isGranted = false;
    const { roomId } = await openAccessStep();

    await pressControl('checkbox', 'Face, Zhang Min');
    await pressButton('Open Settings');
    await pressButton('Not now');
    await pressButton('Confirm');

    expect(phone.device.openSettings).toHaveBeenCalledTimes(1);
    await screen.findByText('Active');
    expect(await server.isUnlocked(roomId, await readShownPasscode())).toBe(true);
    expect((await manager.pullRecords()).credentials).toMatchObject([{ type: 'passcode' }]);
  });

  it('goes on to the notice when the user returns from Settings with the permission', async () => {
    cameraSettings.isGranted = false;
    await openAccessStep();
    AppState.addEventListener.mockClear();
    await pressControl('checkbox', 'Face, Zhang Min');
    await pressButton('Open Settings');

    cameraSettings.isGranted = true;
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(await screen.findByText('Consent to use your face')).toBeOnTheScreen();
  });

  it('does not continue until the consent box is ticked', async () => {
    await openAccessStep();

    await pressControl('checkbox', 'Face, Zhang Min');

    expect(await screen.findByRole('button', { name: 'Agree and continue' })).toBeDisabled();
  });

  it('switches to the front camera', async () => {
    await openAccessStep();
    await chooseWithConsent('Face, Zhang Min');

    await pressButton('Use the front camera');

    expect(screen.getByTestId('front-camera')).toBeOnTheScreen();
  });

  it('issues a face that was captured offline, and leaves no file on the phone', async () => {
    await openAccessStep();
    phone.goOffline();
    await pressControl('checkbox', 'Passcode, Zhang Min');
    await chooseFace();
    await pressButton('Confirm');
    await screen.findByText('Zhang Min is checked in');

    phone.goOnline();

    await waitFor(async () =>
      expect((await manager.pullRecords()).credentials).toMatchObject([{ type: 'face', state: 'active' }]),
    );
    await waitFor(() => expect(listPhotoPaths()).toEqual([]));
    expect(phone.device.deleteTemporaryFile).toHaveBeenCalledWith(PICTURE.uri);
  });

  it('deletes the photo that a retake replaces', async () => {
    await openAccessStep();
    await chooseFace();
    const [firstPath] = listPhotoPaths();

    await pressButton('Retake');
    await takePhoto();

    await waitFor(() => expect(listPhotoPaths()).toEqual([expect.not.stringContaining(firstPath)]));
  });

  it('deletes the photo when the form is discarded', async () => {
    await openAccessStep();
    await chooseFace();

    await pressButton('Close');
    await pressButton('Discard');

    await waitFor(() => expect(listPhotoPaths()).toEqual([]));
  });

  it('offers a retake when the door finds no face', async () => {
    const { tenancyId } = await createCurrentTenancy(manager);
    await server.setDoorResponseMode('no_face');
    await issueFace(manager, tenancyId);
    await phone.startApp(manager, '/access');
    await screen.findByText('No face found in the photo');
    await server.setDoorResponseMode('confirm');

    await pressButton('Retake photo');
    await takePhoto();

    expect(await screen.findByText('Confirmed by the door')).toBeOnTheScreen();
  });
});

describe('a rejected check-in with a face', () => {
  let idsOfFirstAttempt;

  beforeEach(async () => {
    const createId = jest.spyOn(phone.device.cryptography, 'createId');
    const { roomId } = await openAccessStep();
    phone.goOffline();
    await chooseFace();
    await pressButton('Confirm');
    await readShownPasscode();
    idsOfFirstAttempt = createId.mock.results.map(({ value }) => value);
    await manager.applyEdit('checkInTenant', buildCheckInPayload(roomId, { credentials: [] }));
    phone.goOnline();
    await screen.findByText('This passcode will not work');
    await pressButton('Done');
    await pressButton('Correct');
    await pressButton(/This room is not vacant/);
    await pressButton(/102/);
    await pressButton('Next');
    await leaveLeaseStep();
  });

  it('is corrected without asking for the consent or the photo again', async () => {
    await screen.findByText('Photo taken, consent given');

    await pressButton('Confirm');

    const expectedFace = expect.objectContaining({ type: 'face', state: 'active', holderName: 'Zhang Min' });
    await waitFor(async () => expect((await manager.pullRecords()).credentials).toContainEqual(expectedFace));
  });

  it('keeps its credential ids in the correction', async () => {
    await pressButton('Confirm');
    await screen.findByText('Active');

    const { credentials } = await manager.pullRecords();
    expect(credentials.map(({ id }) => idsOfFirstAttempt.includes(id))).toEqual([true, true]);
  });

  it('loses its photo when the correction has no face', async () => {
    await pressControl('checkbox', 'Face, Zhang Min');

    await pressButton('Confirm');

    await waitFor(() => expect(listPhotoPaths()).toEqual([]));
  });
});

describe('fingerprint', () => {
  it('check 12: fails after 30 minutes without a reader event, and offers a retry', async () => {
    const credentialId = await openEnrolment();

    await server.setClockOffset(30 * 60);

    expect(await screen.findByText('No finger was recorded within 30 minutes')).toBeOnTheScreen();
    expect(await pullCredentialState(manager, credentialId)).toBe('failed');
    await pressButton('Retry enrolment');
    expect(await screen.findByText('Waiting for the reader')).toBeOnTheScreen();
  });

  it('shows the reader’s confirmation without a refresh', async () => {
    const credentialId = await openEnrolment();

    await manager.http.post('/dev/door/fingerprint', { credentialId });

    expect(await screen.findByText('Fingerprint enrolled')).toBeOnTheScreen();
  });

  it('leads from the passcodes of a check-in to each occupant’s enrolment', async () => {
    await openAccessStep({ hasSecondOccupant: true });
    await enterText('Name of occupant 2', 'Liu Yang');
    await chooseWithConsent('Fingerprint, Zhang Min');
    await chooseWithConsent('Fingerprint, Liu Yang');

    await pressButton('Confirm');
    await pressButton('Next passcode');
    await pressButton('Enrol fingerprint');
    await pressButton('Next person');

    expect(await screen.findByText('Liu Yang · Building A · 101')).toBeOnTheScreen();
  });

  it('needs the name of an occupant who consents', async () => {
    await openAccessStep({ hasSecondOccupant: true });
    await chooseWithConsent('Fingerprint, Occupant 2');

    await pressButton('Confirm');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });
});
