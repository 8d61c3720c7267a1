import { hash } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { createManager, createStaff, createTestClient, signIn } from '../../../test/support/testClient';
import { SECONDS_PER_DAY } from '../clock';
import { getUserLanguage } from './accounts';

const server = setUpTestServer();

describe('a session', () => {
  it('is stored as the hash of its token', async () => {
    const { session } = await signIn(server.url);

    const rows = await server.database
      .selectFrom('sessions')
      .selectAll()
      .where('userId', '=', session.userId)
      .execute();

    expect(rows).toMatchObject([{ tokenHash: hash('sha256', session.token) }]);
    expect(JSON.stringify(rows)).not.toContain(session.token);
  });

  it('does not accept the stored hash as a token', async () => {
    const { session } = await signIn(server.url);

    const { status } = await createTestClient(server.url, { token: hash('sha256', session.token) }).http.get(
      '/account',
    );

    expect(status).toBe(401);
  });

  it('ends on sign-out, on that phone only', async () => {
    const firstPhone = await signIn(server.url);
    const secondPhone = await signIn(server.url, firstPhone.session.address);

    await firstPhone.http.post('/auth/sign-out', {});

    expect((await firstPhone.http.get('/account')).status).toBe(401);
    expect((await secondPhone.http.get('/account')).status).toBe(200);
  });

  it('ends after 90 idle days', async () => {
    const { http } = await signIn(server.url);
    server.advanceTime(90 * SECONDS_PER_DAY);

    expect((await http.get('/account')).status).toBe(401);
  });

  it('is extended by a request', async () => {
    const { http } = await signIn(server.url);
    server.advanceTime(89 * SECONDS_PER_DAY);
    await http.get('/account');
    server.advanceTime(89 * SECONDS_PER_DAY);

    expect((await http.get('/account')).status).toBe(200);
  });
});

it('stores the language of an account', async () => {
  const { http, session } = await signIn(server.url);

  await http.patch('/account', { language: 'zh' });

  expect(await getUserLanguage(server.database, session.userId)).toBe('zh');
});

describe('an account in two organisations', () => {
  async function createTwoMemberships() {
    const owner = await createManager(server.url, { name: 'Zhou Lettings' });
    const employer = await createManager(server.url);
    const employee = await createStaff(server.url, employer, [], { email: owner.session.address });
    return { owner, employer, employee };
  }

  it('gets a token for the organisation that it switches to', async () => {
    const { owner, employee } = await createTwoMemberships();

    const { data: session } = await employee.http.post('/auth/switch', { memberId: owner.session.memberId });

    const { data } = await createTestClient(server.url, session).http.get('/sync');
    expect(data.profile.organisation.name).toBe('Zhou Lettings');
  });

  it('does not carry its manager role into the other organisation', async () => {
    const { employee } = await createTwoMemberships();

    expect((await employee.http.get('/activity')).status).toBe(403);
  });

  it('signs in to the organisation that it used last', async () => {
    const { employee } = await createTwoMemberships();

    const { session } = await signIn(server.url, employee.session.address);

    expect(session.memberId).toBe(employee.session.memberId);
  });

  it('signs in to the other organisation after a deactivation', async () => {
    const { owner, employer, employee } = await createTwoMemberships();
    await employer.http.patch(`/members/${employee.session.memberId}`, { active: false });

    const { session } = await signIn(server.url, employee.session.address);

    expect(session.memberId).toBe(owner.session.memberId);
  });
});

it('gives a deactivated member who signs in again a token that reads nothing', async () => {
  const manager = await createManager(server.url);
  const staff = await createStaff(server.url, manager, []);
  await manager.http.patch(`/members/${staff.session.memberId}`, { active: false });

  const { http, session } = await signIn(server.url, staff.session.address);

  expect(session).toMatchObject({ memberships: [], deactivatedMemberships: [{ organisationName: 'Anju Apartments' }] });
  expect((await http.get('/sync')).data.errorCode).toBe('member_deactivated');
});
