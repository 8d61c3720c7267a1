import type { Member, RecordChanges } from '@lintel/domain';

import { createYielder } from '../createYielder';
import { failDuplicatePasscodes } from '../credentials/failDuplicatePasscodes';
import { attachPhotos } from '../photos/attachPhotos';
import type { Secrets } from '../secrets';
import type { OrganisationChange } from './changeOrganisation';
import { writeRecords } from './writeRecords';

/** Stores all that an operation returned: its records, the secrets of those records and their photos. */
export async function writeChanges(
  change: OrganisationChange,
  secrets: Secrets,
  member: Member,
  { idNumbers = [], passcodes = [], attachedPhotos = [], ...records }: RecordChanges,
): Promise<void> {
  // An import has up to 10,000 ID numbers.
  const yieldAfterTimeSlice = createYielder();
  const tenantSecrets = new Map<string, { idNumberCiphertext: Buffer }>();
  for (const { tenantId, idNumber } of idNumbers) {
    await yieldAfterTimeSlice();
    tenantSecrets.set(tenantId, { idNumberCiphertext: secrets.encryptText(idNumber) });
  }
  const credentialSecrets = new Map(
    passcodes.map(({ credentialId, passcode }) => [
      credentialId,
      {
        secretHash: secrets.hashText(`${change.orgId}:${passcode}`),
        passcodeCiphertext: secrets.encryptText(passcode),
      },
    ]),
  );
  await writeRecords(change, records, { tenants: tenantSecrets, credentials: credentialSecrets });
  await failDuplicatePasscodes(change, credentialSecrets);
  await attachPhotos(change, member, attachedPhotos);
}
