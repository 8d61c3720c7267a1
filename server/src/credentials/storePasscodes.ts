import { failCredential, isRevocationStarted, type RecordChanges } from '@lintel/domain';

import type { OrganisationChange } from '../records/changeOrganisation';
import { RECORD_COLUMNS } from '../records/recordColumns';
import { writeRecords } from '../records/writeRecords';
import type { Secrets } from '../secrets';

/**
 * Stores each passcode's hash, and an encrypted copy for the door. A passcode that another
 * unrevoked credential in the community has fails, and that credential is marked for reset.
 */
export async function storePasscodes(
  change: OrganisationChange,
  secrets: Secrets,
  passcodes: NonNullable<RecordChanges['passcodes']>,
): Promise<void> {
  const { transaction, orgId } = change;
  for (const { credentialId, passcode } of passcodes) {
    const secretHash = secrets.hashText(`${orgId}:${passcode}`);
    const credential = await transaction
      .updateTable('credentials')
      .set({ secretHash, passcodeCiphertext: secrets.encryptText(passcode) })
      .where((expression) => expression.and({ orgId, id: credentialId }))
      .returning(RECORD_COLUMNS.credentials)
      .executeTakeFirstOrThrow();
    const duplicates = await transaction
      .selectFrom('credentials')
      .select(RECORD_COLUMNS.credentials)
      .where((expression) => expression.and({ orgId, communityId: credential.communityId, secretHash }))
      .where('state', '<>', 'revoked')
      .where('id', '<>', credentialId)
      .execute();
    if (duplicates.length === 0) continue;

    const exposedCredentials = duplicates
      .filter((duplicate) => !isRevocationStarted(duplicate))
      .map((duplicate) => ({ ...duplicate, needsReset: true }));
    await writeRecords(change, {
      updated: { credentials: [failCredential(credential, 'duplicate_passcode'), ...exposedCredentials] },
    });
  }
}
