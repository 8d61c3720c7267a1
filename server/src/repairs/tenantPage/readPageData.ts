import type { Database } from '../../database/connectDatabase';
import { readRoomNames } from '../readRoomNames';
import type { LinkedTenancy } from '../tenantLink';

const MAX_REPORT_COUNT = 50;

/** Everything that the tenant page may show. It includes no person's name, no staff note and no cost. */
export async function readPageData(database: Database, { orgId, roomId, tenancyId }: LinkedTenancy) {
  const { organisationName, timeZone } = await database
    .selectFrom('organisations')
    .select(['name as organisationName', 'timeZone'])
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow();
  const { buildingName, roomNumber } = await readRoomNames(database, orgId, roomId);
  const reports = await database
    .selectFrom('repairTickets')
    .select(['category', 'description', 'status', 'createdAt'])
    .where((expression) => expression.and({ orgId, roomId, tenancyId }))
    .orderBy('createdAt', 'desc')
    .limit(MAX_REPORT_COUNT)
    .execute();
  return { organisationName, timeZone, roomLabel: `${buildingName} · ${roomNumber}`, reports };
}

export type PageData = Awaited<ReturnType<typeof readPageData>>;
