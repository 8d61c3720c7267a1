import { randomUUID } from 'node:crypto';

import { TABLE_NAMES } from '@lintel/domain';
import { beforeAll, expect, it } from 'vitest';

import { signWebhook } from '../../server/src/adapters/signedWebhook';
import { createTestCredential } from '../../test/door/support/createTestCredential';
import { buildEnrolmentEvent } from '../../test/doorStandIn';
import { buildOccupiedRow, buildVacantRow, buildWorkbook, postWorkbook } from '../../test/support/buildWorkbook';
import { FACE_JPEG } from '../../test/support/credentialFactories';
import { buildRoomsPayload } from '../../test/support/payloads';
import { fetchRepairLink } from '../../test/support/repairPayloads';
import { buildInvitationRequest, createRecords } from '../../test/support/setUpAuthorisation';
import { setUpTestServer } from '../../test/support/setUpTestServer';
import {
  createEmailAddress,
  createManager,
  createTestClient,
  readVerificationCode,
  signIn,
} from '../../test/support/testClient';
import { seedDatabase } from '../seed/seedDatabase';
import { TEST_LOGINS } from '../testLogins';
import { getRouteResponses, ROUTE_RESPONSES } from './routeResponses';

const server = setUpTestServer();
let seededManager;
let manager;
let records;

beforeAll(async () => {
  await seedDatabase(server);
  seededManager = await signIn(server.url, TEST_LOGINS.manager);
  manager = await createManager(server.url);
  records = await createRecords(manager);
});

async function verifyNewAccount() {
  const email = createEmailAddress();
  await manager.http.post('/auth/code', { email });
  return manager.http.post('/auth/verify', { email, verificationCode: await readVerificationCode(server.url, email) });
}

async function requestAsInvitee(sendRequest) {
  const request = buildInvitationRequest();
  const { data } = await manager.http.post('/invitations', request);
  return sendRequest((await signIn(server.url, request.email)).http, data.id);
}

async function fetchTenantPagePath() {
  return new URL(await fetchRepairLink(manager, records.tenancyId)).pathname;
}

async function postTenantReport() {
  const form = { category: 'plumbing', description: 'Kitchen tap drips' };
  return manager.http.postForm(await fetchTenantPagePath(), form, { maxRedirects: 0 });
}

async function postDoorEvent() {
  const credential = await createTestCredential(server, 'fingerprint');
  await credential.runTries('confirm');
  const entry = server.door.listEntries().find(({ credentialId }) => credentialId === credential.credentialId);
  const { body, headers } = signWebhook(server.dependencies.doorEventSecret, buildEnrolmentEvent(entry));
  return manager.http.post('/door/events', body, { headers });
}

/** Its report has an addition, a warning, a skipped row, and errors with and without `firstRow`. */
function buildFaultyWorkbook() {
  const rows = [{ Deposit: null }, {}, { Room: '102', Phone: '12' }].map(buildOccupiedRow);
  return buildWorkbook([...rows, { Community: 'Total' }]);
}

