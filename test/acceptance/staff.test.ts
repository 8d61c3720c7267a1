import { FlashList } from '@shopify/flash-list';
import { act, screen, waitFor } from '@testing-library/react-native';

import { setUpPhone } from '../support/jest/setUpPhone';
import { enterText, pressButton, pressControl } from '../support/jest/userActions';
import { buildCheckInPayload } from '../support/payloads';
import { createEmailAddress, createManager, createStaff, signIn } from '../support/testClient';

const { server, phone } = setUpPhone();

async function createTeam() {
  const manager = await createManager(server.url);
  const maple = await manager.createRooms(['101'], { name: 'Maple Court' });
  const riverside = await manager.createRooms(['101'], { name: 'Riverside Gardens' });
  const staff = await createStaff(server.url, manager, [maple.communityId]);
  const updateStaff = (fields) => manager.http.patch(`/members/${staff.session.memberId}`, fields);
  return { manager, staff, maple, riverside, updateStaff };
}

async function createInvitation() {
  const manager = await createManager(server.url);
  const email = createEmailAddress();
  await manager.http.post('/invitations', { email, displayName: 'Yang Fan', role: 'staff', communityIds: [] });
  return { manager, email };
}

function syncPhone() {
  return act(async () => phone.goOnline());
}

function readStoredText() {
  return [...phone.device.storedValues.values()].join();
}

it('check 10: shows staff only their community, without a way to delete it', async () => {
  const { staff, maple } = await createTeam();
  await phone.startApp(staff, '/communities');

  expect(await screen.findByText('Maple Court')).toBeOnTheScreen();
  expect(screen.queryByText('Riverside Gardens')).toBeNull();
  expect(screen.queryByRole('button', { name: /Actions for|Delete/ })).toBeNull();
  await pressButton(/Maple Court/);
  await screen.findByText('101');
  expect(screen.queryByRole('button', { name: /Actions for|Delete/ })).toBeNull();
  expect((await staff.sendEdit('deleteCommunity', { communityId: maple.communityId })).status).toBe(403);
});

describe('the phone of a staff member', () => {
  it('drops a community that left the scope', async () => {
    const { staff, riverside, updateStaff } = await createTeam();
    await phone.startApp(staff, '/communities');
    await screen.findByText('Maple Court');

    await updateStaff({ communityIds: [riverside.communityId] });
    await syncPhone();

    expect(await screen.findByText('Riverside Gardens')).toBeOnTheScreen();
    expect(screen.queryByText('Maple Court')).toBeNull();
    expect(readStoredText()).not.toContain('Maple Court');
  });

  it('explains a deactivation and empties its cache', async () => {
    const { staff, updateStaff } = await createTeam();
    await phone.startApp(staff, '/communities');
    await screen.findByText('Maple Court');

    await updateStaff({ active: false });
    await syncPhone();

    expect(await screen.findByText('A manager of Anju Apartments has deactivated you.')).toBeOnTheScreen();
    expect(readStoredText()).not.toContain('Maple Court');
  });

  it('explains a deactivation after a new sign-in', async () => {
    const { staff, updateStaff } = await createTeam();
    await updateStaff({ active: false });

    await phone.startApp(await signIn(server.url, staff.session.address));

    expect(await screen.findByText('A manager of Anju Apartments has deactivated you.')).toBeOnTheScreen();
  });

  it('returns to Home after a reactivation', async () => {
    const { staff, updateStaff } = await createTeam();
    await updateStaff({ active: false });
    await phone.startApp(staff);
    await screen.findByText('Your access was turned off');

    await updateStaff({ active: true });
    await syncPhone();

    expect(await screen.findByRole('button', { name: 'Vacant, 1' })).toBeOnTheScreen();
  });

  it('offers no manager settings', async () => {
    const { staff } = await createTeam();

    await phone.startApp(staff, '/settings');

    await screen.findByText('Appearance');
    expect(screen.queryByText(/Invite|Activity log|Import and export|Organisation details/)).toBeNull();
  });
});

