import { failCredential, isRevocationStarted } from '@lintel/domain';
import { sql } from 'kysely';

import { executeSql } from '../database/executeSql';
import type { OrganisationChange } from '../records/changeOrganisation';
import { selectRecords } from '../records/recordSql';
import { writeRecords } from '../records/writeRecords';

/** Returns those of `secretHashes` that several unrevoked credentials of the organisation have. */
async function findSharedHashes({ transaction, orgId }: OrganisationChange, secretHashes: string[]) {
  const rows = await executeSql<{ secretHash: string }>(
    transaction,
    `select secret_hash from credentials where org_id = $1 and secret_hash = any($2) and state <> 'revoked'
     group by secret_hash having count(*) > 1`,
    [orgId, secretHashes],
  );
  return new Set(rows.map(({ secretHash }) => secretHash));
}

/**
 * Checks passcodes that `change` has just stored. A passcode that another unrevoked credential in
 * the community has fails, and that credential is marked for reset. Within one edit, the later one fails.
 */
export async function failDuplicatePasscodes(
  change: OrganisationChange,
  passcodesByCredentialId: Map<string, { secretHash: string }>,
): Promise<void> {
  if (passcodesByCredentialId.size === 0) return;
  const secretHashes = [...passcodesByCredentialId.values()].map(({ secretHash }) => secretHash);
  const sharedHashes = await findSharedHashes(change, secretHashes);
  const uncheckedIds = new Set(passcodesByCredentialId.keys());
  for (const [credentialId, { secretHash }] of passcodesByCredentialId) {
    if (!sharedHashes.has(secretHash)) continue;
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
