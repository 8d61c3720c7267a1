import { describe, expect, it } from 'vitest';

import { addSeconds } from '../calendar';
import { applyDoorResult, applyEnrolmentEvent, expireEnrolment } from './doorResult';

const NOW = '2027-01-09T04:00:00.000Z';
const CONFIRMED = { status: 'confirmed' };

function buildCredential(overrides) {
  return { type: 'fingerprint', revision: 2, attempts: 0, nextAttemptAt: NOW, enrolmentDeadline: null, ...overrides };
}

describe('applyDoorResult', () => {
  it.each([
    ['pending', 'passcode', 'active'],
    ['pending', 'face', 'active'],
    ['pending', 'fingerprint', 'enrolling'],
    ['active', 'fingerprint', 'active'],
    ['revoking', 'fingerprint', 'revoked'],
  ])('moves a confirmed %s %s to %s', (state, type, expectedState) => {
    expect(applyDoorResult(buildCredential({ state, type }), 2, CONFIRMED, NOW).state).toBe(expectedState);
  });

  it.each(['pending', 'active', 'revoking'])('ignores the reply to an earlier revision of a %s credential', (state) => {
    expect(applyDoorResult(buildCredential({ state }), 1, CONFIRMED, NOW)).toBeNull();
  });

  it.each([
    { state: 'enrolling' },
    { state: 'failed', nextAttemptAt: null },
    { state: 'revoked', nextAttemptAt: null },
  ])('ignores a late reply for a credential that is $state', (overrides) => {
    expect(applyDoorResult(buildCredential(overrides), 2, CONFIRMED, NOW)).toBeNull();
  });

  it.each([4, 5000])('retries a revocation after 300 s when attempts is %i', (attempts) => {
    const credential = applyDoorResult(buildCredential({ state: 'revoking', attempts }), 2, { status: 'timeout' }, NOW);

    expect(credential).toMatchObject({ state: 'revoking', nextAttemptAt: addSeconds(NOW, 300) });
  });
});

describe.each([
  ['applyEnrolmentEvent', applyEnrolmentEvent],
  ['expireEnrolment', expireEnrolment],
])('%s', (_name, transition) => {
  it.each(['active', 'failed', 'revoking', 'revoked'])('leaves a %s credential as it is', (state) => {
    expect(transition(buildCredential({ state }), NOW)).toBeNull();
  });
});
