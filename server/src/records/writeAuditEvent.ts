import type { EditSubject, Member, Timestamp } from '@lintel/domain';

import type { Database } from '../database/connectDatabase';

export async function writeAuditEvent(
  database: Database,
  member: Member,
  action: string,
  { name: subjectName, ...subjectIds }: EditSubject,
  at: Timestamp,
): Promise<void> {
  await database
    .insertInto('auditEvents')
    .values({ orgId: member.orgId, memberId: member.id, action, ...subjectIds, subjectName, at })
    .execute();
}
