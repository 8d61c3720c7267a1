import { LEDGER_LIMITS, WORKBOOK_MIME_TYPE } from '@lintel/domain';
import { getDocumentAsync } from 'expo-document-picker';
import { setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { filesByUri } from '../../../test/support/jest/mockFileSystem';
import { createNativeServices } from './createNativeServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/support/jest/mockFileSystem'));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('./getApiBaseUrl', () => ({ getApiBaseUrl: () => 'https://api.lintel.example' }));

const BYTES = new Uint8Array([1, 2, 3]);
const WORKBOOK = { name: '门楣台账 2027-01-09.xlsx', mimeType: WORKBOOK_MIME_TYPE, bytes: BYTES };
const MINUTE_MS = 60_000;
const device = createNativeServices();

beforeEach(() => {
  filesByUri.clear();
  jest.useFakeTimers({ doNotFake: [] });
});
afterEach(() => jest.useRealTimers());

function pickFile(bytes) {
  const uri = 'file:///cache/DocumentPicker/copy.xlsx';
  filesByUri.set(uri, bytes);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'Tenants.xlsx' }] });
  return device.pickDocument();
}

describe('pickDocument', () => {
  it("deletes the picker's copy and keeps its bytes", async () => {
    const document = await pickFile(BYTES);

    expect(filesByUri.size).toBe(0);
    expect(await document.readBytes()).toEqual(BYTES);
  });

  it('reports the size of an oversized file without reading it', async () => {
    const document = await pickFile(new Uint8Array(LEDGER_LIMITS.workbookBytes + 1));

    expect(document.byteCount).toBe(LEDGER_LIMITS.workbookBytes + 1);
    await expect(document.readBytes()).rejects.toThrow('the limit is');
  });

  it('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await device.pickDocument()).toBeNull();
  });
});

describe('shareFile', () => {
  it('shares the bytes under the given name', async () => {
    shareAsync.mockImplementationOnce(async (uri) => ({ name: uri.split('/').at(-1), bytes: filesByUri.get(uri) }));

    await device.shareFile(WORKBOOK);

    expect(await shareAsync.mock.results.at(-1).value).toEqual({ name: WORKBOOK.name, bytes: BYTES });
  });

  it('keeps the file for the receiving app on Android only', async () => {
    await device.shareFile(WORKBOOK);

    expect(filesByUri.size).toBe(Platform.OS === 'android' ? 1 : 0);
  });

  it('leaves no file after ten minutes', async () => {
    await device.shareFile(WORKBOOK);

    jest.advanceTimersByTime(10 * MINUTE_MS);

    expect(filesByUri.size).toBe(0);
  });
});

it('clears leftover photos and workbooks, and no other cached file', () => {
  for (const path of ['Camera/a.jpg', 'ImagePicker/b.jpg', 'DocumentPicker/c.xlsx', 'Sharing/1/d.xlsx', 'font.ttf']) {
    filesByUri.set(`file:///cache/${path}`, BYTES);
  }

  device.clearTemporaryFiles();

  expect([...filesByUri.keys()]).toEqual(['file:///cache/font.ttf']);
});

it('ignores a temporary file that the system has already deleted', async () => {
  await expect(device.deleteTemporaryFile('file:///cache/Camera/missing.jpg')).resolves.toBeUndefined();
});

it('stores secrets for this device only', async () => {
  await device.secureStorage.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 'this device' });
});
