import { DomainError } from '@lintel/domain';
import { sql } from 'kysely';

import type { OrganisationChange } from '../records/changeOrganisation';

export async function assertCommunitiesExist(
  { transaction, orgId }: OrganisationChange,
  communityIds: string[],
): Promise<void> {
  const communities = await transaction
    .selectFrom('communities')
    .select('id')
    .where('orgId', '=', orgId)
    .where(sql<boolean>`id = any(${communityIds})`)
    .execute();
  const existingIds = new Set(communities.map(({ id }) => id));
  const unknownId = communityIds.find((id) => !existingIds.has(id));
  if (unknownId) throw new DomainError('not_found', `communityIds contains the unknown id ${unknownId}`);
}
