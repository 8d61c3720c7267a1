import { addSeconds, type Timestamp } from '@lintel/domain';

import { SECONDS_PER_DAY } from '../clock';
import type { Database } from './connectDatabase';

/** Managers can see and resend an expired invitation for this long. */
const EXPIRED_INVITATION_RETENTION_SECONDS = 30 * SECONDS_PER_DAY;

export async function deleteExpiredRows(database: Database, now: Timestamp): Promise<void> {
  for (const table of ['sessions', 'verificationCodes', 'rateLimits'] as const) {
    await database.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  await database
    .deleteFrom('invitations')
    .where('expiresAt', '<=', addSeconds(now, -EXPIRED_INVITATION_RETENTION_SECONDS))
    .execute();
  await database
    .deleteFrom('photos')
    .where('kind', 'is', null)
    .where('uploadedAt', '<=', addSeconds(now, -SECONDS_PER_DAY))
    .execute();
}
