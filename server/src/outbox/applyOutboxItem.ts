import {
  DomainError,
  type ErrorResponse,
  type Member,
  type OperationOutcome,
  OPERATIONS,
  type OutboxRequest,
  type RecordChanges,
  type Timestamp,
} from '@lintel/domain';

import type { Dependencies } from '../dependencies';
import { reloadActiveMember } from '../records/activeMember';
import { changeOrganisation, type OrganisationChange } from '../records/changeOrganisation';
import { createSqlRecordReader } from '../records/createSqlRecordReader';
import { writeAuditEvent } from '../records/writeAuditEvent';
import { writeChanges } from '../records/writeChanges';
import { storeFirstOutcome } from './storeFirstOutcome';

interface AppliedItem {
  result: Record<string, number>;
  /** Empty when an earlier request applied the item. */
  changes: RecordChanges;
}

/** Runs the operation without writing. A refusal is returned, so that it can be stored. */
async function runOperation(
  { transaction, timeZone }: OrganisationChange,
  member: Member,
  { op, payload, createdAt }: OutboxRequest,
  now: Timestamp,
): Promise<OperationOutcome | DomainError> {
  const editedAt = createdAt < now ? createdAt : now;
  try {
    const reader = createSqlRecordReader(transaction, member);
    return await OPERATIONS[op].run(reader, payload, { member, timeZone, now, editedAt });
  } catch (error) {
    if (error instanceof DomainError) return error;
    throw error;
  }
}

function restoreError({ errorCode, message, ...details }: ErrorResponse): DomainError {
  return new DomainError(errorCode, message, details);
}

/** Applies the item once. A repeated id gives the first outcome, whether a result or a refusal. */
export async function applyOutboxItem(
  { database, clock, secrets }: Dependencies,
  sender: Member,
  item: OutboxRequest,
): Promise<AppliedItem> {
  const appliedItem = await changeOrganisation(database, sender.orgId, async (change) => {
    const { transaction } = change;
    const { member } = await reloadActiveMember(transaction, sender);
    const now = clock.getNow();
    const outcome = await runOperation(change, member, item, now);

    // The insert doubles as the replay check, so it must precede every other write.
    const firstOutcome = await storeFirstOutcome(change, { memberId: member.id, itemId: item.id }, outcome);
    if (firstOutcome?.error) return restoreError(firstOutcome.error);
    if (firstOutcome?.result) return { result: firstOutcome.result, changes: {} };
    if (outcome instanceof DomainError) return outcome;

    const { subject, result = {}, ...changes } = outcome;
    await writeChanges(change, secrets, member, changes);
    await writeAuditEvent(transaction, member, item.op, subject, now);
    return { result, changes };
  });
  if (appliedItem instanceof DomainError) throw appliedItem;
  return appliedItem;
}
