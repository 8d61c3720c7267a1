import { DomainError, LIMITS } from '@lintel/domain';

import type { DeviceServices, ImageFile } from '../device/DeviceServices';
import { compressPhoto } from './compressPhoto';

const MAX_SIDE_PIXELS = 720;

/**
 * Crops a camera picture to the centred square that the viewfinder shows, and compresses it to the
 * door system's limits. The camera's file is deleted whether or not that succeeds.
 */
export async function prepareFacePhoto(
  device: Pick<DeviceServices, 'encodeJpeg' | 'deleteTemporaryFile'>,
  { uri, width, height }: ImageFile,
): Promise<Uint8Array> {
  try {
    const sidePixels = Math.min(width, height);
    if (sidePixels < LIMITS.facePhotoShortSidePixels) {
      throw new DomainError(
        'photo_too_small',
        `the picture has a short side of ${sidePixels} px; the minimum is ${LIMITS.facePhotoShortSidePixels}`,
      );
    }
    const crop = {
      originX: Math.floor((width - sidePixels) / 2),
      originY: Math.floor((height - sidePixels) / 2),
      width: sidePixels,
      height: sidePixels,
    };
    const geometry = { crop, width: Math.min(sidePixels, MAX_SIDE_PIXELS) };
    return await compressPhoto(device, uri, geometry, LIMITS.facePhotoBytes);
  } finally {
    await device.deleteTemporaryFile(uri);
  }
}
