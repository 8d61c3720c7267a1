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

export function listMemberships(database: Database, userId: string): Promise<Membership[]> {
  return database
    .selectFrom('members')
    .innerJoin('organisations', 'organisations.id', 'members.orgId')
    .select(['members.id as memberId', 'orgId', 'organisations.name as organisationName', 'role'])
    .where('userId', '=', userId)
    .where('active', '=', true)
    .orderBy('organisations.createdAt')
    .execute();
}

export async function getAccount(
  { database, clock }: Dependencies,
  user: User,
  memberId: string | null,
): Promise<Account> {
  const invitations = await database
    .selectFrom('invitations')
    .innerJoin('organisations', 'organisations.id', 'invitations.orgId')
    .select(['invitations.id', 'organisations.name as organisationName', 'role'])
    .where('address', '=', user.address)
    .where('expiresAt', '>', clock.getNow())
    .orderBy('expiresAt')
    .execute();
  const memberships = await listMemberships(database, user.id);
  return { userId: user.id, address: user.address, memberId, memberships, invitations };
}
