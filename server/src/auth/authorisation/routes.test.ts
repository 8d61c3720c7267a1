import { randomUUID } from 'node:crypto';

import { unzipSync } from 'fflate';
import { expect, it } from 'vitest';

import { buildVacantRow, buildWorkbook } from '../../../../test/support/buildWorkbook';
import { FACE_JPEG } from '../../../../test/support/credentialFactories';
import { buildOperationPayload } from '../../../../test/support/operationRows';
import { fetchRepairLink } from '../../../../test/support/repairPayloads';
import {
  buildInvitationRequest,
  CONFIDENTIAL_MARKER,
  createRecords,
  expandRows,
  POLICIES,
  setUpAuthorisation,
} from '../../../../test/support/setUpAuthorisation';
import { createEmailAddress, createTestClient } from '../../../../test/support/testClient';
import { createServer } from '../../createServer';
import { createSession, findSession } from '../sessions';

const { server, callers, protectedRecords, readOrganisationState } = setUpAuthorisation();
const { staffRecord, managerRecord, organisationRecord, anyMember, anyManager } = POLICIES;

/** For a route that ignores the Authorization header. */
function createUniformPolicy(status) {
  return Object.fromEntries(Object.keys(anyMember).map((caller) => [caller, status]));
}

const anyone = createUniformPolicy(200);
const anySession = { ...anyone, noToken: 401 };
const inviteeOnly = { ...createUniformPolicy(404), noToken: 401 };

async function buildWorkbookRequest() {
  const data = await buildWorkbook([buildVacantRow({ Community: randomUUID() })]);
  return { data, headers: { 'content-type': 'application/octet-stream' } };
}

function buildPhotoRequest() {
  return { id: randomUUID(), data: FACE_JPEG, headers: { 'content-type': 'image/jpeg' } };
}

function buildOutboxRequest(records) {
  const op = 'setRoomMaintenance';
  return { data: { id: randomUUID(), op, payload: buildOperationPayload(op, records), createdAt: server.getNow() } };
}

/** The tenancy's real link, with the end of its signature replaced. */
async function buildWrongLinkRequest({ tenancyId }) {
  const token = (await fetchRepairLink(callers.manager, tenancyId)).split('/').at(-1);
  return { id: `${token.slice(0, -8)}AAAAAAAA`, data: {} };
}

/** Each route's policy, and its axios request. `id` fills the path parameter. */
const ROUTE_ROWS = {
  'GET /health': [anyone],
  'POST /auth/code': [anyone, () => ({ data: { email: createEmailAddress() } })],
  'POST /auth/verify': [
    createUniformPolicy(401),
    () => ({ data: { email: callers.manager.session.address, verificationCode: '000000' } }),
  ],
  'POST /auth/switch': [
    { ...createUniformPolicy(404), noToken: 401, manager: 200 },
    ({ managerId }) => ({ data: { memberId: managerId } }),
  ],
  'POST /auth/sign-out': [anySession, () => ({ data: {} })],
  'GET /account': [anySession],
  'PATCH /account': [anySession, () => ({ data: { language: 'en' } })],
  'POST /organisations': [anySession, () => ({ data: { name: 'Lakeside Homes', timeZone: 'Asia/Shanghai' } })],
  'PATCH /organisation': [anyManager, () => ({ data: { name: 'Lakeside Homes' } })],
  'GET /activity': [anyManager],

  'GET /members/addresses': [anyManager],
  'PATCH /members/:id': [organisationRecord, ({ managerId }) => ({ id: managerId, data: { displayName: 'Sun Lei' } })],
  'GET /invitations': [anyManager],
  'POST /invitations': [anyManager, () => ({ data: buildInvitationRequest() })],
  'DELETE /invitations/:id': [organisationRecord, ({ invitationId }) => ({ id: invitationId })],
  'POST /invitations/:id/accept': [inviteeOnly, ({ invitationId }) => ({ id: invitationId })],
  'POST /invitations/:id/decline': [inviteeOnly, ({ invitationId }) => ({ id: invitationId })],

  'GET /sync': [anyMember],
  'POST /outbox': [staffRecord, buildOutboxRequest],
  'PUT /photos/:id': [anyMember, buildPhotoRequest],
  'GET /photos/:id': [staffRecord, ({ attachedPhotoId }) => ({ id: attachedPhotoId })],
  'POST /tenants/:id/reveal-id-number': [managerRecord, ({ tenantId }) => ({ id: tenantId, data: {} })],
  'GET /tenancies/:id/repair-link': [staffRecord, ({ tenancyId }) => ({ id: tenancyId })],

  'GET /ledger/template': [anyManager],
  'POST /ledger/preview': [anyManager, buildWorkbookRequest],
  'POST /ledger/import': [anyManager, buildWorkbookRequest],
  'GET /ledger/export': [anyManager],

  // These need a signature, and no member's token substitutes for one.
  'GET /r/:token': [createUniformPolicy(404), buildWrongLinkRequest],
  'POST /r/:token': [createUniformPolicy(404), buildWrongLinkRequest],
  'POST /door/events': [createUniformPolicy(401), () => ({ data: { type: 'fingerprint.enrolled' } })],
};
const { refusedCases, allowedInScopeCases, allowedOutOfScopeCases } = expandRows(ROUTE_ROWS);

