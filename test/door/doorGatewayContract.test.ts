import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createHttpDoorGateway } from '../../server/src/adapters/httpDoorGateway';
import { createDoorStandIn } from '../doorStandIn';
import { PASSCODE } from '../support/payloads';
import { NEW_PASSCODE } from './support/createTestCredential';
import { startDoorBridge } from './support/startDoorBridge';

const NOW = '2027-03-01T00:00:00.000Z';
const DEADLINE = '2027-03-01T00:30:00.000Z';
const VALIDITY = { validFrom: '2027-01-01T00:00:00.000Z', validTo: '2027-07-01T00:00:00.000Z' };
const ADDRESS = { orgId: randomUUID(), siteId: '枫林苑', gatewayId: 'GW-1', roomId: randomUUID() };
const REQUEST = { address: ADDRESS, credentialId: randomUUID(), revision: 1 };
const GRANT = { ...REQUEST, ...VALIDITY, holderName: '阿依古丽·买买提' };
const REQUESTS = {
  issue: { ...GRANT, passcode: PASSCODE },
  enrolFingerprint: { ...GRANT, deadline: DEADLINE },
  uploadFace: { ...GRANT, photo: Buffer.from([0xff, 0xd8, 0x00, 0xfe]) },
  updateValidity: { ...REQUEST, ...VALIDITY, revision: 2, validTo: '2028-01-01T00:00:00.000Z' },
  revoke: { ...REQUEST, revision: 2 },
};
const CONFIRMED = { status: 'confirmed', deviceRef: expect.any(String) };
const REFUSED = { status: 'refused', reason: 'refused' };

async function connectThroughBridge(gateway) {
  const bridge = await startDoorBridge(gateway);
  onTestFinished(bridge.stop);
  return createHttpDoorGateway(bridge);
}

