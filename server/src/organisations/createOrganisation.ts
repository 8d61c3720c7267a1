import { randomUUID } from 'node:crypto';

import type { Member } from '@lintel/domain';

import type { User } from '../auth/accounts';
import type { Dependencies } from '../dependencies';
import { lockOrganisation } from '../records/changeOrganisation';
import { addMember } from '../staff/addMember';

/** Returns the organisation's first manager, who is `user`. */
export function createOrganisation(
  { database, clock }: Dependencies,
  user: User,
  { name, timeZone, displayName = user.address }: { name: string; timeZone: string; displayName?: string },
): Promise<Member> {
  const id = randomUUID();
  return database.transaction().execute(async (transaction) => {
    await transaction.insertInto('organisations').values({ id, name, timeZone, createdAt: clock.getNow() }).execute();
    const change = await lockOrganisation(transaction, id);
    return addMember(change, { userId: user.id, displayName, role: 'manager', communityIds: [] });
  });
}
