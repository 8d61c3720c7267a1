import type { Member } from '@lintel/domain';

import { upsertUser } from '../../server/src/auth/accounts';
import { changeOrganisation } from '../../server/src/records/changeOrganisation';
import { addMember } from '../../server/src/staff/addMember';
import { sendInvitation } from '../../server/src/staff/sentInvitations';
import { TEST_LOGINS } from '../testLogins';
import type { SeedContext, SeededRoom } from './seedContext';

/** Adds two staff members and an invitation. Returns the staff login's member, whose scope is the first community. */
export async function seedStaff(
  { devServer: { app, dependencies }, manager }: SeedContext,
  rooms: SeededRoom[],
): Promise<Member> {
  async function addStaff(address: string, displayName: string, communityIds: string[]): Promise<Member> {
    const user = await upsertUser(dependencies, address, 'en');
    return changeOrganisation(dependencies.database, manager.orgId, (change) =>
      addMember(change, { userId: user.id, displayName, role: 'staff', communityIds }),
    );
  }

  const communityIds = [...new Set(rooms.map((room) => room.communityId))];
  await addStaff('sun.lei@example.com', 'Sun Lei', communityIds.slice(1));
  await sendInvitation(
    dependencies,
    manager,
    { email: 'yang.fan@example.com', displayName: 'Yang Fan', role: 'staff', communityIds: communityIds.slice(-1) },
    app.log,
  );
  return addStaff(TEST_LOGINS.staff, 'Zhou Qiang', communityIds.slice(0, 1));
}
