import { DomainError, type Member } from '@lintel/domain';

import type { Database } from '../database/connectDatabase';
import { RECORD_COLUMNS } from './recordColumns';

export function assertMemberActive(member: Member): void {
  if (!member.active) throw new DomainError('member_deactivated', `member ${member.id} is deactivated`);
}

/** Reads the member again inside a transaction, since role or scope may have changed after authentication. */
export async function reloadActiveMember(
  transaction: Database,
  { orgId, id }: Member,
): Promise<{ member: Member; scopeVersion: number }> {
  const { scopeVersion, ...member } = await transaction
    .selectFrom('members')
    .select([...RECORD_COLUMNS.members, 'scopeVersion'])
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  assertMemberActive(member);
  return { member, scopeVersion };
}
