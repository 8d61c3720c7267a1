import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';

import type { DeviceServices } from '@/services/device/DeviceServices';
import { expoCryptography } from '@/services/device/expoCryptography';
import { saveJpeg } from '@/services/device/saveJpeg';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserDocumentFiles, browserKeyValueStorage, browserSecureStorage } from './browserStorage';
import { BrowserTimePicker } from './BrowserTimePicker';

async function fetchBytes(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

/** The preview's stand-ins: sharing copies text or downloads a file, and system apps are announced. */
export function createBrowserServices(): DeviceServices {
  return {
    // A browser test stores the address of its own server, so that one export serves every test.
    apiBaseUrl: localStorage.getItem('preview.apiUrl') ?? String(process.env.EXPO_PUBLIC_API_URL),
    keyValueStorage: browserKeyValueStorage,
    secureStorage: browserSecureStorage,
    cryptography: expoCryptography,
    documentFiles: browserDocumentFiles,
    DatePicker: BrowserDatePicker,
    TimePicker: BrowserTimePicker,
    subscribeToReconnect(listener) {
      window.addEventListener('online', listener);
      return () => window.removeEventListener('online', listener);
    },
    copyText,
    shareText: copyText,
    async shareFile({ name, mimeType, bytes }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
      link.download = name;
      link.click();
    },
    async pickDocument() {
      const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
      return asset ? { name: asset.name, byteCount: asset.size ?? 0, readBytes: () => fetchBytes(asset.uri) } : null;
    },
    encodeJpeg: async (uri, options) => fetchBytes(await saveJpeg(uri, options)),
    deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
    clearTemporaryFiles: () => undefined,
    setColorScheme(colorScheme) {
      document.documentElement.style.colorScheme = colorScheme === 'unspecified' ? '' : colorScheme;
    },
    callPhone: async (phone) => window.alert(`A phone would call ${phone}.`),
    openSettings: async () => window.alert('A phone would open Settings. Use the site settings of this browser.'),
  };
}
