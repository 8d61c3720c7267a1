import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { JpegOptions } from './DeviceServices';

/** Crops, resizes and compresses the image into a temporary JPEG, and returns its URI. */
export async function saveJpeg(uri: string, { crop, width, quality }: JpegOptions): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (crop) context.crop(crop);
  const image = await context.resize({ width }).renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  image.release();
  context.release();
  return result.uri;
}
