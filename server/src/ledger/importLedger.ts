import { randomUUID } from 'node:crypto';

import {
  assertPermission,
  DomainError,
  type LedgerReport,
  loadLedgerRecords,
  type Member,
  type OperationContext,
  planLedgerImport,
  type Sheet,
} from '@lintel/domain';

import { createYielder } from '../createYielder';
import type { Database } from '../database/connectDatabase';
import type { Dependencies } from '../dependencies';
import { reloadActiveMember } from '../records/activeMember';
import { changeOrganisation } from '../records/changeOrganisation';
import { createSqlRecordReader } from '../records/createSqlRecordReader';
import { writeChanges } from '../records/writeChanges';
import { readSnapshot } from './readSnapshot';
import { writeLedgerAuditEvent } from './writeLedgerAuditEvent';

async function planImport(transaction: Database, sheets: Sheet[], context: Omit<OperationContext, 'editedAt'>) {
  const records = await loadLedgerRecords(createSqlRecordReader(transaction, context.member), context.member.orgId);
  return planLedgerImport(sheets, records, {
    ...context,
    editedAt: context.now,
    createId: randomUUID,
    yieldAfterTimeSlice: createYielder(),
  });
}

export function previewLedger(
  { database, clock }: Dependencies,
  member: Member,
  sheets: Sheet[],
): Promise<LedgerReport> {
  return readSnapshot(database, member.orgId, async (transaction, timeZone) => {
    const { report } = await planImport(transaction, sheets, { member, timeZone, now: clock.getNow() });
    return report;
  });
}

/** Plans again under the organisation's lock, because its records may have changed since the preview. */
export function importLedger(
  { database, clock, secrets }: Dependencies,
  sender: Member,
  sheets: Sheet[],
): Promise<LedgerReport> {
  return changeOrganisation(database, sender.orgId, async (change) => {
    const { transaction, timeZone } = change;
    const { member } = await reloadActiveMember(transaction, sender);
    assertPermission(member, 'manageOrganisation');

    const now = clock.getNow();
    const { report, changes } = await planImport(transaction, sheets, { member, timeZone, now });
    if (report.errorCount > 0) {
      throw new DomainError('workbook_has_errors', `the workbook has ${report.errorCount} errors`, { report });
    }
    if (report.additions.length > 0) {
      await writeChanges(change, secrets, member, changes);
      await writeLedgerAuditEvent(transaction, member, 'importLedger', now);
    }
    return report;
  });
}
