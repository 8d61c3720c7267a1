import { beforeEach, describe, expect, it } from 'vitest';

import { createMemoryOrganisation } from '../../../test/support/createMemoryOrganisation';
import { applyLeaseDates } from './applyLeaseDates';

const NOW = '2027-03-01T04:00:00.000Z';
const END_OF_JUNE_2027 = '2027-06-30T16:00:00.000Z';
const END_OF_2028 = '2028-12-31T16:00:00.000Z';

let tenancy;
let activeCredential;

beforeEach(async () => {
  const organisation = await createMemoryOrganisation();
  const { tenancyId, credentialId } = await organisation.checkInTenant({
    startDate: '2027-01-01',
    endDate: '2027-12-31',
  });
  tenancy = organisation.findRecord('tenancies', tenancyId);
  activeCredential = { ...organisation.findRecord('credentials', credentialId), state: 'active', nextAttemptAt: null };
});

/** Returns the changed credential, or undefined when `dates` leave it as it is. */
function changeDates(dates, credentialOverrides = {}) {
  const credentials = [{ ...activeCredential, ...credentialOverrides }];
  return applyLeaseDates({ ...tenancy, ...dates }, credentials, { now: NOW, timeZone: 'Asia/Shanghai' })[0];
}

describe('a later end date', () => {
  const dates = { endDate: '2028-12-31' };

  it.each(['active', 'pending'])('schedules a door call for a credential that is %s', (state) => {
    expect(changeDates(dates, { state, attempts: 2 })).toMatchObject({
      state,
      validTo: END_OF_2028,
      revision: 2,
      attempts: 0,
      nextAttemptAt: NOW,
    });
  });

  it('requests an open enrolment again', () => {
    const enrolment = { type: 'fingerprint', state: 'enrolling', enrolmentDeadline: '2027-03-01T04:20:00.000Z' };

    expect(changeDates(dates, enrolment)).toMatchObject({
      state: 'pending',
      validTo: END_OF_2028,
      enrolmentDeadline: null,
      nextAttemptAt: NOW,
    });
  });

  it('is stored on a failed credential without a door call', () => {
    expect(changeDates(dates, { state: 'failed' })).toMatchObject({
      state: 'failed',
      validTo: END_OF_2028,
      nextAttemptAt: null,
    });
  });

  it.each([
    ['a revoking credential', { state: 'revoking' }],
    ['a revoked credential', { state: 'revoked' }],
    ['a visitor passcode', { tenancyId: null }],
    ['a credential with endDateOverride', { endDateOverride: '2027-06-30', validTo: END_OF_JUNE_2027 }],
  ])('does not change %s', (_description, overrides) => {
    expect(changeDates(dates, overrides)).toBeUndefined();
  });
});

describe('an earlier end date', () => {
  const dates = { endDate: '2027-06-30' };

  it('ends a credential before its endDateOverride, which it keeps', () => {
    expect(changeDates(dates, { endDateOverride: '2027-09-30' })).toMatchObject({
      validTo: END_OF_JUNE_2027,
      endDateOverride: '2027-09-30',
    });
  });

  it('revokes a failed credential, which the door may hold with the old dates', () => {
    expect(changeDates(dates, { state: 'failed' }).state).toBe('revoking');
  });
});

describe('a later start date', () => {
  it('moves the start of the validity', () => {
    expect(changeDates({ startDate: '2027-04-01' })).toMatchObject({
      validFrom: '2027-03-31T16:00:00.000Z',
      nextAttemptAt: NOW,
    });
  });

  it('revokes a credential whose endDateOverride precedes it', () => {
    expect(changeDates({ startDate: '2027-04-01' }, { endDateOverride: '2027-03-31' }).state).toBe('revoking');
  });

  it.each([
    ['past', '2027-02-01', 'failed'],
    ['future', '2027-04-01', 'revoking'],
  ])('in the %s (%s) leaves a failed credential %s', (_tense, startDate, expectedState) => {
    expect(changeDates({ startDate }, { state: 'failed' }).state).toBe(expectedState);
  });
});
