import { describe, expect, it, vi } from 'vitest';

import { setUpTestServer } from '../../../test/support/setUpTestServer';
import {
  createEmailAddress,
  createManager,
  createStaff,
  createTestClient,
  signIn,
} from '../../../test/support/testClient';
import { SECONDS_PER_DAY } from '../clock';
import { deleteExpiredRows } from '../database/deleteExpiredRows';

const server = setUpTestServer();

function buildInvitation(overrides = {}) {
  return { email: createEmailAddress(), displayName: 'Zhou Qiang', role: 'staff', communityIds: [], ...overrides };
}

async function createInvitation() {
  const manager = await createManager(server.url);
  const { communityId } = await manager.createRooms();
  const request = buildInvitation({ communityIds: [communityId] });
  const { data } = await manager.http.post('/invitations', request);
  const invitee = await signIn(server.url, request.email);
  return { manager, invitee, request, id: data.id, path: `/invitations/${data.id}` };
}

describe('POST /invitations', () => {
  it('sends an e-mail that names the inviter and the organisation', async () => {
    const manager = await createManager(server.url);
    const request = buildInvitation();

    await manager.http.post('/invitations', request);

    expect(server.messages.at(-1)).toEqual({
      channel: 'email',
      recipient: request.email,
      body: expect.stringContaining('Lin Wei has invited you to join Anju Apartments'),
    });
  });

  it('sends an SMS to a phone number', async () => {
    const manager = await createManager(server.url);

    await manager.http.post('/invitations', buildInvitation({ email: undefined, phone: '139 0013 9000' }));

    expect(server.messages.at(-1)).toMatchObject({ channel: 'sms', recipient: '+8613900139000' });
  });

  it('writes in the language of an existing account', async () => {
    const manager = await createManager(server.url);
    const { session } = await signIn(server.url, createEmailAddress(), 'zh');

    await manager.http.post('/invitations', buildInvitation({ email: session.address }));

    expect(server.messages.at(-1).body).toContain('邀请您加入');
  });

  it('keeps the invitation and says so when delivery fails', async () => {
    const manager = await createManager(server.url);
    vi.spyOn(server.dependencies.emailSender, 'send').mockRejectedValueOnce(new Error('SMTP connection refused'));

    const { data } = await manager.http.post('/invitations', buildInvitation());

    expect(data.isMessageSent).toBe(false);
    expect((await manager.http.get('/invitations')).data).toMatchObject([{ id: data.id }]);
  });

  it('replaces the earlier invitation of the same address', async () => {
    const { manager, request, id } = await createInvitation();

    await manager.http.post('/invitations', { ...request, email: request.email.toUpperCase(), role: 'manager' });

    expect((await manager.http.get('/invitations')).data).toMatchObject([{ id, role: 'manager' }]);
  });

  it('refuses the address of a member', async () => {
    const manager = await createManager(server.url);

    const { data } = await manager.http.post('/invitations', buildInvitation({ email: manager.session.address }));

    expect(data.errorCode).toBe('already_member');
  });

  it('refuses the 101st invitation of a day', async () => {
    const manager = await createManager(server.url);
    const request = buildInvitation({ email: undefined, phone: '13900139000' });
    for (let count = 0; count < 100; count += 1) await manager.http.post('/invitations', request);

    expect((await manager.http.post('/invitations', request)).data.errorCode).toBe('rate_limited');
  });
});

describe('an invitation', () => {
  it('is listed when the invitee signs in', async () => {
    const { invitee, id } = await createInvitation();

    expect(invitee.session.invitations).toEqual([
      { id, organisationName: 'Anju Apartments', inviterName: 'Lin Wei', role: 'staff' },
    ]);
  });

  it('gives its name, role and scope to the invitee who accepts', async () => {
    const { invitee, path, request } = await createInvitation();

    const { data: session } = await invitee.http.post(`${path}/accept`);

    const member = await createTestClient(server.url, session).pullRecord('members', session.memberId);
    expect(member).toMatchObject({ displayName: 'Zhou Qiang', role: 'staff', communityIds: request.communityIds });
  });

  it('creates one member when it is accepted twice at once', async () => {
    const { invitee, path } = await createInvitation();

    const responses = await Promise.all([invitee.http.post(`${path}/accept`), invitee.http.post(`${path}/accept`)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
  });

  it('can be accepted by an account that already has an organisation', async () => {
    const { invitee, path } = await createInvitation();
    const { data: ownSession } = await invitee.http.post('/organisations', { name: 'Own', timeZone: 'Asia/Shanghai' });

    const { data } = await createTestClient(server.url, ownSession).http.post(`${path}/accept`);

    expect(data.memberships).toHaveLength(2);
  });

  it('is removed when the invitee declines', async () => {
    const { manager, invitee, path } = await createInvitation();

    await invitee.http.post(`${path}/decline`);

    expect((await manager.http.get('/invitations')).data).toEqual([]);
  });

  it('cannot be accepted after it is withdrawn', async () => {
    const { manager, invitee, path } = await createInvitation();

    await manager.http.delete(path);

    expect((await invitee.http.post(`${path}/accept`)).status).toBe(404);
  });

  it.each([{ active: false }, { role: 'staff' }])('is withdrawn when its sender is changed to %o', async (fields) => {
    const { manager, invitee, path } = await createInvitation();
    const secondManager = await createStaff(server.url, manager, [], { role: 'manager' });

    await secondManager.http.patch(`/members/${manager.session.memberId}`, fields);

    expect((await invitee.http.post(`${path}/accept`)).status).toBe(404);
  });

  it.each([
    [14 * SECONDS_PER_DAY - 1, 200],
    [14 * SECONDS_PER_DAY, 410],
  ])('accepted after %i s answers %i', async (secondCount, expectedStatus) => {
    const { invitee, path } = await createInvitation();

    server.advanceTime(secondCount);

    expect((await invitee.http.post(`${path}/accept`)).status).toBe(expectedStatus);
  });

  it('is listed only for managers once it has expired', async () => {
    const { manager, invitee } = await createInvitation();

    server.advanceTime(14 * SECONDS_PER_DAY);
    await deleteExpiredRows(server.database, server.getNow());

    expect((await invitee.http.get('/account')).data.invitations).toEqual([]);
    expect((await manager.http.get('/invitations')).data).toMatchObject([{ isExpired: true }]);
  });

  it('is deleted 30 days after it expired', async () => {
    const { manager } = await createInvitation();

    server.advanceTime(44 * SECONDS_PER_DAY);
    await deleteExpiredRows(server.database, server.getNow());

    expect((await manager.http.get('/invitations')).data).toEqual([]);
  });
});
