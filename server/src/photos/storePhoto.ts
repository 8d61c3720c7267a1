import { hash } from 'node:crypto';

import { DomainError, LIMITS, type Member } from '@lintel/domain';
import sharp, { type Sharp } from 'sharp';

import type { Dependencies } from '../dependencies';

const MAX_PIXEL_COUNT = 25_000_000;
const INITIAL_QUALITY = 80;
const QUALITY_STEP = 20;

/** Lowers `quality` until the image fits `maxByteCount`, or no lower step is left. */
async function encodeJpeg(image: Sharp, maxByteCount: number, quality = INITIAL_QUALITY): Promise<Buffer> {
  const bytes = await image.jpeg({ quality }).toBuffer();
  if (bytes.length <= maxByteCount || quality <= QUALITY_STEP) return bytes;
  return encodeJpeg(image, maxByteCount, quality - QUALITY_STEP);
}

/** Decodes the whole image, and returns it without EXIF or XMP data, which can hold a location. */
async function decodeJpeg(upload: Buffer): Promise<{ bytes: Buffer; shortSidePixels: number }> {
  const image = sharp(upload, { limitInputPixels: MAX_PIXEL_COUNT });
  const { format, width, height, exif, xmp } = await image.metadata();
  if (format !== 'jpeg') throw new Error(`the format is ${format}`);
  // A face photo that the phone has compressed to fit the limit must still fit it afterwards.
  const strippedBytes = await encodeJpeg(image.autoOrient(), Math.max(upload.length, LIMITS.facePhotoBytes));
  return { bytes: (exif ?? xmp) ? strippedBytes : upload, shortSidePixels: Math.min(width, height) };
}

/** A photo is write-once. Its uploader may send the same bytes again, which restarts its 24 hours. */
export async function storePhoto({ database, clock }: Dependencies, member: Member, id: string, upload: Buffer) {
  const image = await decodeJpeg(upload).catch(() => {
    throw new DomainError('photo_invalid', `the body is not a JPEG image of at most ${MAX_PIXEL_COUNT} pixels`);
  });
  const uploadHash = hash('sha256', upload);
  const uploadedAt = clock.getNow();
  const storedPhoto = await database
    .insertInto('photos')
    .values({ orgId: member.orgId, id, uploaderId: member.id, uploadHash, uploadedAt, ...image })
    .onConflict((conflict) =>
      conflict
        .columns(['orgId', 'id'])
        .doUpdateSet({ uploadedAt })
        .where('photos.uploadHash', '=', uploadHash)
        .where('photos.uploaderId', '=', member.id),
    )
    .returning('id')
    .executeTakeFirst();
  if (!storedPhoto) throw new DomainError('id_already_exists', `photo ${id} exists with other content`);
}
