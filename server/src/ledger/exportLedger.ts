import type { Language, Member } from '@lintel/domain';
import writeXlsxFile from 'write-excel-file/node';

import type { Dependencies } from '../dependencies';
import { buildCredentialsSheet, buildRepairsSheet, buildRoomsSheet, buildTenanciesSheet } from './exportSheets';
import { loadExportRecords } from './loadExportRecords';
import { readSnapshot } from './readSnapshot';
import { writeLedgerAuditEvent } from './writeLedgerAuditEvent';

const SHEET_BUILDERS = [buildRoomsSheet, buildTenanciesSheet, buildCredentialsSheet, buildRepairsSheet];

/** The workbook holds full ID numbers, so it is returned only after the export is logged. */
export async function exportLedger(
  { database, clock, secrets }: Dependencies,
  member: Member,
  language: Language,
): Promise<Buffer> {
  const now = clock.getNow();
  const sheets = await readSnapshot(database, member.orgId, async (transaction, timeZone) => {
    const records = await loadExportRecords(transaction, secrets, member);
    return SHEET_BUILDERS.map((buildSheet) => buildSheet(records, { language, timeZone, now }));
  });
  const workbookBytes = await writeXlsxFile(sheets).toBuffer();
  await writeLedgerAuditEvent(database, member, 'exportLedger', now);
  return workbookBytes;
}
