import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

/** A 12-megapixel JPEG of several megabytes, stored sideways and tagged with a location, as a phone saves it. */
export function createCameraPhoto() {
  const raw = { width: 4032, height: 3024, channels: 1 as const };
  return sharp(randomBytes(raw.width * raw.height), { raw })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 0/1' } })
    .jpeg({ quality: 80 })
    .toBuffer();
}
