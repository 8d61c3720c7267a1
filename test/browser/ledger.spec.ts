import { readFile } from 'node:fs/promises';

import {
  buildLedgerRows,
  buildOccupiedRow,
  buildSheetData,
  buildVacantRow,
  buildWorkbook,
  buildWorkbookFromSheets,
} from '../support/buildWorkbook';
import { createManager } from '../support/testClient';
import { expect, test } from './support/fixtures';
import { pauseRequests } from './support/pauseRequests';

const LONG_NAME = 'The Residences at West Lake International Garden Plaza, Phase Three (North)';

async function chooseFile({ page, app }, buttonLabel, buffer, name = 'Rent roll 2027.xlsx') {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), app.pressButton(buttonLabel)]);
  await fileChooser.setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

async function downloadFile({ page, app }, buttonLabel) {
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton(buttonLabel)]);
  return readFile(await download.path());
}

test('a new landlord corrects a ledger and imports it', async ({ page, app, server, t }) => {
  await app.open(await createManager(server.url));
  await app.waitForText(t('ledger.importTitle'));
  await app.checkScreen('ledger-home-empty');
  await app.pressButton(t('ledger.importTitle'));
  await app.waitForText(t('ledger.exportTitle'));
  await app.checkScreen('ledger');

  const resumePreview = await pauseRequests(page, '**/ledger/preview');
  const faultyWorkbook = await buildWorkbook([
    buildOccupiedRow({ 'ID number': 110105194912310000, 'Start date': '01/09/2027' }),
    buildVacantRow({ Room: '102' }),
    buildVacantRow({ Room: '102' }),
    buildOccupiedRow({ Room: '103', Phone: LONG_NAME }),
    { Community: '合计' },
  ]);
  await chooseFile({ page, app }, t('ledger.chooseFile'), faultyWorkbook);
  await app.waitForText(t('ledger.checking'));
  await app.checkScreen('ledger-checking');
  resumePreview();
  await app.waitForText(t('ledger.hasErrors', { count: 4 }));
  await app.checkScreen('ledger-errors');

  const correctedWorkbook = await buildWorkbookFromSheets({
    Ledger: buildSheetData([
      buildOccupiedRow({ Community: LONG_NAME, Phone: null, Floor: null, Parking: 'B12' }),
      ...buildLedgerRows(240),
      { Community: '合计' },
    ]),
    Utilities: [['Water', 236]],
  });
  await chooseFile({ page, app }, t('ledger.chooseCorrected'), correctedWorkbook);
  await app.waitForText(t('ledger.ready'));
  await app.checkScreen('ledger-ready');

  const resumeImport = await pauseRequests(page, '**/ledger/import');
  await app.pressButton(t('ledger.confirm'));
  await app.waitForText(t('ledger.importingMessage'));
  await app.checkScreen('ledger-importing');
  await app.pressButton(t('common.close'));
  await app.checkScreen('ledger-leave-dialog');
  await app.pressButton(t('ledger.stay'));
  resumeImport();
  await app.waitForText(t('ledger.imported'));
  await app.checkScreen('ledger-imported');
  await app.pressButton(t('ledger.seeCommunities'));
  await app.waitForText('Community 1');
});

test('files that add nothing, and no connection', async ({ page, context, app, manager, t }) => {
  await app.open(manager, '/ledger');
  const template = await downloadFile({ page, app }, t('ledger.getTemplate'));
  const exportedWorkbook = await downloadFile({ page, app }, t('ledger.export'));

  await chooseFile({ page, app }, t('ledger.chooseFile'), exportedWorkbook);
  await app.waitForText(t('ledger.skipReasons.tenancy_exists'));
  await app.checkScreen('ledger-skipped');
  await chooseFile({ page, app }, t('ledger.chooseAnother'), template);
  await app.waitForText(t('ledger.noRows'));
  await app.checkScreen('ledger-no-rows');
  await chooseFile({ page, app }, t('ledger.chooseAnother'), Buffer.from('Room\n101'), `${LONG_NAME}.csv`);
  await app.waitForText(t('errors.workbook_invalid'));
  await app.checkScreen('ledger-wrong-type');

  await context.setOffline(true);
  await chooseFile({ page, app }, t('ledger.chooseAnother'), template);
  await app.waitForText(t('errors.connection'));
  await app.checkScreen('ledger-preview-offline');
  await app.pressButton(t('common.close'));
  await app.pressButton(t('ledger.export'));
  await app.waitForText(t('errors.connection'));
  await app.checkScreen('ledger-offline');
});

test('staff are told that the ledger is for managers', async ({ app, staff, t }) => {
  await app.open(staff, '/ledger');
  await app.waitForText(t('staff.managersOnly'));
  await app.checkScreen('ledger-staff');
  await expect(app.findControl('button', t('ledger.export'))).toBeHidden();
});
