import { LIMITS, REPAIR_PHOTO_LONG_SIDE_PIXELS } from '@lintel/domain';
import { type ImagePickerResult, launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { useDevice } from '@/hooks/useDevice';
import { useMemberSession } from '@/hooks/useMemberSession';
import type { ImageFile } from '@/services/device/DeviceServices';
import { compressPhoto } from '@/services/photos/compressPhoto';

function getScaledWidth({ width, height }: ImageFile): number {
  // The picker reports 0 when the system does not know the size.
  if (width === 0) return REPAIR_PHOTO_LONG_SIDE_PIXELS;
  return Math.ceil(Math.min(width, (width * REPAIR_PHOTO_LONG_SIDE_PIXELS) / Math.max(width, height)));
}

/** Both functions resolve to the ids of at most `maxCount` compressed photos, stored on the phone for upload. */
export function usePhotoPicker(maxCount: number) {
  const device = useDevice();
  const { photoFiles } = useMemberSession();

  async function savePhotos(assets: ImageFile[]): Promise<string[]> {
    const photoIds: string[] = [];
    // Older Android pickers ignore `selectionLimit`.
    for (const asset of assets.slice(0, maxCount)) {
      const bytes = await compressPhoto(device, asset.uri, { width: getScaledWidth(asset) }, LIMITS.repairPhotoBytes);
      photoIds.push(await photoFiles.savePhoto(bytes));
    }
    return photoIds;
  }

  /** The picker's copies are full-size and keep their location data, so they are deleted even after a failure. */
  function importPhotos(result: ImagePickerResult): Promise<string[]> {
    const assets = result.assets ?? [];
    return savePhotos(assets).finally(() => {
      for (const { uri } of assets) void device.deleteTemporaryFile(uri);
    });
  }

  return {
    takePhoto: () => launchCameraAsync().then(importPhotos),
    choosePhotos: () =>
      launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: maxCount }).then(importPhotos),
  };
}
