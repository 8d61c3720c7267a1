import type { Database } from '../database/connectDatabase';

/** Runs `readRecords` on one consistent state of the organisation, without blocking its edits. */
export function readSnapshot<Result>(
  database: Database,
  orgId: string,
  readRecords: (transaction: Database, timeZone: string) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const { timeZone } = await transaction
        .selectFrom('organisations')
        .select('timeZone')
        .where('id', '=', orgId)
        .executeTakeFirstOrThrow();
      return readRecords(transaction, timeZone);
    });
}
