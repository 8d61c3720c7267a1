import {
  type ActivityAction,
  assertPermission,
  DomainError,
  isActiveManager,
  isLastActiveManager,
  type Member,
  type MemberUpdate,
} from '@lintel/domain';

import type { Dependencies } from '../dependencies';
import { RECORD_COLUMNS } from '../records/recordColumns';
import { writeRecords } from '../records/writeRecords';
import { assertCommunitiesExist } from './assertCommunitiesExist';
import { changeAsMember, type MemberChange } from './memberChange';

function hasSameScope(before: Member, after: Member): boolean {
  const previousIds = new Set(before.communityIds);
  return previousIds.size === after.communityIds.length && after.communityIds.every((id) => previousIds.has(id));
}

function listAccessChanges(before: Member, after: Member): ActivityAction[] {
  const actions: ActivityAction[] = [];
  if (before.role !== after.role) actions.push(after.role === 'manager' ? 'promoteMember' : 'demoteMember');
  if (after.role === 'staff' && !hasSameScope(before, after)) actions.push('changeMemberScope');
  if (before.active !== after.active) actions.push(after.active ? 'reactivateMember' : 'deactivateMember');
  return actions;
}

/** Makes the member's phones replace their caches at the next pull. */
async function invalidateSyncCursors({ transaction, orgId }: MemberChange, memberId: string): Promise<void> {
  await transaction
    .updateTable('members')
    .set((expression) => ({ scopeVersion: expression('scopeVersion', '+', 1) }))
    .where('orgId', '=', orgId)
    .where('id', '=', memberId)
    .execute();
}

/** Any member may change their own `displayName`. Every other change needs a manager. */
export function updateMember(
  dependencies: Dependencies,
  requester: Member,
  memberId: string,
  fields: MemberUpdate,
): Promise<Member> {
  return changeAsMember(dependencies, requester, async (change) => {
    const { transaction, orgId, actor, logActivity } = change;
    const members = await transaction
      .selectFrom('members')
      .select(RECORD_COLUMNS.members)
      .where('orgId', '=', orgId)
      .execute();
    const before = members.find(({ id }) => id === memberId);
    if (!before) throw new DomainError('not_found', `the organisation has no member ${memberId}`);

    const isOwnRename = memberId === actor.id && Object.keys(fields).every((field) => field === 'displayName');
    if (!isOwnRename) assertPermission(actor, 'manageOrganisation');
    await assertCommunitiesExist(change, fields.communityIds ?? []);

    const after = { ...before, ...fields };
    if (!isActiveManager(after)) {
      if (isLastActiveManager(before, members)) {
        throw new DomainError('last_manager', `member ${memberId} is the only active manager`);
      }
      // Otherwise a former manager could return through an invitation to a second address.
      await transaction
        .deleteFrom('invitations')
        .where('orgId', '=', orgId)
        .where('inviterId', '=', memberId)
        .execute();
    }
    await writeRecords(change, { updated: { members: [after] } });

    const accessChanges = listAccessChanges(before, after);
    if (accessChanges.length > 0) await invalidateSyncCursors(change, memberId);
    if (before.displayName !== after.displayName) await logActivity('renameMember', memberId, after.displayName);
    for (const action of accessChanges) await logActivity(action, memberId, after.displayName);
    return after;
  });
}
