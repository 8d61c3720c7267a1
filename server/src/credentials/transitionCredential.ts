import type { Credential } from '@lintel/domain';
import { sql } from 'kysely';

import type { Database } from '../database/connectDatabase';
import { changeOrganisation, type OrganisationChange } from '../records/changeOrganisation';
import { selectRecords } from '../records/recordSql';
import { writeRecords } from '../records/writeRecords';

/** Takes a credential as it is under the organisation's lock. Returns null to leave it unchanged. */
export type Transition = (credential: Credential) => Credential | null;

/** An unknown credential id is ignored. */
export async function applyTransitions(
  change: OrganisationChange,
  transitionsById: Map<string, Transition>,
): Promise<void> {
  const credentials = await selectRecords(
    change.transaction,
    'credentials',
    sql`where org_id = ${change.orgId} and id = any(${[...transitionsById.keys()]})`,
  );
  const nextCredentials = credentials.flatMap((credential) => transitionsById.get(credential.id)?.(credential) ?? []);
  await writeRecords(change, { updated: { credentials: nextCredentials } });
}

export function transitionCredential(
  database: Database,
  { orgId, id }: { orgId: string; id: string },
  transition: Transition,
): Promise<void> {
  return changeOrganisation(database, orgId, (change) => applyTransitions(change, new Map([[id, transition]])));
}
