import { failCredential, isRevocationStarted } from '@lintel/domain';
import { sql } from 'kysely';

import type { OrganisationChange } from '../records/changeOrganisation';
import { selectRecords } from '../records/recordSql';
import { writeRecords } from '../records/writeRecords';

/**
 * Checks passcodes that `change` has just stored. A passcode that another unrevoked credential in
 * the community has fails, and that credential is marked for reset. Within one edit, the later one fails.
 */
export async function failDuplicatePasscodes(
  change: OrganisationChange,
  passcodesByCredentialId: Map<string, { secretHash: string }>,
): Promise<void> {
  const uncheckedIds = new Set(passcodesByCredentialId.keys());
  for (const [credentialId, { secretHash }] of passcodesByCredentialId) {
    const matches = await selectRecords(
      change.transaction,
      'credentials',
      sql`where org_id = ${change.orgId} and secret_hash = ${secretHash} and state <> 'revoked'`,
    );
    const credential = matches.find(({ id }) => id === credentialId);
    if (!credential) throw new Error(`credential ${credentialId} has a passcode but is not among the changed records`);
    const duplicates = matches.filter(
      ({ id, communityId }) => communityId === credential.communityId && !uncheckedIds.has(id),
    );
    uncheckedIds.delete(credentialId);
    if (duplicates.length === 0) continue;

    const exposedCredentials = duplicates
      .filter((duplicate) => !isRevocationStarted(duplicate))
      .map((duplicate) => ({ ...duplicate, needsReset: true }));
    await writeRecords(change, {
      updated: { credentials: [failCredential(credential, 'duplicate_passcode'), ...exposedCredentials] },
    });
  }
}
