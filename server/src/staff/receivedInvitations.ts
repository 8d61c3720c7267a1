import { DomainError, type Member } from '@lintel/domain';

import type { User } from '../auth/accounts';
import type { Database } from '../database/connectDatabase';
import type { Dependencies } from '../dependencies';
import { changeOrganisation } from '../records/changeOrganisation';
import { writeAuditEvent } from '../records/writeAuditEvent';
import { addMember } from './addMember';

function createNotFoundError(invitationId: string): DomainError {
  return new DomainError('not_found', `the account has no invitation ${invitationId}`);
}

/** Returns the deleted invitation. One that is addressed to another user is not found. */
export function deleteReceivedInvitation(database: Database, user: User, invitationId: string) {
  return database
    .deleteFrom('invitations')
    .where('id', '=', invitationId)
    .where('address', '=', user.address)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError(invitationId));
}

export async function acceptInvitation(
  { database, clock }: Dependencies,
  user: User,
  invitationId: string,
): Promise<Member> {
  const { orgId } = await database
    .selectFrom('invitations')
    .select('orgId')
    .where('id', '=', invitationId)
    .where('address', '=', user.address)
    .executeTakeFirstOrThrow(() => createNotFoundError(invitationId));

  return changeOrganisation(database, orgId, async (change) => {
    const now = clock.getNow();
    const invitation = await deleteReceivedInvitation(change.transaction, user, invitationId);
    const { displayName, role, communityIds, expiresAt } = invitation;
    if (expiresAt <= now) {
      throw new DomainError('invitation_expired', `invitation ${invitationId} expired at ${expiresAt}`);
    }
    const member = await addMember(change, { userId: user.id, displayName, role, communityIds });
    const subject = { recordId: member.id, communityId: null, roomId: null, name: displayName };
    await writeAuditEvent(change.transaction, member, 'acceptInvitation', subject, now);
    return member;
  });
}
