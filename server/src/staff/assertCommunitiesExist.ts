import { DomainError } from '@lintel/domain';

import { createSqlRecordReader } from '../records/createSqlRecordReader';
import type { MemberChange } from './memberChange';

export async function assertCommunitiesExist(
  { transaction, actor }: MemberChange,
  communityIds: string[],
): Promise<void> {
  const communities = await createSqlRecordReader(transaction, actor).listRecords('communities', 'id', communityIds);
  const existingIds = new Set(communities.map(({ id }) => id));
  const unknownId = communityIds.find((id) => !existingIds.has(id));
  if (unknownId) throw new DomainError('not_found', `communityIds contains the unknown id ${unknownId}`);
}
