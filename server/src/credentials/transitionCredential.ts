import type { Credential } from '@lintel/domain';

import type { Database } from '../database/connectDatabase';
import { changeOrganisation } from '../records/changeOrganisation';
import { RECORD_COLUMNS } from '../records/recordColumns';
import { writeRecords } from '../records/writeRecords';

/**
 * Applies `transition` to the credential as it is under the organisation's lock. Returns false,
 * having changed no record, when the credential is unknown or `transition` returns null.
 */
export function transitionCredential(
  database: Database,
  { orgId, id }: { orgId: string; id: string },
  transition: (credential: Credential) => Credential | null,
): Promise<boolean> {
  return changeOrganisation(database, orgId, async (change) => {
    const credential = await change.transaction
      .selectFrom('credentials')
      .select(RECORD_COLUMNS.credentials)
      .where((expression) => expression.and({ orgId, id }))
      .executeTakeFirst();
    const nextCredential = credential && transition(credential);
    if (!nextCredential) return false;
    await writeRecords(change, { updated: { credentials: [nextCredential] } });
    return true;
  });
}
