import { randomUUID } from 'node:crypto';

import { addSeconds, createTenantTicket, type RecordChanges, type TicketFields, type Timestamp } from '@lintel/domain';

import type { Database } from '../database/connectDatabase';
import type { Dependencies } from '../dependencies';
import { changeOrganisation } from '../records/changeOrganisation';
import { RECORD_COLUMNS } from '../records/recordColumns';
import { writeRecords } from '../records/writeRecords';
import { type LinkedTenancy, readLinkedTenancy, type TenancyKey } from './tenantLink';
import { compressTenantPhoto } from './tenantPhotos';

const DUPLICATE_WINDOW_SECONDS = 10 * 60;

/** A browser sends the form again after a double tap or a lost response. */
async function isDuplicateReport(
  transaction: Database,
  { orgId, roomId, tenancyId }: LinkedTenancy,
  { photoCount, ...fields }: TicketFields & { photoCount: number },
  now: Timestamp,
): Promise<boolean> {
  const recentTickets = await transaction
    .selectFrom('repairTickets')
    .select('photoRefs')
    .where((expression) => expression.and({ orgId, roomId, tenancyId, ...fields }))
    .where('createdAt', '>', addSeconds(now, -DUPLICATE_WINDOW_SECONDS))
    .execute();
  return recentTickets.some(({ photoRefs }) => photoRefs.length === photoCount);
}

/** Saves the report as a ticket. The returned changes are empty for a duplicate. */
export async function fileTenantReport(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  key: TenancyKey,
  fields: TicketFields,
  uploads: Buffer[],
): Promise<RecordChanges> {
  // Decoding is slow, so it happens before the organisation is locked.
  const photos = await Promise.all(uploads.map(compressTenantPhoto));

  return changeOrganisation(database, key.orgId, async (change) => {
    const { transaction, orgId } = change;
    // The tenancy is read under the lock, since the tenant may have been moved out during the upload.
    const tenancy = await readLinkedTenancy(transaction, key);
    const { tenancyId, communityId, roomId, tenantId } = tenancy;
    const now = clock.getNow();
    if (await isDuplicateReport(transaction, tenancy, { ...fields, photoCount: photos.length }, now)) return {};

    const { name: reportedBy } = await transaction
      .selectFrom('tenants')
      .select('name')
      .where((expression) => expression.and({ orgId, id: tenantId }))
      .executeTakeFirstOrThrow();
    const members = await transaction
      .selectFrom('members')
      .select(RECORD_COLUMNS.members)
      .where('orgId', '=', orgId)
      .execute();
    const photoRefs = photos.map(({ id }) => id);
    const report = { ...fields, id: randomUUID(), communityId, roomId, tenancyId, reportedBy, photoRefs };
    const changes = createTenantTicket(report, members, now);
    await writeRecords(change, changes);
    for (const photo of photos) {
      await transaction
        .insertInto('photos')
        .values({ ...photo, orgId, communityId, kind: 'repair', uploaderId: null, uploadedAt: now })
        .execute();
    }
    return changes;
  });
}
