import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { createMemoryOrganisation } from '../../../test/support/createMemoryOrganisation';
import {
  buildFaceRequest,
  buildFingerprintRequest,
  buildVisitorPayload,
} from '../../../test/support/credentialFactories';
import { buildMoveOutPayload, buildPasscodeRequest } from '../../../test/support/payloads';
import { getVisitorValidity } from './visitorValidity';

const NOW = '2027-01-09T04:00:00.000Z';
const AFTER_LEASE = '2028-01-01T00:00:00.000Z';

let organisation;
let staff;

beforeEach(async () => {
  organisation = await createMemoryOrganisation();
  staff = { ...organisation.manager, role: 'staff', communityIds: [organisation.communityId] };
});

describe('issueCredential', () => {
  let tenancyId;

  beforeEach(async () => {
    ({ tenancyId } = await organisation.checkInTenant());
  });

  function issueCredential(request, options?) {
    return organisation.runOperation('issueCredential', { tenancyId, ...request }, options);
  }

  it('creates a pending credential for the whole lease', async () => {
    const { created } = await issueCredential(buildPasscodeRequest());

    expect(created.credentials).toMatchObject([
      { state: 'pending', validFrom: '2026-12-31T16:00:00.000Z', validTo: '2027-12-31T16:00:00.000Z' },
    ]);
  });

  it('ends the credential on an earlier last day', async () => {
    const { created } = await issueCredential(buildPasscodeRequest({ endDateOverride: '2027-01-31' }));

    expect(created.credentials).toMatchObject([{ endDateOverride: '2027-01-31', validTo: '2027-01-31T16:00:00.000Z' }]);
  });

  it('records the version, time and member of the consent', async () => {
    const { created } = await issueCredential(buildFingerprintRequest({ consentVersion: '1' }), { now: NOW });

    expect(created.credentials[0].consent).toEqual({
      version: '1',
      recordedAt: NOW,
      memberId: organisation.manager.id,
    });
  });

  it.each([
    ['a fingerprint without consent', buildFingerprintRequest({ consentVersion: undefined }), 'invalid_request'],
    ['a face without consent', buildFaceRequest({ consentVersion: undefined }), 'invalid_request'],
    ['a face without a photo', buildFaceRequest({ facePhotoRef: undefined }), 'invalid_request'],
    ['a last day after the lease', buildPasscodeRequest({ endDateOverride: '2028-01-01' }), 'end_date_outside_lease'],
    ['a last day in the past', buildPasscodeRequest({ endDateOverride: '2027-01-08' }), 'validity_expired'],
  ])('rejects %s', async (_description, request, errorCode) => {
    await expect(issueCredential(request)).rejects.toMatchObject({ errorCode });
  });

  it('rejects a tenancy that has ended', async () => {
    await organisation.runOperation('moveOutTenant', buildMoveOutPayload(tenancyId));

    await expect(issueCredential(buildPasscodeRequest())).rejects.toMatchObject({ errorCode: 'tenancy_ended' });
  });

  it('rejects staff', async () => {
    await expect(issueCredential(buildPasscodeRequest(), { member: staff })).rejects.toMatchObject({
      errorCode: 'forbidden',
    });
  });
});

describe('issueVisitorPasscode', () => {
  async function issueVisitorPasscode(overrides = {}, options?) {
    const payload = buildVisitorPayload(organisation.roomId, { ...getVisitorValidity(NOW, 2), ...overrides });
    const { created } = await organisation.runOperation('issueVisitorPasscode', payload, options);
    return created.credentials[0];
  }

  it.each([1, 72])('lets staff open an unoccupied room for %d hours', async (hourCount) => {
    const validity = getVisitorValidity(NOW, hourCount);

    expect(await issueVisitorPasscode(validity, { member: staff })).toMatchObject({ tenancyId: null, ...validity });
  });

  it.each([-1, 0.99, 72.01])('rejects a visit of %d hours', async (hourCount) => {
    await expect(issueVisitorPasscode(getVisitorValidity(NOW, hourCount))).rejects.toMatchObject({
      errorCode: 'invalid_request',
    });
  });

  it('rejects a visit that ended while it was queued', async () => {
    await expect(issueVisitorPasscode({}, { now: '2027-01-09T06:00:00.000Z' })).rejects.toMatchObject({
      errorCode: 'validity_expired',
    });
  });

  it('rejects a room that has been let since the member saw it', async () => {
    await organisation.checkInTenant();

    await expect(issueVisitorPasscode({ expectedTenancyId: null })).rejects.toMatchObject({
      errorCode: 'tenancy_changed',
    });
  });

  it('rejects staff for an occupied room', async () => {
    const { tenancyId } = await organisation.checkInTenant();

    await expect(issueVisitorPasscode({ expectedTenancyId: tenancyId }, { member: staff })).rejects.toMatchObject({
      errorCode: 'forbidden',
    });
  });

  it('is revoked by a check-in', async () => {
    const { id } = await issueVisitorPasscode();

    await organisation.checkInTenant();

    expect(organisation.findRecord('credentials', id).state).toBe('revoking');
  });

  it('is revoked by a move-out', async () => {
    const { tenancyId } = await organisation.checkInTenant();
    const { id } = await issueVisitorPasscode({ expectedTenancyId: tenancyId });

    await organisation.runOperation('moveOutTenant', buildMoveOutPayload(tenancyId));

    expect(organisation.findRecord('credentials', id).state).toBe('revoking');
  });

  it('is revoked by deleting the room', async () => {
    const { id, roomId } = await issueVisitorPasscode();

    await organisation.runOperation('deleteRoom', { roomId });

    expect(organisation.findRecord('credentials', id).state).toBe('revoking');
  });
});

describe('resetPasscode', () => {
  function resetPasscode(credentialId, options?) {
    return organisation.runOperation(
      'resetPasscode',
      { credentialId, newCredentialId: randomUUID(), passcode: '715039' },
      options,
    );
  }

  it('replaces the credential with one for the same holder and period', async () => {
    const { credentialId, tenancyId } = await organisation.checkInTenant();
    const { holderName, validFrom, validTo } = organisation.findRecord('credentials', credentialId);

    const { created, updated } = await resetPasscode(credentialId);

    expect(updated.credentials).toMatchObject([{ id: credentialId, state: 'revoking' }]);
    expect(created.credentials).toMatchObject([{ state: 'pending', tenancyId, holderName, validFrom, validTo }]);
  });

  it('rejects a reset that arrives after the move-out', async () => {
    const { credentialId, tenancyId } = await organisation.checkInTenant();
    await organisation.runOperation('moveOutTenant', buildMoveOutPayload(tenancyId));

    await expect(resetPasscode(credentialId)).rejects.toMatchObject({ errorCode: 'credential_state_conflict' });
  });

  it('rejects a fingerprint', async () => {
    const { credentialId } = await organisation.checkInTenant({ credentials: [buildFingerprintRequest()] });

    await expect(resetPasscode(credentialId)).rejects.toMatchObject({ errorCode: 'credential_state_conflict' });
  });

  it('rejects an expired passcode', async () => {
    const { credentialId } = await organisation.checkInTenant();

    await expect(resetPasscode(credentialId, { now: AFTER_LEASE })).rejects.toMatchObject({
      errorCode: 'validity_expired',
    });
  });

  it('rejects staff', async () => {
    const { credentialId } = await organisation.checkInTenant();

    await expect(resetPasscode(credentialId, { member: staff })).rejects.toMatchObject({ errorCode: 'forbidden' });
  });
});
