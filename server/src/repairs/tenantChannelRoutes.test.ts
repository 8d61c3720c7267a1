import { LIMITS } from '@lintel/domain';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import { createCameraPhoto } from '../../../test/support/createCameraPhoto';
import { buildCheckInPayload, buildMoveOutPayload } from '../../../test/support/payloads';
import { buildTicketPayload, fetchRepairLink } from '../../../test/support/repairPayloads';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { createManager, createStaff } from '../../../test/support/testClient';

const server = setUpTestServer();
const DESCRIPTION = 'Kitchen tap drips';

beforeEach(() => server.database.deleteFrom('rateLimits').execute());

async function fetchPageUrl(manager, tenancyId) {
  return server.url + new URL(await fetchRepairLink(manager, tenancyId)).pathname;
}

async function createLinkedTenancy() {
  const manager = await createManager(server.url);
  const tenancy = await manager.createTenancy();
  const pullTickets = async () => (await manager.pullRecords()).repairTickets;
  return { ...tenancy, manager, pullTickets, url: await fetchPageUrl(manager, tenancy.tenancyId) };
}

async function fetchPage(url, options?) {
  const response = await fetch(url, options);
  return { status: response.status, headers: response.headers, text: await response.text() };
}

function postReport(url, { photos = [], ...overrides } = {}) {
  const body = new FormData();
  const values = { category: 'plumbing', description: DESCRIPTION, ...overrides };
  for (const [name, value] of Object.entries(values)) body.append(name, value);
  for (const photo of photos) body.append('photos', new Blob([photo]), 'photo.jpg');
  return fetchPage(url, { method: 'POST', body });
}

describe('the link', () => {
  it('is not given to staff outside the community', async () => {
    const { manager, tenancyId } = await createLinkedTenancy();
    const staff = await createStaff(server.url, manager, [(await manager.createRooms()).communityId]);

    expect((await staff.http.get(`/tenancies/${tenancyId}/repair-link`)).status).toBe(404);
  });

  it.each([
    ['cut short', (url) => url.slice(0, -5)],
    ['wrongly signed', (url) => url.slice(0, -22) + 'A'.repeat(22)],
  ])('answers 404 when it is %s', async (_description, alterUrl) => {
    const { url } = await createLinkedTenancy();

    expect((await fetchPage(alterUrl(url))).status).toBe(404);
  });

  it('stops working at move-out', async () => {
    const { manager, tenancyId, url } = await createLinkedTenancy();

    await manager.applyEdit('moveOutTenant', buildMoveOutPayload(tenancyId));

    expect([(await fetchPage(url)).status, (await postReport(url)).status]).toEqual([404, 404]);
  });
});

describe('the page', () => {
  it('shows the status of a report, but no name, phone number or staff note', async () => {
    const { manager, url, pullTickets } = await createLinkedTenancy();
    await postReport(url);
    const [{ id: ticketId }] = await pullTickets();
    await manager.applyEdit('startRepairTicket', { ticketId });
    await manager.applyEdit('transitionRepairTicket', { ticketId, toStatus: 'done', note: 'Misuse' });

    const { text } = await fetchPage(url);

    expect(text).toContain('Fixed');
    expect(text).not.toMatch(/Li Na|Lin Wei|13800138000|002X|Misuse/);
  });

  it('shows neither the reports of a previous tenant nor tickets from staff', async () => {
    const { manager, url, roomId, tenancyId } = await createLinkedTenancy();
    await postReport(url);
    await manager.applyEdit('moveOutTenant', buildMoveOutPayload(tenancyId));
    const nextTenancy = await manager.applyEdit('checkInTenant', buildCheckInPayload(roomId, { credentials: [] }));
    await manager.applyEdit('createRepairTicket', buildTicketPayload(roomId, { description: DESCRIPTION }));

    const { text } = await fetchPage(await fetchPageUrl(manager, nextTenancy.tenancyId));

    expect(text).toContain('Nothing yet');
  });

  it('escapes markup in a description', async () => {
    const { url } = await createLinkedTenancy();

    const { text } = await postReport(url, { description: '<b>leak</b>' });

    expect(text).toContain('&#60;b&#62;leak&#60;/b&#62;');
  });

  it.each([
    ['', 'zh-CN,zh;q=0.9', '我要报修'],
    ['?lang=en', 'zh-CN', 'Report a repair'],
    ['?lang=fr&from=chat', 'fr', 'Report a repair'],
  ])('answers the query %j and Accept-Language %j with %j', async (query, language, expectedTitle) => {
    const { url } = await createLinkedTenancy();

    const { text } = await fetchPage(url + query, { headers: { 'accept-language': language } });

    expect(text).toContain(`<h1>${expectedTitle}</h1>`);
  });

  it('is refused after 120 requests from one address', async () => {
    const { url } = await createLinkedTenancy();
    for (let index = 0; index < 120; index++) await fetchPage(url);

    expect((await fetchPage(url)).status).toBe(429);
  });

  it('does not make the browser switch to HTTPS', async () => {
    const { headers } = await fetchPage((await createLinkedTenancy()).url);

    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  });
});

