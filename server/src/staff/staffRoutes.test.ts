import { describe, expect, it } from 'vitest';

import { buildCheckInPayload, buildCommunityPayload } from '../../../test/support/payloads';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { createManager, createStaff } from '../../../test/support/testClient';

const server = setUpTestServer();

function patchMember(requester, target, fields) {
  return requester.http.patch(`/members/${target.session.memberId}`, fields);
}

async function createTeam() {
  const manager = await createManager(server.url);
  const location = await manager.createRooms();
  return { manager, staff: await createStaff(server.url, manager, [location.communityId]), ...location };
}

describe('the next request of a member', () => {
  it('has the permissions of a new role', async () => {
    const { manager, staff } = await createTeam();

    await patchMember(manager, staff, { role: 'manager' });

    expect((await staff.sendEdit('createCommunity', buildCommunityPayload())).status).toBe(200);
  });

  it('cannot reach a community that left the scope', async () => {
    const { manager, staff, roomId } = await createTeam();

    await patchMember(manager, staff, { communityIds: [] });

    expect((await staff.sendEdit('checkInTenant', buildCheckInPayload(roomId))).status).toBe(404);
  });

  it('is refused after a deactivation', async () => {
    const { manager, staff } = await createTeam();

    await patchMember(manager, staff, { active: false });

    expect((await staff.http.get('/sync')).data.errorCode).toBe('member_deactivated');
  });

  it('has the previous scope after a reactivation', async () => {
    const { manager, staff, communityId } = await createTeam();
    await patchMember(manager, staff, { active: false });

    await patchMember(manager, staff, { active: true });

    expect((await staff.pullRecords()).communities).toMatchObject([{ id: communityId }]);
  });
});

describe('the next pull of a member', () => {
  it.each([
    [{ communityIds: [] }, true],
    [{ role: 'manager' }, true],
    [{ role: 'staff', displayName: 'Sun Lei' }, false],
  ])('after %o has requiresFullSync %s', async (fields, expected) => {
    const { manager, staff } = await createTeam();
    const { cursor } = (await staff.http.get('/sync')).data;

    await patchMember(manager, staff, fields);

    expect((await staff.http.get('/sync', { params: { cursor } })).data.requiresFullSync).toBe(expected);
  });

  it('holds no community id from the scope of a colleague', async () => {
    const { manager, staff, communityId } = await createTeam();
    const { communityId: hiddenId } = await manager.createRooms();
    await createStaff(server.url, manager, [communityId, hiddenId]);

    expect(JSON.stringify(await staff.pullRecords())).not.toContain(hiddenId);
  });

  it('holds no address, even of a manager who gave no name', async () => {
    const manager = await createManager(server.url, { displayName: undefined });
    const staff = await createStaff(server.url, manager, []);

    expect(JSON.stringify(await staff.pullRecords())).not.toContain('@');
  });
});

describe.each([{ role: 'staff' }, { active: false }])('the change %o', (fields) => {
  it('is refused for the last active manager', async () => {
    const manager = await createManager(server.url);
    const formerManager = await createStaff(server.url, manager, [], { role: 'manager' });
    await patchMember(manager, formerManager, { active: false });

    expect((await patchMember(manager, manager, fields)).data.errorCode).toBe('last_manager');
  });

  it('applies to one of two managers who make it for themselves at once', async () => {
    const first = await createManager(server.url);
    const second = await createStaff(server.url, first, [], { role: 'manager' });

    const responses = await Promise.all([patchMember(first, first, fields), patchMember(second, second, fields)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('applies to one of two managers who make it for each other at once', async () => {
    const first = await createManager(server.url);
    const second = await createStaff(server.url, first, [], { role: 'manager' });

    const responses = await Promise.all([patchMember(first, second, fields), patchMember(second, first, fields)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
  });
});

describe('a staff member', () => {
  it('can change their own name', async () => {
    const { manager, staff } = await createTeam();

    await patchMember(staff, staff, { displayName: '周强' });

    expect((await manager.pullRecord('members', staff.session.memberId)).displayName).toBe('周强');
  });

  it.each([{ role: 'manager' }, { communityIds: [] }, { active: false }, { displayName: '周强', role: 'manager' }])(
    'cannot set their own %o',
    async (fields) => {
      const { staff } = await createTeam();

      expect((await patchMember(staff, staff, fields)).status).toBe(403);
    },
  );
});
