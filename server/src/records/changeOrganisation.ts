import type { Database } from '../database/connectDatabase';
import { executeSql } from '../database/executeSql';

/** A transaction that holds the lock on one organisation's row. */
export interface OrganisationChange {
  transaction: Database;
  orgId: string;
  timeZone: string;
  /** Stamped on every row that the transaction writes. */
  version: number;
}

/**
 * Takes the organisation's next version. The row lock lasts until the commit, so versions become
 * visible in order and a sync cursor cannot skip a row.
 */
export async function lockOrganisation(transaction: Database, orgId: string): Promise<OrganisationChange> {
  const [organisation] = await executeSql<{ timeZone: string; version: number }>(
    transaction,
    'update organisations set version = version + 1 where id = $1 returning time_zone, version',
    [orgId],
  );
  if (!organisation) throw new Error(`organisation ${orgId} does not exist`);
  return { transaction, orgId, ...organisation };
}

/** Every write that a phone can see goes through this function. */
export function changeOrganisation<Result>(
  database: Database,
  orgId: string,
  applyChange: (change: OrganisationChange) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => applyChange(await lockOrganisation(transaction, orgId)));
}
