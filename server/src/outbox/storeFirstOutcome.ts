import { DomainError, type OperationOutcome } from '@lintel/domain';

import { executeSql } from '../database/executeSql';
import type { Tables } from '../database/tables';
import { toErrorResponse } from '../http/sendError';
import type { OrganisationChange } from '../records/changeOrganisation';

type StoredOutcome = Pick<Tables['outboxOutcomes'], 'result' | 'error'>;

/** Stores `outcome` and returns null, unless the item has an outcome already, which is then returned. */
export async function storeFirstOutcome(
  { transaction, orgId, version }: OrganisationChange,
  { memberId, itemId }: { memberId: string; itemId: string },
  outcome: OperationOutcome | DomainError,
): Promise<StoredOutcome | null> {
  const { result, error }: StoredOutcome =
    outcome instanceof DomainError
      ? { result: null, error: toErrorResponse(outcome) }
      : { result: outcome.result ?? {}, error: null };
  const insertedRows = await executeSql(
    transaction,
    `insert into outbox_outcomes (org_id, member_id, id, version, result, error) values ($1, $2, $3, $4, $5, $6)
     on conflict (org_id, member_id, id) do nothing returning id`,
    [orgId, memberId, itemId, version, result, error],
  );
  if (insertedRows.length > 0) return null;
  return transaction
    .selectFrom('outboxOutcomes')
    .select(['result', 'error'])
    .where((expression) => expression.and({ orgId, memberId, id: itemId }))
    .executeTakeFirstOrThrow();
}
