import type { Member, RecordChanges } from '@lintel/domain';
import { sql } from 'kysely';

import { storePasscodes } from '../credentials/storePasscodes';
import { attachPhotos } from '../photos/attachPhotos';
import type { Secrets } from '../secrets';
import type { OrganisationChange } from './changeOrganisation';
import { writeRecords } from './writeRecords';

async function storeIdNumbers(
  { transaction, orgId }: OrganisationChange,
  secrets: Secrets,
  idNumbers: NonNullable<RecordChanges['idNumbers']>,
): Promise<void> {
  if (idNumbers.length === 0) return;
  const tenantIds = idNumbers.map(({ tenantId }) => tenantId);
  const ciphertexts = idNumbers.map(({ idNumber }) => secrets.encryptText(idNumber));
  await sql`
    update tenants set id_number_ciphertext = input.ciphertext
    from unnest(${tenantIds}::uuid[], ${ciphertexts}::bytea[]) as input (id, ciphertext)
    where tenants.org_id = ${orgId} and tenants.id = input.id
  `.execute(transaction);
}

/** Stores all that an operation returned: its records, their secrets and their photos. */
export async function writeChanges(
  change: OrganisationChange,
  secrets: Secrets,
  member: Member,
  changes: RecordChanges,
): Promise<void> {
  await writeRecords(change, changes);
  await storeIdNumbers(change, secrets, changes.idNumbers ?? []);
  await storePasscodes(change, secrets, changes.passcodes ?? []);
  await attachPhotos(change, member, changes.attachedPhotos ?? []);
}
