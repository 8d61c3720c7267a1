import type { Member, Timestamp } from '@lintel/domain';

import type { Database } from '../database/connectDatabase';
import { writeAuditEvent } from '../records/writeAuditEvent';

/** The subject of an import or an export is the organisation itself. */
export async function writeLedgerAuditEvent(
  database: Database,
  member: Member,
  action: 'importLedger' | 'exportLedger',
  now: Timestamp,
): Promise<void> {
  const { name } = await database
    .selectFrom('organisations')
    .select('name')
    .where('id', '=', member.orgId)
    .executeTakeFirstOrThrow();
  await writeAuditEvent(
    database,
    member,
    action,
    { recordId: member.orgId, communityId: null, roomId: null, name },
    now,
  );
}
