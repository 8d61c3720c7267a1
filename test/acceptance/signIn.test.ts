import { screen } from '@testing-library/react-native';

import { setUpPhone } from '../support/jest/setUpPhone';
import { enterText, pressButton, pressControl } from '../support/jest/userActions';
import { createEmailAddress, createManager, readVerificationCode } from '../support/testClient';

const { server, phone } = setUpPhone();

async function requestEmailCode(email = createEmailAddress()) {
  await pressControl('radio', 'E-mail');
  await enterText('E-mail address', email);
  await pressButton('Send code');
  await screen.findByText('Enter the code');
  return readVerificationCode(server.url, email);
}

it('check 1: shows the empty state and zero counts to a new account', async () => {
  await phone.startApp();

  await enterText('Verification code', await requestEmailCode());
  await enterText('Organisation name', 'Anju Apartments');
  await pressButton('Get started');

  expect(await screen.findByRole('button', { name: 'Create your first community' })).toBeOnTheScreen();
  for (const label of ['Vacant', 'Occupied', 'Maintenance', 'Open repairs', 'Failed to sync']) {
    expect(screen.getByRole('button', { name: `${label}, 0` })).toBeOnTheScreen();
  }
});

it('signs in with a phone number pasted with its country code', async () => {
  await phone.startApp();

  await enterText('Phone number', '+86 138 0013 8000');
  await pressButton('Send code');
  await screen.findByText('We sent it to 138 0013 8000.');
  await enterText('Verification code', await readVerificationCode(server.url, '+8613800138000'));

  expect(await screen.findByLabelText('Organisation name')).toBeOnTheScreen();
});

it('keeps a wrong code on screen and says that it is wrong', async () => {
  await phone.startApp();
  const wrongCode = (await requestEmailCode()) === '000000' ? '000001' : '000000';

  await enterText('Verification code', wrongCode);

  expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Verification code')).toHaveDisplayValue(wrongCode);
});

it('counts down before a code can be sent again', async () => {
  await phone.startApp();

  await requestEmailCode();

  expect(screen.getByRole('button', { name: /Send again in \d+ s/ })).toBeDisabled();
});

it('keeps the number when the server is unreachable', async () => {
  phone.goOffline();
  await phone.startApp();

  await enterText('Phone number', '13900139000');
  await pressButton('Send code');

  expect(await screen.findByText(/Cannot reach the server.*try again/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('139 0013 9000');
});

it('remembers the chosen language after a restart', async () => {
  await phone.startApp();
  await pressButton('中文');
  await screen.findByRole('button', { name: '获取验证码' });

  await phone.restartApp();

  expect(await screen.findByRole('button', { name: '获取验证码' })).toBeOnTheScreen();
});

it('starts from its cache with no network', async () => {
  const manager = await createManager(server.url);
  await manager.createRooms(['101', '102']);
  await phone.startApp(manager);
  await screen.findByRole('button', { name: 'Vacant, 2' });

  phone.goOffline();
  await phone.restartApp();

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Vacant, 2' })).toBeOnTheScreen();
});

describe('with an edit queued when the token expires', () => {
  async function queueEditAndExpireToken() {
    const manager = await createManager(server.url);
    const { roomId } = await manager.createRooms();
    await phone.startApp(manager, `/room/${roomId}`);
    await pressButton('Actions for Room 101');
    await manager.http.post('/auth/sign-out', {});
    await pressButton('Set maintenance');
    await pressButton(/Sign in again to sync/);
    await pressButton('Sign in again');
    return manager;
  }

  it('sends the edit after the same account signs in', async () => {
    const manager = await queueEditAndExpireToken();

    await enterText('Verification code', await requestEmailCode(manager.session.address));
    await pressButton('Maintenance, 1');

    expect(await screen.findByText('Maintenance')).toBeOnTheScreen();
    expect(screen.queryByText('Queued')).toBeNull();
  });

  it('neither shows nor sends it when another account signs in', async () => {
    await queueEditAndExpireToken();
    const otherManager = await createManager(server.url);
    const code = await requestEmailCode(otherManager.session.address);
    phone.network.requestedPaths = [];

    await enterText('Verification code', code);

    expect(await screen.findByRole('button', { name: 'Maintenance, 0' })).toBeOnTheScreen();
    expect(phone.network.requestedPaths).not.toContain('/outbox');
  });
});
