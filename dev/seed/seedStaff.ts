import type { Member } from '@lintel/domain';

import { upsertUser } from '../../server/src/auth/accounts';
import { changeOrganisation } from '../../server/src/records/changeOrganisation';
import { addMember } from '../../server/src/staff/addMember';
import { TEST_LOGINS } from '../testLogins';
import type { SeedContext, SeededRoom } from './seedContext';

/** Returns the member of the staff login, whose scope is the first community. */
export async function seedStaff(
  { devServer: { dependencies }, manager }: SeedContext,
  rooms: SeededRoom[],
): Promise<Member> {
  const user = await upsertUser(dependencies, TEST_LOGINS.staff, 'en');
  const communityIds = rooms.slice(0, 1).map((room) => room.communityId);
  return changeOrganisation(dependencies.database, manager.orgId, (change) =>
    addMember(change, { userId: user.id, displayName: 'Zhou Qiang', role: 'staff', communityIds }),
  );
}
