import { Image } from 'expo-image';

/** Deletes the downloaded repair photos. It never rejects, because a failure must not block signing out. */
export async function clearPhotoCache(): Promise<void> {
  await Promise.allSettled([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
