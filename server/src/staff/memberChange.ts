import { type ActivityAction, assertPermission, type Member } from '@lintel/domain';

import type { Dependencies } from '../dependencies';
import { reloadActiveMember } from '../records/activeMember';
import { changeOrganisation, type OrganisationChange } from '../records/changeOrganisation';
import { writeAuditEvent } from '../records/writeAuditEvent';

export interface MemberChange extends OrganisationChange {
  /** The requester, as read under the organisation's lock. */
  actor: Member;
  logActivity: (action: ActivityAction, recordId: string, subjectName: string) => Promise<void>;
}

export function changeAsMember<Result>(
  { database, clock }: Dependencies,
  requester: Member,
  applyChange: (change: MemberChange) => Promise<Result>,
): Promise<Result> {
  return changeOrganisation(database, requester.orgId, async (change) => {
    const { member: actor } = await reloadActiveMember(change.transaction, requester);
    return applyChange({
      ...change,
      actor,
      logActivity(action, recordId, name) {
        const subject = { recordId, communityId: null, roomId: null, name };
        return writeAuditEvent(change.transaction, actor, action, subject, clock.getNow());
      },
    });
  });
}

/** Checks the permission under the lock, so a manager who was demoted a moment ago changes nothing. */
export function changeAsManager<Result>(
  dependencies: Dependencies,
  requester: Member,
  applyChange: (change: MemberChange) => Promise<Result>,
): Promise<Result> {
  return changeAsMember(dependencies, requester, (change) => {
    assertPermission(change.actor, 'manageOrganisation');
    return applyChange(change);
  });
}
