import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener as addNetworkListener, configure as configureNetInfo } from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Appearance, Linking, Share } from 'react-native';

import type { DeviceServices } from './DeviceServices';
import { expoCryptography } from './expoCryptography';
import { getApiBaseUrl } from './getApiBaseUrl';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeDocumentFiles } from './nativeDocumentFiles';
import { NativeTimePicker } from './NativeTimePicker';
import { saveJpeg } from './saveJpeg';
import type { SecureStorage } from './storageServices';
import { clearTemporaryFiles, deleteTemporaryEntry, pickDocument, shareFile } from './temporaryFiles';

const secureStorage: SecureStorage = {
  getItem: getItemAsync,
  // With the default class, iOS copies an item to another phone through a backup and refuses a read while locked.
  setItem: (key, value) => setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  removeItem: deleteItemAsync,
};

export function createNativeServices(): DeviceServices {
  const apiBaseUrl = getApiBaseUrl();
  // NetInfo's default probe goes to Google, which is blocked in mainland China.
  configureNetInfo({ reachabilityUrl: `${apiBaseUrl}/health`, reachabilityTest: async ({ ok }) => ok });

  return {
    apiBaseUrl,
    keyValueStorage: AsyncStorage,
    secureStorage,
    cryptography: expoCryptography,
    documentFiles: nativeDocumentFiles,
    DatePicker: NativeDatePicker,
    TimePicker: NativeTimePicker,
    subscribeToReconnect: (listener) =>
      addNetworkListener(({ isConnected }) => {
        if (isConnected) listener();
      }),
    async copyText(text) {
      await setStringAsync(text);
    },
    async shareText(message) {
      await Share.share({ message });
    },
    shareFile,
    pickDocument,
    async encodeJpeg(uri, options) {
      const file = new File(await saveJpeg(uri, options));
      return file.bytes().finally(() => deleteTemporaryEntry(file));
    },
    deleteTemporaryFile: async (uri) => deleteTemporaryEntry(new File(uri)),
    clearTemporaryFiles,
    setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
    callPhone: (phone) => Linking.openURL(`tel:${phone}`),
    openSettings: () => Linking.openSettings(),
  };
}
