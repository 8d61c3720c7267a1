import { LIMITS } from '@lintel/domain';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import { createJpeg } from '../../../test/door/support/createJpeg';
import { buildBiometricRequest, uploadPhoto } from '../../../test/door/support/createTestCredential';
import { buildCheckInPayload } from '../../../test/support/payloads';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { createManager, createStaff, createTestClient } from '../../../test/support/testClient';
import { SECONDS_PER_DAY } from '../clock';
import { deleteExpiredRows } from '../database/deleteExpiredRows';

const server = setUpTestServer();
const jpeg = await createJpeg();
let manager;
let room;

beforeEach(async () => {
  manager = await createManager(server.url);
  room = await manager.createRooms();
});

function findPhoto(id) {
  return server.database.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();
}

function checkInWithFace(photoId) {
  const credentials = [buildBiometricRequest('face', photoId)];
  return manager.sendEdit('checkInTenant', buildCheckInPayload(room.roomId, { credentials }));
}

async function createRepairPhoto() {
  const { id } = await uploadPhoto(manager, jpeg);
  const ticket = { ticketId: crypto.randomUUID(), category: 'plumbing', priority: 'normal', description: 'Leak' };
  await manager.applyEdit('createRepairTicket', { ...ticket, roomId: room.roomId, photoRefs: [id] });
  return id;
}

describe('PUT /photos/:id', () => {
  it.each([
    ['more than 1 MB', () => Buffer.concat([jpeg], LIMITS.repairPhotoBytes + 1), 'payload_too_large'],
    ['text', () => Buffer.from('not an image'), 'photo_invalid'],
    ['an empty body', () => Buffer.alloc(0), 'photo_invalid'],
    ['a PNG', () => sharp(jpeg).png().toBuffer(), 'photo_invalid'],
    ['a truncated JPEG', () => jpeg.subarray(0, jpeg.length / 2), 'photo_invalid'],
    ['more than 25 megapixels', () => createJpeg({ width: 5001, height: 5000 }), 'photo_invalid'],
  ])('refuses %s and stores nothing', async (_name, createBody, errorCode) => {
    const { id, data } = await uploadPhoto(manager, await createBody());

    expect(data.errorCode).toBe(errorCode);
    expect(await findPhoto(id)).toBeUndefined();
  });

  it('refuses another content type', async () => {
    const { data } = await uploadPhoto(manager, '{}', { contentType: 'application/json' });

    expect(data.errorCode).toBe('photo_invalid');
  });

  it('refuses a request without a token', async () => {
    expect(await uploadPhoto(createTestClient(server.url), jpeg)).toMatchObject({ status: 401 });
  });

  it('removes EXIF data', async () => {
    const upload = await sharp(jpeg)
      .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
      .toBuffer();

    const { id } = await uploadPhoto(manager, upload);

    expect((await sharp((await findPhoto(id)).bytes).metadata()).exif).toBeUndefined();
  });

  it('accepts the same bytes again', async () => {
    const { id } = await uploadPhoto(manager, jpeg);

    expect(await uploadPhoto(manager, jpeg, { id })).toMatchObject({ status: 204 });
  });

  it('keeps the first bytes when others are sent under the same id', async () => {
    const { id } = await uploadPhoto(manager, jpeg);

    const { status } = await uploadPhoto(manager, await createJpeg({ width: 500 }), { id });

    expect(status).toBe(409);
    expect((await findPhoto(id)).bytes).toEqual(jpeg);
  });

  it("leaves another organisation's photo with the same id as it was", async () => {
    const id = await createRepairPhoto();

    await uploadPhoto(await createManager(server.url), await createJpeg({ width: 500 }), { id });

    expect((await manager.http.get(`/photos/${id}`, { responseType: 'arraybuffer' })).data).toEqual(jpeg);
  });
});

describe('a face photo in a check-in', () => {
  it.each([
    [{ width: 479, height: 640 }, 'photo_too_small'],
    [{ width: 900, height: 900, noiseSigma: 60 }, 'photo_too_large'],
  ])('of %j is refused with %s, and the room stays vacant', async (options, errorCode) => {
    const { id } = await uploadPhoto(manager, await createJpeg(options));

    const { data } = await checkInWithFace(id);

    expect(data.errorCode).toBe(errorCode);
    expect(await manager.pullRecords()).toMatchObject({ rooms: [{ status: 'vacant' }], credentials: [] });
  });

  it('stays within 200 KB when its EXIF data is removed', async () => {
    const image = sharp(await createJpeg({ width: 800, height: 800, noiseSigma: 60 }));
    const upload = await image
      .withExif({ IFD0: { Make: 'Phone' } })
      .jpeg({ quality: 40 })
      .toBuffer();
    const { id } = await uploadPhoto(manager, upload);

    expect((await checkInWithFace(id)).status).toBe(200);
  });

  it('is refused when another organisation uploaded it', async () => {
    const { id } = await uploadPhoto(await createManager(server.url), jpeg);

    expect((await checkInWithFace(id)).data.errorCode).toBe('photo_not_found');
    expect(await findPhoto(id)).toMatchObject({ kind: null });
  });

  it('is refused when another member uploaded it', async () => {
    const { id } = await uploadPhoto(await createStaff(server.url, manager, [room.communityId]), jpeg);

    expect((await checkInWithFace(id)).data.errorCode).toBe('photo_not_found');
  });
});

describe('GET /photos/:id', () => {
  it.each([
    ['staff of its community', 200, () => createStaff(server.url, manager, [room.communityId])],
    [
      'staff of another community',
      404,
      async () => createStaff(server.url, manager, [(await manager.createRooms()).communityId]),
    ],
    ['another organisation', 404, () => createManager(server.url)],
    ['a request without a token', 401, () => createTestClient(server.url)],
  ])('answers %s with %i for a repair photo', async (_name, expectedStatus, createClient) => {
    const id = await createRepairPhoto();
    const client = await createClient();

    expect((await client.http.get(`/photos/${id}`)).status).toBe(expectedStatus);
  });

  it('does not serve an unattached upload', async () => {
    const { id } = await uploadPhoto(manager, jpeg);

    expect((await manager.http.get(`/photos/${id}`)).status).toBe(404);
  });

  it('does not serve a face, even to its uploader', async () => {
    const { id } = await uploadPhoto(manager, jpeg);
    await checkInWithFace(id);

    expect(await findPhoto(id)).toMatchObject({ kind: 'face' });
    expect((await manager.http.get(`/photos/${id}`)).status).toBe(404);
  });
});

describe('cleanup', () => {
  async function runCleanupAfter(seconds) {
    server.advanceTime(seconds);
    await deleteExpiredRows(server.database, server.getNow());
  }

  it('deletes an unattached upload after 24 hours', async () => {
    const { id } = await uploadPhoto(manager, jpeg);

    await runCleanupAfter(SECONDS_PER_DAY);

    expect(await findPhoto(id)).toBeUndefined();
  });

  it('counts the 24 hours from the latest resend', async () => {
    const { id } = await uploadPhoto(manager, jpeg);
    server.advanceTime(3600);
    await uploadPhoto(manager, jpeg, { id });

    await runCleanupAfter(SECONDS_PER_DAY - 1);

    expect(await findPhoto(id)).toBeDefined();
  });

  it('keeps an attached photo', async () => {
    const id = await createRepairPhoto();

    await runCleanupAfter(SECONDS_PER_DAY);

    expect(await findPhoto(id)).toBeDefined();
  });
});