describe.each([
  ['directly', (gateway) => gateway],
  ['through the HTTP adapter', connectThroughBridge],
])('the DoorGateway contract, %s', (_name, connectGateway) => {
  let door;
  let gateway;
  const isUnlocked = (passcode = PASSCODE, at = NOW) => door.isUnlocked(ADDRESS.roomId, passcode, at);

  beforeEach(async () => {
    door = createDoorStandIn();
    gateway = await connectGateway(door.gateway);
  });

  it.each(Object.entries(REQUESTS))('delivers the %s request unchanged', async (method, request) => {
    const methodSpy = vi.spyOn(door.gateway, method);

    await gateway[method](request);

    expect(methodSpy).toHaveBeenCalledExactlyOnceWith(request);
  });

  it.each([
    ['2026-12-31T23:59:59.999Z', false],
    [VALIDITY.validFrom, true],
    [VALIDITY.validTo, false],
  ])('after an issue, isUnlocked at %s is %s', async (at, expected) => {
    await gateway.issue(REQUESTS.issue);

    expect(isUnlocked(PASSCODE, at)).toBe(expected);
  });

  it('confirms a repeated issue and holds one entry', async () => {
    await gateway.issue(REQUESTS.issue);

    expect(await gateway.issue(REQUESTS.issue)).toEqual(CONFIRMED);
    expect(door.listEntries()).toHaveLength(1);
  });

  it('replaces the passcode with that of a higher revision', async () => {
    await gateway.issue(REQUESTS.issue);

    await gateway.issue({ ...REQUESTS.issue, revision: 2, passcode: NEW_PASSCODE });

    expect([isUnlocked(PASSCODE), isUnlocked(NEW_PASSCODE)]).toEqual([false, true]);
  });

  it('refuses a lower revision that arrives late', async () => {
    await gateway.issue({ ...REQUESTS.issue, revision: 2, passcode: NEW_PASSCODE });

    expect(await gateway.issue(REQUESTS.issue)).toEqual(REFUSED);
    expect([isUnlocked(PASSCODE), isUnlocked(NEW_PASSCODE)]).toEqual([false, true]);
  });

  it('keeps the passcode when its validity changes', async () => {
    await gateway.issue(REQUESTS.issue);

    expect(await gateway.updateValidity(REQUESTS.updateValidity)).toEqual(CONFIRMED);
    expect(isUnlocked(PASSCODE, VALIDITY.validTo)).toBe(true);
  });

  it('refuses to change the validity of an id that it never saw', async () => {
    expect(await gateway.updateValidity(REQUESTS.updateValidity)).toEqual(REFUSED);
  });

  it('revokes whatever the revision', async () => {
    await gateway.issue({ ...REQUESTS.issue, revision: 9 });

    expect(await gateway.revoke(REQUESTS.revoke)).toEqual(CONFIRMED);
    expect(isUnlocked()).toBe(false);
  });

  it('confirms revoking an id that it never saw', async () => {
    expect(await gateway.revoke(REQUESTS.revoke)).toEqual(CONFIRMED);
  });

  it.each(['issue', 'enrolFingerprint', 'uploadFace', 'updateValidity'])(
    'refuses %s for a revoked id',
    async (method) => {
      await gateway.revoke(REQUESTS.revoke);

      expect(await gateway[method]({ ...REQUESTS[method], revision: 3 })).toEqual(REFUSED);
    },
  );

  it("reaches nothing at another organisation's address with the same site id", async () => {
    await gateway.issue(REQUESTS.issue);

    await gateway.revoke({ ...REQUESTS.revoke, address: { ...ADDRESS, orgId: randomUUID() } });

    expect(isUnlocked()).toBe(true);
  });

  it('refuses a passcode that another credential has on the same door', async () => {
    await gateway.issue(REQUESTS.issue);

    const reply = await gateway.issue({ ...REQUESTS.issue, credentialId: randomUUID() });

    expect(reply).toEqual({ status: 'refused', reason: 'duplicate_passcode' });
  });

  it('keeps a recorded finger when the enrolment call is repeated', async () => {
    await gateway.enrolFingerprint(REQUESTS.enrolFingerprint);
    await door.recordFingerprint(REQUEST.credentialId, NOW);

    await gateway.enrolFingerprint(REQUESTS.enrolFingerprint);

    expect(door.listEntries()).toMatchObject([{ access: { isEnrolled: true } }]);
  });

  it('records no finger from the deadline on', async () => {
    await gateway.enrolFingerprint(REQUESTS.enrolFingerprint);

    expect(await door.recordFingerprint(REQUEST.credentialId, DEADLINE)).toBeNull();
  });

  it('takes the later deadline of a repeated enrolment call', async () => {
    await gateway.enrolFingerprint(REQUESTS.enrolFingerprint);

    await gateway.enrolFingerprint({ ...REQUESTS.enrolFingerprint, deadline: '2027-03-01T00:31:00.000Z' });

    expect(await door.recordFingerprint(REQUEST.credentialId, DEADLINE)).not.toBeNull();
  });

  it.each([
    ['uploadFace', 'no_face', 'no_face'],
    ['issue', 'duplicate_passcode', 'duplicate_passcode'],
    ['enrolFingerprint', 'capacity_exceeded', 'capacity_exceeded'],
    ['revoke', 'door_not_found', 'door_not_found'],
    ['issue', 'reject', 'refused'],
  ])('refuses %s in mode %s and stores nothing', async (method, responseMode, reason) => {
    door.settings.responseMode = responseMode;

    expect(await gateway[method](REQUESTS[method])).toEqual({ status: 'refused', reason });
    expect(door.listEntries()).toEqual([]);
  });

  it.each([
    ['timeout', false],
    ['lost_reply', true],
  ])('rejects in mode %s, where isUnlocked is %s', async (responseMode, expected) => {
    door.settings.responseMode = responseMode;

    await expect(gateway.issue(REQUESTS.issue)).rejects.toThrow();
    expect(isUnlocked()).toBe(expected);
  });
});
