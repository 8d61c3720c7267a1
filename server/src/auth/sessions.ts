import { hash, randomBytes } from 'node:crypto';

import { addSeconds, type Member, type Membership, type SessionResponse, type Timestamp } from '@lintel/domain';

import { SECONDS_PER_DAY } from '../clock';
import type { Database } from '../database/connectDatabase';
import { executeSql } from '../database/executeSql';
import type { Dependencies } from '../dependencies';
import { getAccount, type User } from './accounts';

/** A session ends after this long without a request. */
const IDLE_LIFETIME_SECONDS = 90 * SECONDS_PER_DAY;

export interface Session {
  tokenHash: string;
  user: User;
  member: Member | null;
}

/** Issues a token that acts as `membership`, or as the bare user when that is null. */
export async function createSession(
  dependencies: Dependencies,
  user: User,
  membership: Pick<Membership, 'orgId' | 'memberId'> | null,
): Promise<SessionResponse> {
  const { database, clock } = dependencies;
  const token = randomBytes(32).toString('base64url');
  const memberId = membership?.memberId ?? null;
  await database
    .insertInto('sessions')
    .values({
      tokenHash: hash('sha256', token),
      userId: user.id,
      orgId: membership?.orgId,
      memberId,
      expiresAt: addSeconds(clock.getNow(), IDLE_LIFETIME_SECONDS),
    })
    .execute();
  await database.updateTable('users').set({ lastMemberId: memberId }).where('id', '=', user.id).execute();
  return { token, ...(await getAccount(dependencies, user, memberId)) };
}

/** Reads the session with its member's present role, scope and `active`, and extends its lifetime. */
export async function findSession({ database, clock }: Dependencies, token: string): Promise<Session | null> {
  const tokenHash = hash('sha256', token);
  const now = clock.getNow();
  const [row] = await executeSql<User & { expiresAt: Timestamp; member: Member | null }>(
    database,
    `select users.id, address, expires_at, (
       select json_build_object('id', id, 'orgId', org_id, 'userId', user_id, 'displayName', display_name,
         'role', role, 'communityIds', community_ids, 'active', active)
       from members where org_id = sessions.org_id and id = sessions.member_id
     ) as member
     from sessions join users on users.id = sessions.user_id
     where token_hash = $1 and expires_at > $2`,
    [tokenHash, now],
  );
  if (!row) return null;

  // Extending at most once a day keeps most requests free of writes.
  if (row.expiresAt < addSeconds(now, IDLE_LIFETIME_SECONDS - SECONDS_PER_DAY)) {
    const expiresAt = addSeconds(now, IDLE_LIFETIME_SECONDS);
    await database.updateTable('sessions').set({ expiresAt }).where('tokenHash', '=', tokenHash).execute();
  }
  return { tokenHash, user: { id: row.id, address: row.address }, member: row.member };
}

export async function deleteSession(database: Database, { tokenHash }: Session): Promise<void> {
  await database.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}
