import { randomUUID } from 'node:crypto';

import type { Language, Member } from '@lintel/domain';

import { getUserLanguage, type User } from '../auth/accounts';
import type { Dependencies } from '../dependencies';
import { lockOrganisation } from '../records/changeOrganisation';
import { addMember } from '../staff/addMember';

/** Every member sees a display name, so the default is not derived from the user's address. */
const DEFAULT_DISPLAY_NAMES: Record<Language, string> = { en: 'Manager', zh: '管理员' };

/** Returns the organisation's first manager, who is `user`. */
export function createOrganisation(
  { database, clock }: Dependencies,
  user: User,
  { name, timeZone, displayName }: { name: string; timeZone: string; displayName?: string },
): Promise<Member> {
  const id = randomUUID();
  return database.transaction().execute(async (transaction) => {
    await transaction.insertInto('organisations').values({ id, name, timeZone, createdAt: clock.getNow() }).execute();
    const change = await lockOrganisation(transaction, id);
    return addMember(change, {
      userId: user.id,
      displayName: displayName ?? DEFAULT_DISPLAY_NAMES[await getUserLanguage(transaction, user.id)],
      role: 'manager',
      communityIds: [],
    });
  });
}
