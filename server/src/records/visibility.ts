import type { Member, TableName } from '@lintel/domain';
import { type RawBuilder, sql } from 'kysely';

/** The SQL condition for the rows of `table` that `member` may see. Edits and pulls both use it. */
export function buildVisibilityCondition(table: TableName, member: Member): RawBuilder<unknown> {
  const conditions = [sql`org_id = ${member.orgId}`];
  if (table === 'notifications') conditions.push(sql`member_id = ${member.id}`);
  if (member.role === 'staff' && table !== 'members') {
    const scopeColumn = sql.ref(table === 'communities' ? 'id' : 'communityId');
    conditions.push(sql`${scopeColumn} = any(${member.communityIds})`);
  }
  return sql.join(conditions, sql` and `);
}
