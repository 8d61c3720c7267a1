import { hash, randomUUID } from 'node:crypto';

import { DomainError, LIMITS, REPAIR_PHOTO_LONG_SIDE_PIXELS } from '@lintel/domain';
import sharp from 'sharp';

export const PHOTOS_PER_REPORT = 3;
export const MAX_UPLOAD_MEGABYTES = 25;

/** Admits a 200-megapixel phone camera. */
const MAX_PIXEL_COUNT = 210_000_000;
const DECODE_TIMEOUT_SECONDS = 20;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITIES = [80, 60, 40, 20];

async function encodeJpeg(upload: Buffer, quality: number) {
  const image = sharp(upload, { limitInputPixels: MAX_PIXEL_COUNT, failOn: 'error' });
  const { format } = await image.metadata();
  if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`the format is ${format}`);
  return image
    .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
    .autoOrient()
    .resize(REPAIR_PHOTO_LONG_SIDE_PIXELS, REPAIR_PHOTO_LONG_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
}

/** Turns a camera's file into a repair photo: upright, within the size limit, and without EXIF or XMP data. */
export async function compressTenantPhoto(upload: Buffer) {
  for (const quality of JPEG_QUALITIES) {
    const { data: bytes, info } = await encodeJpeg(upload, quality).catch(() => {
      throw new DomainError('photo_invalid', `the file is not a readable image in ${ACCEPTED_FORMATS.join(', ')}`);
    });
    if (bytes.length <= LIMITS.repairPhotoBytes) {
      const shortSidePixels = Math.min(info.width, info.height);
      return { id: randomUUID(), uploadHash: hash('sha256', bytes), shortSidePixels, bytes };
    }
  }
  throw new DomainError('photo_too_large', `the photo exceeds ${LIMITS.repairPhotoBytes} bytes at the lowest quality`);
}
