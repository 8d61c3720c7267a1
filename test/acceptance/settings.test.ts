import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { setUpPhone } from '../support/jest/setUpPhone';
import { enterText, pressButton, pressControl } from '../support/jest/userActions';
import { createEmailAddress, createManager, createStaff, signIn } from '../support/testClient';

const { server, phone } = setUpPhone();

/** Invites `email` to a new organisation that has two vacant rooms. */
async function createInvitation(email) {
  const inviter = await createManager(server.url, { name: 'Lakeside Homes' });
  const { communityId } = await inviter.createRooms(['101', '102']);
  await inviter.http.post('/invitations', {
    email,
    displayName: 'Yang Fan',
    role: 'staff',
    communityIds: [communityId],
  });
}

describe('an invitation', () => {
  it('is accepted on the welcome screen', async () => {
    const email = createEmailAddress();
    await createInvitation(email);
    await phone.startApp(await signIn(server.url, email));

    await pressButton('Accept');

    expect(await screen.findByRole('button', { name: 'Vacant, 2' })).toBeOnTheScreen();
  });

  it('gives way to the organisation form when it is declined', async () => {
    const email = createEmailAddress();
    await createInvitation(email);
    await phone.startApp(await signIn(server.url, email));

    await pressButton('Decline');
    await pressButton('Decline invitation');

    expect(await screen.findByLabelText('Organisation name')).toBeOnTheScreen();
  });

  it('is accepted in settings by someone who created an organisation by mistake', async () => {
    const manager = await createManager(server.url);
    await createInvitation(manager.session.address);
    await phone.startApp(manager);

    await pressButton('Staff and settings');
    await pressButton('Accept');

    expect(await screen.findByRole('button', { name: 'Vacant, 2' })).toBeOnTheScreen();
  });
});

describe('with an unsent edit', () => {
  async function queueEditAndOpenSettings(manager) {
    await manager.createRooms();
    phone.network.mode = ({ url }) => (url === '/outbox' ? 'offline' : 'online');
    await phone.startApp(manager);
    await pressButton('Vacant, 1');
    await pressButton(/101/);
    await pressButton('Actions for Room 101');
    await pressButton('Set maintenance');
    await screen.findByText('Queued');
    await phone.restartApp();
    await pressButton('Staff and settings');
  }

  async function switchOrganisation(name) {
    await pressButton(/Switch organisation/);
    await pressButton(name);
  }

  it('keeps a separate cache and outbox for each organisation', async () => {
    const manager = await createManager(server.url);
    await manager.http.post('/organisations', { name: 'Lakeside Homes', timeZone: 'Asia/Shanghai' });
    await queueEditAndOpenSettings(manager);

    await switchOrganisation(/Lakeside Homes/);
    expect(await screen.findByRole('button', { name: 'Maintenance, 0' })).toBeOnTheScreen();
    await act(async () => phone.goOnline());
    await pressButton('Staff and settings');
    await switchOrganisation(/Anju Apartments/);

    expect(await screen.findByRole('button', { name: 'Maintenance, 1' })).toBeOnTheScreen();
    const observer = await signIn(server.url, manager.session.address);
    await waitFor(async () => expect((await observer.pullRecords()).rooms).toMatchObject([{ status: 'maintenance' }]));
  });

  it('warns on sign-out, and sends the edit when the same account returns', async () => {
    const manager = await createManager(server.url);
    await queueEditAndOpenSettings(manager);

    await pressButton('Sign out');
    expect(await screen.findByText(/1 change has not been sent/)).toBeOnTheScreen();
    await pressButton('Sign out now');
    await screen.findByRole('button', { name: 'Send code' });
    await screen.unmountAsync();
    phone.goOnline();
    await phone.startApp(await signIn(server.url, manager.session.address));

    const observer = await signIn(server.url, manager.session.address);
    await waitFor(async () => expect((await observer.pullRecords()).rooms).toMatchObject([{ status: 'maintenance' }]));
  });
});

it('ends the previous session on opening another organisation', async () => {
  const manager = await createManager(server.url);
  await phone.startApp(manager);
  await pressButton('Staff and settings');
  await pressButton(/Switch organisation/);
  await pressButton('New organisation');

  await enterText('Organisation name', 'Lakeside Homes');
  await pressButton('Create organisation');

  await screen.findByText('You are now in Lakeside Homes');
  await waitFor(async () => expect((await manager.http.get('/sync')).status).toBe(401));
});

it('ends the session and clears the cache on sign-out', async () => {
  const manager = await createManager(server.url);
  await manager.createRooms();
  await phone.startApp(manager, '/settings');

  await pressButton('Sign out');
  await pressButton('Sign out now');

  await screen.findByRole('button', { name: 'Send code' });
  await waitFor(async () => expect((await manager.http.get('/sync')).status).toBe(401));
  expect([...phone.device.storedValues.keys()]).toEqual([]);
});

it('deletes downloaded photos on sign-out', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  await phone.startApp(await createManager(server.url), '/settings');

  await pressButton('Sign out');
  await pressButton('Sign out now');

  await screen.findByRole('button', { name: 'Send code' });
  expect(clearDiskCache).toHaveBeenCalled();
});

it('lets staff change their own name', async () => {
  const staff = await createStaff(server.url, await createManager(server.url), []);
  await phone.startApp(staff, '/settings');

  await pressButton(/Zhou Qiang/);
  await pressButton('Edit');
  await enterText('Name', '周强');
  await pressButton('Save');

  expect(await screen.findByText('周强')).toBeOnTheScreen();
});

it('saves the name and time zone of the organisation', async () => {
  const manager = await createManager(server.url);
  await phone.startApp(manager, '/settings');

  await pressButton(/Organisation details/);
  await enterText('Organisation name', 'Lakeside Homes');
  await pressButton('Time zone, Beijing');
  await pressControl('radio', /Tokyo/);
  await pressButton('Save');

  expect(await screen.findByText('Lakeside Homes')).toBeOnTheScreen();
  expect((await manager.http.get('/sync')).data.profile.organisation.timeZone).toBe('Asia/Tokyo');
});

it('locks the time zone once door access is issued', async () => {
  const manager = await createManager(server.url);
  await manager.createTenancy();

  await phone.startApp(manager, '/organisation/edit');

  expect(await screen.findByRole('button', { name: 'Time zone, Beijing' })).toBeDisabled();
});

it('remembers the appearance after a restart', async () => {
  await phone.startApp(await createManager(server.url), '/settings');
  await pressButton(/Appearance/);
  await pressControl('radio', 'Dark');

  await phone.restartApp('/settings');

  expect(await screen.findByText('Dark')).toBeOnTheScreen();
});

it('gets messages in a language that was chosen offline', async () => {
  const manager = await createManager(server.url);
  await phone.startApp(manager, '/settings');
  await screen.findByText('Up to date');
  phone.goOffline();
  await pressButton(/Language/);
  await pressControl('radio', '简体中文');
  await screen.findByText('员工与设置');

  await act(async () => phone.goOnline());

  await waitFor(async () => {
    await createInvitation(manager.session.address);
    expect((await manager.http.get('/dev/messages')).data.at(-1).body).toContain('邀请您加入');
  });
});
