import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener as addNetworkListener, configure as configureNetInfo } from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';

import type { DeviceServices } from './DeviceServices';
import { expoCryptography } from './expoCryptography';
import { getApiBaseUrl } from './getApiBaseUrl';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeDocumentFiles } from './nativeDocumentFiles';
import { NativeTimePicker } from './NativeTimePicker';
import { saveJpeg } from './saveJpeg';

export function createNativeServices(): DeviceServices {
  const apiBaseUrl = getApiBaseUrl();
  // NetInfo's default probe goes to Google, which is blocked in mainland China.
  configureNetInfo({ reachabilityUrl: `${apiBaseUrl}/health`, reachabilityTest: async ({ ok }) => ok });

  return {
    apiBaseUrl,
    keyValueStorage: AsyncStorage,
    secureStorage: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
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
    async shareFile({ name, mimeType, bytes }) {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      file.write(bytes);
      await shareAsync(file.uri, { mimeType });
    },
    async pickDocument() {
      const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
    },
    async encodeJpeg(uri, options) {
      const file = new File(await saveJpeg(uri, options));
      const bytes = await file.bytes();
      file.delete();
      return bytes;
    },
    deleteTemporaryFile: async (uri) => new File(uri).delete(),
    callPhone: (phone) => Linking.openURL(`tel:${phone}`),
    openSettings: () => Linking.openSettings(),
  };
}
