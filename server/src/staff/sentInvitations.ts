import { randomUUID } from 'node:crypto';

import {
  addSeconds,
  DomainError,
  getContactAddress,
  INVITATION_LIFETIME_DAYS,
  type InvitationRequest,
  type InvitationResponse,
  type Member,
  type SentInvitation,
} from '@lintel/domain';
import type { FastifyBaseLogger } from 'fastify';

import { getUserLanguage } from '../auth/accounts';
import { SECONDS_PER_DAY } from '../clock';
import type { Dependencies } from '../dependencies';
import { consumeRateLimit } from '../http/rateLimit';
import { describeError } from '../http/sendError';
import { assertAddressReachable, type Message, sendMessage } from '../sendMessage';
import { assertCommunitiesExist } from './assertCommunitiesExist';
import { buildInvitationMessage } from './buildInvitationMessage';
import { changeAsManager, type MemberChange } from './memberChange';

/** Counted per user, because one user can create any number of organisations. */
const DAILY_LIMIT = { name: 'invitations', maxRequestCount: 100, windowSeconds: SECONDS_PER_DAY };

async function assertNotMember({ transaction, orgId }: MemberChange, address: string): Promise<void> {
  const member = await transaction
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select('members.id')
    .where('orgId', '=', orgId)
    .where('address', '=', address)
    .executeTakeFirst();
  if (member) throw new DomainError('already_member', `the address belongs to member ${member.id}`);
}

/** Written in the invitee's language, or in the inviter's for an address without an account. */
async function composeMessage({ transaction, orgId, actor }: MemberChange, address: string): Promise<Message> {
  const organisation = await transaction
    .selectFrom('organisations')
    .select('name')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  const invitee = await transaction
    .selectFrom('users')
    .select('language')
    .where('address', '=', address)
    .executeTakeFirst();
  const language = invitee?.language ?? (await getUserLanguage(transaction, actor.userId));
  return buildInvitationMessage(language, actor.displayName, organisation.name);
}

/** Inviting an address again replaces its invitation's fields and restarts its lifetime. */
export async function sendInvitation(
  dependencies: Dependencies,
  requester: Member,
  request: InvitationRequest,
  logger: FastifyBaseLogger,
): Promise<InvitationResponse> {
  const { displayName, role, communityIds } = request;
  const address = getContactAddress(request);
  const now = dependencies.clock.getNow();
  const expiresAt = addSeconds(now, INVITATION_LIFETIME_DAYS * SECONDS_PER_DAY);
  const fields = { inviterId: requester.id, displayName, role, communityIds, expiresAt };

  const { id, message } = await changeAsManager(dependencies, requester, async (change) => {
    assertAddressReachable(dependencies, address);
    await assertCommunitiesExist(change, communityIds);
    await assertNotMember(change, address);
    await consumeRateLimit(change.transaction, { ...DAILY_LIMIT, subject: requester.userId }, now);
    const invitation = await change.transaction
      .insertInto('invitations')
      .values({ orgId: change.orgId, id: randomUUID(), address, ...fields })
      .onConflict((conflict) => conflict.columns(['address', 'orgId']).doUpdateSet(fields))
      .returning('id')
      .executeTakeFirstOrThrow();
    await change.logActivity('inviteMember', invitation.id, displayName);
    return { id: invitation.id, message: await composeMessage(change, address) };
  });

  try {
    await sendMessage(dependencies, address, message);
    return { id, isMessageSent: true };
  } catch (error) {
    logger.error({ error: describeError(error) }, 'invitation delivery failed');
    return { id, isMessageSent: false };
  }
}

export async function listSentInvitations({ database, clock }: Dependencies, orgId: string): Promise<SentInvitation[]> {
  const invitations = await database
    .selectFrom('invitations')
    .select(['id', 'address', 'displayName', 'role', 'communityIds', 'expiresAt'])
    .where('orgId', '=', orgId)
    .orderBy('expiresAt', 'desc')
    .execute();
  return invitations.map((invitation) => ({ ...invitation, isExpired: invitation.expiresAt <= clock.getNow() }));
}

export function withdrawInvitation(dependencies: Dependencies, requester: Member, invitationId: string): Promise<void> {
  return changeAsManager(dependencies, requester, async ({ transaction, orgId, logActivity }) => {
    const invitation = await transaction
      .deleteFrom('invitations')
      .where('orgId', '=', orgId)
      .where('id', '=', invitationId)
      .returning('displayName')
      .executeTakeFirst();
    if (!invitation) throw new DomainError('not_found', `the organisation has no invitation ${invitationId}`);
    await logActivity('withdrawInvitation', invitationId, invitation.displayName);
  });
}
