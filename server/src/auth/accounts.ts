import { randomUUID } from 'node:crypto';

import type { Account, Language, Membership } from '@lintel/domain';

import type { Database } from '../database/connectDatabase';
import type { Dependencies } from '../dependencies';

export const DEFAULT_LANGUAGE: Language = 'zh';

export interface User {
  id: string;
  address: string;
}

/** Creates the user on the first sign-in. An undefined `language` keeps the stored one. */
export function upsertUser({ database, clock }: Dependencies, address: string, language?: Language) {
  return database
    .insertInto('users')
    .values({ id: randomUUID(), address, language: language ?? DEFAULT_LANGUAGE, createdAt: clock.getNow() })
    .onConflict((conflict) => conflict.column('address').doUpdateSet({ address, language }))
    .returning(['id', 'address', 'lastMemberId'])
    .executeTakeFirstOrThrow();
}

export async function getUserLanguage(database: Database, userId: string): Promise<Language> {
  const user = await database.selectFrom('users').select('language').where('id', '=', userId).executeTakeFirstOrThrow();
  return user.language;
}

function selectMemberships(database: Database, userId: string) {
  return database
    .selectFrom('members')
    .innerJoin('organisations', 'organisations.id', 'members.orgId')
    .select(['members.id as memberId', 'orgId', 'organisations.name as organisationName', 'role'])
    .where('userId', '=', userId)
    .orderBy('organisations.createdAt');
}

export function listMemberships(database: Database, userId: string): Promise<Membership[]> {
  return selectMemberships(database, userId).where('active', '=', true).execute();
}

/**
 * The membership that a sign-in opens: an active one before a deactivated one, and then the one
 * used last. A token for a deactivated one reads nothing, but lets the app say why.
 */
export async function findDefaultMembership(
  database: Database,
  user: { id: string; lastMemberId: string | null },
): Promise<Membership | null> {
  const memberships = await selectMemberships(database, user.id).select('active').execute();
  const activeMemberships = memberships.filter(({ active }) => active);
  const candidates = activeMemberships.length > 0 ? activeMemberships : memberships;
  return candidates.find(({ memberId }) => memberId === user.lastMemberId) ?? candidates[0] ?? null;
}

export async function getAccount(
  { database, clock }: Dependencies,
  user: User,
  memberId: string | null,
): Promise<Account> {
  const invitations = await database
    .selectFrom('invitations')
    .innerJoin('organisations', 'organisations.id', 'invitations.orgId')
    .innerJoin('members', (join) =>
      join.onRef('members.orgId', '=', 'invitations.orgId').onRef('members.id', '=', 'inviterId'),
    )
    .select([
      'invitations.id',
      'organisations.name as organisationName',
      'members.displayName as inviterName',
      'invitations.role',
    ])
    .where('address', '=', user.address)
    .where('expiresAt', '>', clock.getNow())
    .orderBy('expiresAt')
    .execute();
  const memberships = await listMemberships(database, user.id);
  const deactivatedMemberships = await selectMemberships(database, user.id).where('active', '=', false).execute();
  return { userId: user.id, address: user.address, memberId, memberships, deactivatedMemberships, invitations };
}