const SUCCESSFUL_REQUESTS = {
  'GET /health': () => manager.http.get('/health'),
  'POST /auth/code': () => manager.http.post('/auth/code', { email: createEmailAddress() }),
  'POST /auth/verify': verifyNewAccount,
  'POST /auth/switch': () => manager.http.post('/auth/switch', { memberId: records.managerId }),
  'POST /auth/sign-out': async () => (await signIn(server.url)).http.post('/auth/sign-out', {}),
  'GET /account': () => requestAsInvitee((http) => http.get('/account')),
  'PATCH /account': () => manager.http.patch('/account', { language: 'en' }),
  'POST /organisations': () => manager.http.post('/organisations', { name: 'Lakeside', timeZone: 'Asia/Shanghai' }),
  'PATCH /organisation': () => manager.http.patch('/organisation', { name: 'Lakeside Homes' }),
  'GET /activity': () => seededManager.http.get('/activity', { params: { limit: 200 } }),

  'GET /members/addresses': () => manager.http.get('/members/addresses'),
  'PATCH /members/:id': () => manager.http.patch(`/members/${records.managerId}`, { displayName: 'Sun Lei' }),
  'GET /invitations': () => manager.http.get('/invitations'),
  'POST /invitations': () => manager.http.post('/invitations', buildInvitationRequest()),
  'DELETE /invitations/:id': () => manager.http.delete(`/invitations/${records.invitationId}`),
  'POST /invitations/:id/accept': () => requestAsInvitee((http, id) => http.post(`/invitations/${id}/accept`)),
  'POST /invitations/:id/decline': () => requestAsInvitee((http, id) => http.post(`/invitations/${id}/decline`)),

  'GET /sync': () => seededManager.http.get('/sync'),
  'POST /outbox': () => manager.sendEdit('createRooms', buildRoomsPayload(records.buildingId, ['104'])),
  'PUT /photos/:id': () =>
    manager.http.put(`/photos/${randomUUID()}`, FACE_JPEG, { headers: { 'content-type': 'image/jpeg' } }),
  'GET /photos/:id': () => manager.http.get(`/photos/${records.attachedPhotoId}`),
  'POST /tenants/:id/reveal-id-number': () => manager.http.post(`/tenants/${records.tenantId}/reveal-id-number`, {}),
  'GET /tenancies/:id/repair-link': () => manager.http.get(`/tenancies/${records.tenancyId}/repair-link`),

  'GET /ledger/template': () => manager.http.get('/ledger/template'),
  'POST /ledger/preview': async () => postWorkbook(manager, 'preview', await buildFaultyWorkbook()),
  'POST /ledger/import': async () =>
    postWorkbook(manager, 'import', await buildWorkbook([buildVacantRow({ Community: 'Lakeside' })])),
  'GET /ledger/export': () => manager.http.get('/ledger/export'),

  'GET /r/:token': async () => manager.http.get(await fetchTenantPagePath()),
  'POST /r/:token': postTenantReport,
  'POST /door/events': postDoorEvent,
};

/** `parse` drops a field that the schema lacks, so the comparison also finds undocumented fields. */
function expectDocumentedBody({ headers, data }, { content = {} }) {
  const mediaType = headers['content-type']?.split(';')[0];
  expect(Object.keys(content)).toEqual(mediaType ? [mediaType] : []);
  if (mediaType) expect(content[mediaType].schema.parse(data)).toEqual(data);
}

it.each(Object.keys(ROUTE_RESPONSES))('documents the successful response of %s', async (routeName) => {
  const response = await SUCCESSFUL_REQUESTS[routeName]();

  expect(ROUTE_RESPONSES[routeName]).toHaveProperty([response.status]);
  expectDocumentedBody(response, ROUTE_RESPONSES[routeName][response.status]);
});

it('checks a sync page with records of every table', async () => {
  const { data } = await SUCCESSFUL_REQUESTS['GET /sync']();

  expect(TABLE_NAMES.filter((table) => data.records[table].length === 0)).toEqual([]);
});

it('documents the first of several sync pages', async () => {
  const response = await manager.http.get('/sync', { params: { limit: 1 } });

  expect(response.data.hasMore).toBe(true);
  expectDocumentedBody(response, ROUTE_RESPONSES['GET /sync'][200]);
});

it.each([
  ['GET /sync', 401, () => createTestClient(server.url).http.get('/sync')],
  ['POST /outbox', 400, () => manager.sendEdit('createCommunity', {})],
  ['POST /ledger/import', 422, async () => postWorkbook(manager, 'import', await buildFaultyWorkbook())],
  ['GET /r/:token', 404, () => manager.http.get('/r/unknown')],
])('documents the error of %s with status %i', async (routeName, expectedStatus, sendRequest) => {
  const response = await sendRequest();

  expect(response.status).toBe(expectedStatus);
  expectDocumentedBody(response, getRouteResponses(routeName).default);
});
