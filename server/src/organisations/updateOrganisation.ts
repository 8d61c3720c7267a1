import { DomainError, type Member, type OrganisationUpdate } from '@lintel/domain';

import type { Dependencies } from '../dependencies';
import { changeAsManager, type MemberChange } from '../staff/memberChange';

/** Doors hold validity instants that were computed in the present time zone. */
async function assertTimeZoneUnlocked({ transaction, orgId }: MemberChange): Promise<void> {
  const credential = await transaction
    .selectFrom('credentials')
    .select('id')
    .where('orgId', '=', orgId)
    .limit(1)
    .executeTakeFirst();
  if (credential) throw new DomainError('time_zone_locked', 'timeZone cannot change after a credential is issued');
}

export function updateOrganisation(
  dependencies: Dependencies,
  requester: Member,
  fields: OrganisationUpdate,
): Promise<void> {
  return changeAsManager(dependencies, requester, async (change) => {
    const { transaction, orgId, logActivity } = change;
    const before = await transaction
      .selectFrom('organisations')
      .select(['name', 'timeZone'])
      .where('id', '=', orgId)
      .executeTakeFirstOrThrow();
    const after = { ...before, ...fields };
    if (after.timeZone !== before.timeZone) {
      await assertTimeZoneUnlocked(change);
      await logActivity('changeTimeZone', orgId, after.timeZone);
    }
    if (after.name !== before.name) await logActivity('renameOrganisation', orgId, after.name);
    await transaction.updateTable('organisations').set(after).where('id', '=', orgId).execute();
  });
}
