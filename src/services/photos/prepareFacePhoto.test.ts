import { LIMITS } from '@lintel/domain';

import { prepareFacePhoto } from './prepareFacePhoto';

const PICTURE = { uri: 'file:///cache/Camera/picture.jpg', width: 3024, height: 4032 };

/** A device whose encoder returns JPEGs of `byteCounts` in order, and then small ones. */
function createDevice(...byteCounts: number[]) {
  return {
    encodeJpeg: jest.fn(async () => new Uint8Array(byteCounts.shift() ?? 1)),
    deleteTemporaryFile: jest.fn(async () => undefined),
  };
}

it.each([
  [3024, 4032, { crop: { originX: 0, originY: 504, width: 3024, height: 3024 }, width: 720 }],
  [640, 480, { crop: { originX: 80, originY: 0, width: 480, height: 480 }, width: 480 }],
])('crops a picture of %d × %d px to its centred square', async (width, height, expectedGeometry) => {
  const device = createDevice();

  await prepareFacePhoto(device, { ...PICTURE, width, height });

  expect(device.encodeJpeg).toHaveBeenCalledWith(PICTURE.uri, expect.objectContaining(expectedGeometry));
});

it('lowers the quality until the photo fits the limit', async () => {
  const device = createDevice(LIMITS.facePhotoBytes + 1, LIMITS.facePhotoBytes);

  expect(await prepareFacePhoto(device, PICTURE)).toHaveLength(LIMITS.facePhotoBytes);
});

it('refuses a picture with a short side below 480 px, and still deletes its file', async () => {
  const device = createDevice();

  await expect(prepareFacePhoto(device, { ...PICTURE, width: 479 })).rejects.toMatchObject({
    errorCode: 'photo_too_small',
  });

  expect(device.deleteTemporaryFile).toHaveBeenCalledWith(PICTURE.uri);
});
