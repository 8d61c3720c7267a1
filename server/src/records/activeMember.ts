import { DomainError, type Member } from '@lintel/domain';

import type { Database } from '../database/connectDatabase';
import { executeSql } from '../database/executeSql';
import { RECORD_COLUMNS } from './recordColumns';
import { toSqlIdentifier } from './recordSql';

const SELECT_MEMBER = `select ${RECORD_COLUMNS.members.map(toSqlIdentifier).join(', ')}, scope_version
  from members where org_id = $1 and id = $2`;

export function assertMemberActive(member: Member): void {
  if (!member.active) throw new DomainError('member_deactivated', `member ${member.id} is deactivated`);
}

/** Reads the member again inside a transaction, since role or scope may have changed after authentication. */
export async function reloadActiveMember(
  transaction: Database,
  { orgId, id }: Member,
): Promise<{ member: Member; scopeVersion: number }> {
  const [row] = await executeSql<Member & { scopeVersion: number }>(transaction, SELECT_MEMBER, [orgId, id]);
  if (!row) throw new Error(`organisation ${orgId} has no member ${id}`);
  const { scopeVersion, ...member } = row;
  assertMemberActive(member);
  return { member, scopeVersion };
}
