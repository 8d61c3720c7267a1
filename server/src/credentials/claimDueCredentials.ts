import { addSeconds, type Timestamp } from '@lintel/domain';
import { type Selectable, sql } from 'kysely';

import type { Database } from '../database/connectDatabase';
import type { Tables } from '../database/tables';

/** Longer than two consecutive DoorGateway timeouts, so that a claim expires only after its process has died. */
const CLAIM_SECONDS = 60;
const MAX_CALLS_IN_FLIGHT_PER_SITE = 50;

export type ClaimedCredential = Selectable<Tables['credentials']>;

/** Claims due credentials, revocations first. A claim is invisible to phones, so it stamps no version. */
export async function claimDueCredentials(database: Database, now: Timestamp): Promise<ClaimedCredential[]> {
  const isClaimed = sql`coalesce(locked_until > ${now}, false)`;
  const { rows } = await sql<ClaimedCredential>`
    with due as (
      select org_id, id, row_number() over (
        partition by org_id, door_site_id
        order by ${isClaimed} desc, state = 'revoking' and attempts = 0 desc, next_attempt_at
      ) as site_position
      from credentials where next_attempt_at <= ${now}
    ), claimable as (
      select org_id, id from credentials join due using (org_id, id)
      where site_position <= ${MAX_CALLS_IN_FLIGHT_PER_SITE} and next_attempt_at <= ${now} and not ${isClaimed}
      for update of credentials skip locked
    )
    update credentials set locked_until = ${addSeconds(now, CLAIM_SECONDS)}
    from claimable where (credentials.org_id, credentials.id) = (claimable.org_id, claimable.id)
    returning credentials.*
  `.execute(database);
  return rows;
}

/** `claims` come from one call of `claimDueCredentials`. A row that another worker has claimed since is skipped. */
export async function releaseClaims(database: Database, orgId: string, claims: ClaimedCredential[]): Promise<void> {
  const ids = claims.map(({ id }) => id);
  const expiries = claims.map(({ lockedUntil }) => lockedUntil);
  await sql`
    update credentials set locked_until = null
    where org_id = ${orgId} and id = any(${ids}) and locked_until = any(${expiries})
  `.execute(database);
}
