// Workbooks hold full ID numbers and photos show faces and homes, so no copy stays in the cache directory.
import { LEDGER_LIMITS } from '@lintel/domain';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { PickedDocument, SharedFile } from './DeviceServices';

const SHARING_DIRECTORY = 'Sharing';
/** Where Expo's modules write, inside the cache directory. */
const MODULE_DIRECTORIES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];
/** On Android `shareAsync` can resolve before the receiving app has read the file. */
const ANDROID_SHARE_RETENTION_MS = 10 * 60_000;

/** Never throws: the entry may not exist, and `clearTemporaryFiles` tries again at the next start. */
export function deleteTemporaryEntry(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {}
}

export function clearTemporaryFiles(): void {
  for (const name of [SHARING_DIRECTORY, ...MODULE_DIRECTORIES]) deleteTemporaryEntry(new Directory(Paths.cache, name));
}

export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  // Each call has its own directory, so that a delayed deletion cannot hit a later file of the same name.
  const directory = new Directory(Paths.cache, SHARING_DIRECTORY, randomUUID());
  const file = new File(directory, name);
  try {
    file.create({ intermediates: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  } finally {
    if (Platform.OS === 'android') setTimeout(() => deleteTemporaryEntry(directory), ANDROID_SHARE_RETENTION_MS);
    else deleteTemporaryEntry(directory);
  }
}

/** Moves the picker's copy into memory. A file above the workbook limit is deleted unread. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  try {
    const byteCount = file.size;
    const bytes = byteCount <= LEDGER_LIMITS.workbookBytes ? await file.bytes() : null;
    const readBytes = async () => {
      if (!bytes) throw new Error(`the file has ${byteCount} bytes; the limit is ${LEDGER_LIMITS.workbookBytes}`);
      return bytes;
    };
    return { name: asset.name, byteCount, readBytes };
  } finally {
    deleteTemporaryEntry(file);
  }
}
