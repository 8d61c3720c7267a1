import { LEDGER_LIMITS, WORKBOOK_MIME_TYPE } from '@lintel/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { buildOccupiedRow, buildVacantRow, buildWorkbook, postWorkbook } from '../support/buildWorkbook';
import { setUpManager } from '../support/jest/setUpManager';
import { setUpPhone } from '../support/jest/setUpPhone';
import { pressButton, pressControl } from '../support/jest/userActions';
import { createManager, createStaff } from '../support/testClient';

const { server, phone } = setUpPhone();
const manager = setUpManager(server);
const CONNECTION_ERROR = 'Cannot reach the server. Check your connection and try again.';

async function openLedger() {
  await phone.startApp(manager, '/ledger');
  await screen.findByText('Export everything');
}

async function chooseFile(bytes, buttonLabel = 'Choose a file') {
  phone.device.pickDocument.mockResolvedValue({
    name: 'Ledger.xlsx',
    byteCount: bytes.length,
    readBytes: async () => bytes,
  });
  await pressButton(buttonLabel);
}

async function previewRows(rows) {
  await openLedger();
  await chooseFile(await buildWorkbook(rows));
  await screen.findByText('Import preview');
}

async function waitForSharedFile() {
  await waitFor(() => expect(phone.device.shareFile).toHaveBeenCalled());
  return phone.device.shareFile.mock.calls[0][0];
}

describe('import', () => {
  it('leads from the empty Home to the imported community', async () => {
    await phone.startApp(manager);

    await pressButton('Import from a spreadsheet');
    await chooseFile(await buildWorkbook([buildOccupiedRow(), buildVacantRow({ Room: '102' })]));
    await pressButton('Confirm import');
    await pressButton('See communities');

    expect(await screen.findByText('Hangzhou · 2 rooms')).toBeOnTheScreen();
  });

  it('lists a room that exists as skipped', async () => {
    await manager.createRooms(['101']);
    await previewRows([buildVacantRow({ Room: '101' }), buildVacantRow({ Room: '102' })]);

    await pressControl('radio', 'Skipped 1');

    expect(await screen.findByText('Row 2 · The room is in Lintel already')).toBeOnTheScreen();
  });

  it('shows an error by row, column and cause, in place of Confirm', async () => {
    await previewRows([buildOccupiedRow({ 'Start date': '01/09/2027' })]);

    expect(await screen.findByText('Row 2 · Start date (column J)')).toBeOnTheScreen();
    expect(screen.getByText(/^This could be more than one date/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm import' })).toBeNull();
  });

  it('previews a corrected file that has the same name', async () => {
    await previewRows([buildOccupiedRow({ Phone: '123' })]);

    await chooseFile(await buildWorkbook([buildOccupiedRow()]), 'Choose the corrected file');

    expect(await screen.findByText('Ready to import')).toBeOnTheScreen();
  });

  it('names the row whose room changed after the preview', async () => {
    const { roomId } = await manager.createRooms();
    await previewRows([buildOccupiedRow()]);
    await manager.applyEdit('setRoomMaintenance', { roomId, isUnderMaintenance: true });

    await pressButton('Confirm import');

    expect(await screen.findByText(/^In Lintel this room is under maintenance/)).toBeOnTheScreen();
  });

  it('imports once when the response is lost and the manager confirms again', async () => {
    await previewRows([buildOccupiedRow()]);
    phone.network.mode = 'loseResponse';
    await pressButton('Confirm import');
    await screen.findByText(CONNECTION_ERROR);
    phone.network.mode = 'online';

    await pressButton('Confirm import');

    expect(await screen.findByText('Import complete')).toBeOnTheScreen();
    expect((await manager.pullRecords()).tenancies).toHaveLength(1);
  });

  it('previews the same file after the connection returns', async () => {
    await openLedger();
    phone.goOffline();
    await chooseFile(await buildWorkbook([buildVacantRow()]));
    await screen.findByText(CONNECTION_ERROR);
    phone.network.mode = 'online';

    await pressButton('Try again');

    expect(await screen.findByText('Ready to import')).toBeOnTheScreen();
  });

  it('tells the manager to save another file type as .xlsx', async () => {
    await openLedger();

    await chooseFile(Buffer.from('Community,Building,Room'));

    expect(await screen.findByText(/Save it as \.xlsx/)).toBeOnTheScreen();
  });

  it('refuses an oversized file without uploading it', async () => {
    await openLedger();

    await chooseFile(new Uint8Array(LEDGER_LIMITS.workbookBytes + 1));

    expect(await screen.findByText(/^The workbook is too large/)).toBeOnTheScreen();
    expect(phone.network.requestedPaths).not.toContain('/ledger/preview');
  });
});

describe('export', () => {
  it('shares the template', async () => {
    await openLedger();

    await pressButton('Get the template');

    expect(await waitForSharedFile()).toMatchObject({ name: 'Lintel template.xlsx', mimeType: WORKBOOK_MIME_TYPE });
  });

  it('shares a workbook that another organisation can import', async () => {
    await manager.createTenancy();
    await openLedger();

    await pressButton('Export and share');

    const { bytes } = await waitForSharedFile();
    const { data } = await postWorkbook(await createManager(server.url), 'import', bytes);
    expect(data.addedCounts).toMatchObject({ rooms: 1, tenancies: 1 });
  });

  it('shows the reason when the server refuses the download', async () => {
    await Promise.all(Array.from({ length: 60 }, () => manager.http.post('/ledger/preview')));
    await openLedger();

    await pressButton('Export and share');

    expect(await screen.findByText(/Try again in \d+ minutes/)).toBeOnTheScreen();
  });

  it('does not share the page of a captive portal', async () => {
    await openLedger();
    phone.network.mode = 'captivePortal';

    await pressButton('Export and share');

    expect(await screen.findByText(CONNECTION_ERROR)).toBeOnTheScreen();
    expect(phone.device.shareFile).not.toHaveBeenCalled();
  });
});

it('offers staff neither import nor export', async () => {
  const { communityId } = await manager.createRooms();

  await phone.startApp(await createStaff(server.url, manager, [communityId]), '/ledger');

  expect(await screen.findByText('For managers only')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Choose a file|Export/ })).toBeNull();
});
