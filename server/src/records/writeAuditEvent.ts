import type { EditSubject, Member, Timestamp } from '@lintel/domain';

import type { Database } from '../database/connectDatabase';
import { executeSql } from '../database/executeSql';

export async function writeAuditEvent(
  database: Database,
  member: Member,
  action: string,
  { recordId, communityId, roomId, name }: EditSubject,
  at: Timestamp,
): Promise<void> {
  await executeSql(
    database,
    `insert into audit_events (org_id, member_id, action, record_id, community_id, room_id, subject_name, at)
     values ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [member.orgId, member.id, action, recordId, communityId, roomId, name, at],
  );
}