describe('a manager', () => {
  async function fillInInvitation() {
    await enterText('Name', 'Yang Fan');
    await enterText('Phone number', '13900139000');
    await pressControl('checkbox', 'Riverside Gardens');
  }

  it('invites staff to one community', async () => {
    const { manager, riverside } = await createTeam();
    await phone.startApp(manager, '/settings');

    await pressButton('Invite');
    await fillInInvitation();
    await pressButton('Send invitation');

    expect(await screen.findByText('Invited')).toBeOnTheScreen();
    expect((await manager.http.get('/invitations')).data).toMatchObject([
      { address: '+8613900139000', displayName: 'Yang Fan', role: 'staff', communityIds: [riverside.communityId] },
    ]);
  });

  it('keeps an invitation that cannot be sent offline', async () => {
    const { manager } = await createTeam();
    await phone.startApp(manager, '/staff/invite');
    await fillInInvitation();

    phone.goOffline();
    await pressButton('Send invitation');

    expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Yang Fan');
  });

  it('renews an expired invitation by sending it again', async () => {
    const { manager, email } = await createInvitation();
    await server.setClockOffset(15 * 24 * 3600);
    await phone.startApp(manager, '/settings');
    await screen.findByText('Expired');

    await pressButton(/Yang Fan/);
    await pressButton('Send again');

    expect(await screen.findByText('Invitation sent to Yang Fan')).toBeOnTheScreen();
    expect((await manager.http.get('/invitations')).data).toMatchObject([{ address: email, isExpired: false }]);
  });

  it('withdraws an invitation', async () => {
    const { manager } = await createInvitation();
    await phone.startApp(manager, '/settings');

    await pressButton(/Yang Fan/);
    await pressButton('Withdraw invitation');
    await screen.findByText('Withdraw invitation?');
    await pressButton('Withdraw invitation');

    expect(await screen.findByText('Invite your first colleague')).toBeOnTheScreen();
  });

  it('adds a community to the scope of a member', async () => {
    const { manager, staff } = await createTeam();
    await phone.startApp(manager, `/staff/${staff.session.memberId}`);

    await pressButton('Edit');
    await pressControl('checkbox', 'Riverside Gardens');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Riverside Gardens/ })).toBeOnTheScreen();
    expect((await staff.pullRecords()).communities).toHaveLength(2);
  });

  it('deactivates a member', async () => {
    const { manager, staff } = await createTeam();
    await phone.startApp(manager, `/staff/${staff.session.memberId}`);

    await pressButton('Deactivate');
    await pressButton('Deactivate now');

    expect(await screen.findByText('Deactivated')).toBeOnTheScreen();
    await waitFor(async () => expect((await staff.http.get('/sync')).status).toBe(403));
  });

  it('reactivates a member', async () => {
    const { manager, staff, updateStaff } = await createTeam();
    await updateStaff({ active: false });
    await phone.startApp(manager, `/staff/${staff.session.memberId}`);

    await pressButton('Reactivate');

    expect(await screen.findByText('Zhou Qiang has access again')).toBeOnTheScreen();
    expect(screen.queryByText('Deactivated')).toBeNull();
  });

  it('reads the activity of one member in plain sentences', async () => {
    const { manager, staff, maple } = await createTeam();
    await staff.applyEdit('checkInTenant', buildCheckInPayload(maple.roomId));
    await phone.startApp(manager, '/activity');
    await screen.findByText('Lin Wei invited Zhou Qiang');

    await pressButton('Everyone');
    await pressControl('radio', 'Zhou Qiang');

    expect(await screen.findByText('Zhou Qiang checked in Li Na')).toBeOnTheScreen();
    expect(screen.queryByText('Lin Wei invited Zhou Qiang')).toBeNull();
  });
});

describe('the activity log', () => {
  it('appends the next page of older events', async () => {
    const manager = await createManager(server.url);
    for (let eventIndex = 0; eventIndex < 51; eventIndex++) {
      await manager.http.patch('/organisation', { name: `Name ${eventIndex}` });
    }
    await phone.startApp(manager, '/activity');
    await screen.findByText('Lin Wei renamed the organisation to Name 50');

    await pressButton('Show older');

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Show older' })).toBeNull());
    // FlashList renders only the rows in view, so the test reads its data.
    const events = screen.UNSAFE_getByType(FlashList).props.data;
    expect(events).toHaveLength(51);
    expect(events.at(-1).subjectName).toBe('Name 0');
  });

  it('names a time zone by its city', async () => {
    const manager = await createManager(server.url);
    await manager.http.patch('/organisation', { timeZone: 'Asia/Tokyo' });

    await phone.startApp(manager, '/activity');

    expect(await screen.findByText('Lin Wei changed the time zone to Tokyo')).toBeOnTheScreen();
  });
});