describe('a report', () => {
  it('becomes a ticket from the tenant channel, with an inbox entry', async () => {
    const { manager, url, tenancyId } = await createLinkedTenancy();

    await postReport(url);

    expect(await manager.pullRecords()).toMatchObject({
      repairTickets: [{ source: 'tenant_channel', tenancyId, reportedBy: 'Li Na', status: 'open', priority: 'normal' }],
      notifications: [{ kind: 'tenant_report', readAt: null }],
    });
  });

  it('is pushed to the manager when it is urgent', async () => {
    const { manager, url } = await createLinkedTenancy();

    await postReport(url, { priority: 'urgent' });

    expect(server.messages.at(-1)).toMatchObject({ channel: 'push', recipient: manager.session.userId });
  });

  it('is saved once when it is sent twice', async () => {
    const { url, pullTickets } = await createLinkedTenancy();

    await Promise.all([postReport(url), postReport(url)]);

    expect(await pullTickets()).toHaveLength(1);
  });

  it('has its camera photo stored upright, compressed and without a location', async () => {
    const { manager, url, pullTickets } = await createLinkedTenancy();

    await postReport(url, { photos: [await createCameraPhoto()] });

    const [{ photoRefs }] = await pullTickets();
    const { data: bytes } = await manager.http.get(`/photos/${photoRefs[0]}`, { responseType: 'arraybuffer' });
    const { width, height, exif } = await sharp(bytes).metadata();
    expect({ width, height, exif }).toEqual({ width: 1200, height: 1600, exif: undefined });
    expect(bytes.length).toBeLessThanOrEqual(LIMITS.repairPhotoBytes);
  });

  it.each([
    ['no category', { category: '' }, 'Choose what needs fixing'],
    ['a file that is no photo', { photos: ['text'] }, 'not a photo'],
    ['an SVG file', { photos: ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'] }, 'not a photo'],
    ['four files', { photos: ['1', '2', '3', '4'] }, 'at most 3 photos'],
    ['a file of 26 MB', { photos: [Buffer.alloc(26 * 1024 * 1024), Buffer.alloc(5_000_000)] }, 'at most 25 MB'],
  ])('is refused with %s, and keeps its text', async (_description, overrides, expectedMessage) => {
    const { url, pullTickets } = await createLinkedTenancy();

    const { text } = await postReport(url, overrides);

    expect(text).toContain(expectedMessage);
    expect(text).toContain(`${DESCRIPTION}</textarea`);
    expect(await pullTickets()).toEqual([]);
  });

  it('is refused after ten in an hour', async () => {
    const { url } = await createLinkedTenancy();
    for (let index = 0; index < 10; index++) await postReport(url, { description: `Problem ${index}` });

    expect((await postReport(url)).status).toBe(429);
  });
});
