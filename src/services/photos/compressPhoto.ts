import { DomainError } from '@lintel/domain';

import type { DeviceServices, JpegOptions } from '../device/DeviceServices';

const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];

/** Encodes the image at the highest quality that fits `maxByteCount`. */
export async function compressPhoto(
  { encodeJpeg }: Pick<DeviceServices, 'encodeJpeg'>,
  uri: string,
  geometry: Omit<JpegOptions, 'quality'>,
  maxByteCount: number,
): Promise<Uint8Array> {
  for (const quality of JPEG_QUALITIES) {
    const bytes = await encodeJpeg(uri, { ...geometry, quality });
    if (bytes.length <= maxByteCount) return bytes;
  }
  throw new DomainError('photo_too_large', `the photo exceeds ${maxByteCount} bytes at the lowest quality`);
}
