import { addSeconds, DomainError, type Timestamp } from '@lintel/domain';
import { sql } from 'kysely';

import type { Database } from '../database/connectDatabase';

export interface RateLimit {
  /** What is counted, for the error message. */
  name: string;
  /** Whose requests are counted, such as an address. */
  subject: string;
  maxRequestCount: number;
  windowSeconds: number;
}

function getKey({ name, subject }: RateLimit): string {
  return `${name}:${subject}`;
}

/**
 * Counts one request, and throws `rate_limited` past the limit. The counter is in PostgreSQL, so
 * that it holds across server processes.
 */
export async function consumeRateLimit(database: Database, limit: RateLimit, now: Timestamp): Promise<void> {
  const isWindowOpen = sql`rate_limits.expires_at > ${now}`;
  const { requestCount, expiresAt } = await database
    .insertInto('rateLimits')
    .values({ key: getKey(limit), requestCount: 1, expiresAt: addSeconds(now, limit.windowSeconds) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        requestCount: sql`case when ${isWindowOpen} then rate_limits.request_count + 1 else 1 end`,
        expiresAt: sql`case when ${isWindowOpen} then rate_limits.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['requestCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (requestCount > limit.maxRequestCount) {
    throw new DomainError(
      'rate_limited',
      `the limit is ${limit.maxRequestCount} ${limit.name} in ${limit.windowSeconds} s`,
      {
        retryAfterSeconds: Math.ceil((Date.parse(expiresAt) - Date.parse(now)) / 1000),
      },
    );
  }
}

export async function resetRateLimit(database: Database, limit: RateLimit): Promise<void> {
  await database.deleteFrom('rateLimits').where('key', '=', getKey(limit)).execute();
}