/** A second session of the same caller, so that a sign-out affects no other test. */
async function cloneClient(client) {
  if (!client.session) return client;
  const { user, member } = await findSession(server.dependencies, client.session.token);
  const membership = member && { orgId: member.orgId, memberId: member.id };
  return createTestClient(server.url, await createSession(server.dependencies, user, membership));
}

async function callRoute({ name, caller, buildRequest }, records) {
  const [method, path] = name.split(' ');
  const { id, ...request } = (await buildRequest?.(records)) ?? {};
  const { http } = await cloneClient(callers[caller]);
  const { status, headers, data } = await http.request({
    method,
    url: path.replace(/:\w+/, id),
    responseType: 'arraybuffer',
    ...request,
  });
  const parts = headers['content-type']?.includes('spreadsheet') ? Object.values(unzipSync(data)) : [data];
  return { status, text: Buffer.concat(parts).toString() };
}

function expectNoLeak(text) {
  expect(text).not.toContain(CONFIDENTIAL_MARKER);
  expect(text).not.toContain(protectedRecords.communityId);
  expect(text).not.toContain(callers.manager.session.address);
}

it('has a row for every route', async () => {
  const routeNames = [];
  const app = createServer(server.dependencies);
  app.addHook('onRoute', ({ method, url }) => void routeNames.push(`${method} ${url}`));
  await app.ready();
  await app.close();

  // Fastify derives a HEAD route, with the same hooks and handler, from each GET route.
  const declaredNames = new Set(routeNames.map((name) => name.replace('HEAD', 'GET')));
  expect(Object.keys(ROUTE_ROWS).sort()).toEqual([...declaredNames].sort());
});

it.each(refusedCases)('refuses $name for $caller with $expectedStatus', async (testCase) => {
  const stateBefore = await readOrganisationState();

  const { status, text } = await callRoute(testCase, protectedRecords);

  expect(status).toBe(testCase.expectedStatus);
  expectNoLeak(text);
  expect(await readOrganisationState()).toEqual(stateBefore);
});

it.each(allowedOutOfScopeCases)('answers $name for $caller from their own records only', async (testCase) => {
  const stateBefore = await readOrganisationState();

  const { status, text } = await callRoute(testCase, protectedRecords);

  expect(status).toBeLessThan(300);
  expectNoLeak(text);
  expect(await readOrganisationState()).toEqual(stateBefore);
});

it.each(allowedInScopeCases)('answers $name for $caller', async (testCase) => {
  const { status } = await callRoute(testCase, await createRecords(callers.manager, callers.staffInScope));

  expect(status).toBeLessThan(300);
});

it.each(['GET /sync', 'GET /activity', 'GET /invitations', 'GET /ledger/export'])(
  'finds the marker in the response to %s for the manager',
  async (name) => {
    const records = await createRecords(callers.manager, callers.staffInScope, CONFIDENTIAL_MARKER);

    expect((await callRoute({ name, caller: 'manager' }, records)).text).toContain(CONFIDENTIAL_MARKER);
  },
);
