import type { Language, Member } from '@lintel/domain';

import type { Dependencies } from '../dependencies';
import { createExportReader } from './createExportReader';
import { createWorkbookWriter } from './createWorkbookWriter';
import { buildCredentialsSheet, buildRepairsSheet, buildRoomsSheet, buildTenanciesSheet } from './exportSheets';
import { readSnapshot } from './readSnapshot';
import { writeLedgerAuditEvent } from './writeLedgerAuditEvent';

/** The workbook holds full ID numbers, so it is returned only after the export is logged. */
export async function exportLedger(
  { database, clock, secrets }: Dependencies,
  member: Member,
  language: Language,
): Promise<Buffer> {
  const now = clock.getNow();
  const writer = createWorkbookWriter(language);
  await readSnapshot(database, member.orgId, async (transaction, timeZone) => {
    const context = { language, timeZone, now };
    const reader = await createExportReader(transaction, secrets, member);
    await writer.writeSheet(buildRoomsSheet(context), reader.readRooms());
    await writer.writeSheet(buildTenanciesSheet(context), reader.readTenancies());
    await writer.writeSheet(buildCredentialsSheet(context), reader.readCredentials());
    await writer.writeSheet(buildRepairsSheet(context), reader.readRepairs());
  });
  const workbookBytes = await writer.finishWorkbook();
  await writeLedgerAuditEvent(database, member, 'exportLedger', now);
  return workbookBytes;
}
