import { randomUUID } from 'node:crypto';

import type { Member } from '@lintel/domain';

import type { OrganisationChange } from '../records/changeOrganisation';
import { writeRecords } from '../records/writeRecords';

export async function addMember(
  change: OrganisationChange,
  fields: Pick<Member, 'userId' | 'displayName' | 'role' | 'communityIds'>,
): Promise<Member> {
  const member = { id: randomUUID(), orgId: change.orgId, active: true, ...fields };
  await writeRecords(change, { created: { members: [member] } });
  return member;
}
