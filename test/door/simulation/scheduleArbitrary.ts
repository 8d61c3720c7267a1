import { CREDENTIAL_TYPES, MAX_ISSUE_ATTEMPTS } from '@lintel/domain';
import fc from 'fast-check';

import { RESPONSE_MODES } from '../../doorStandIn';

function defineStep(action, weight, parameters = {}) {
  return { weight, arbitrary: fc.record({ action: fc.constant(action), ...parameters }, { noNullPrototype: true }) };
}

const index = fc.nat(5);
const workerIndexes = fc.constantFrom([0], [1], [0, 1]);
const outcomeWithoutVerdict = fc.constantFrom('lost_reply', 'timeout', 'late_request');
const outcome = fc.oneof(
  fc.constantFrom('confirm', 'lost_reply', 'late_reply', 'late_request', 'door_not_found'),
  fc.constantFrom(...RESPONSE_MODES),
);
const outcomes = fc.oneof(
  fc.constant(['confirm']),
  fc.array(outcome, { minLength: 1, maxLength: 2 }),
  fc.tuple(outcomeWithoutVerdict, outcome),
  outcomeWithoutVerdict.map((value) => Array(MAX_ISSUE_ATTEMPTS).fill(value)),
);

const issueStep = defineStep('issueCredential', 4, { type: fc.constantFrom(...CREDENTIAL_TYPES) });

const editStep = fc.oneof(
  issueStep,
  defineStep('issueVisitorPasscode', 1),
  defineStep('resetPasscode', 2, { index }),
  defineStep('revokeCredential', 2, { index }),
  defineStep('retryCredential', 5, { index, gatewayId: fc.constantFrom('B', 'C', 'A') }),
  defineStep('renewLease', 2),
  defineStep('updateTenancy', 4, {
    startDate: fc.constantFrom('2027-01-01', '2027-02-01'),
    endOffsetMonths: fc.constantFrom(-1, 0, 1),
  }),
  defineStep('moveOutTenant', 2),
);

const doorStep = fc.oneof(
  defineStep('runTries', 6, { workerIndexes, outcomes }),
  defineStep('startRuns', 4, { workerIndexes }),
  defineStep('settleCall', 3, { index, outcome }),
  defineStep('restartWorker', 3, { workerIndex: fc.nat(1), outcome: outcomeWithoutVerdict }),
  defineStep('deliverDelayedCall', 2, { index }),
  defineStep('recordFingerprint', 3, { index, isEventDelayed: fc.boolean() }),
  defineStep('resendReaderEvent', 1, { index }),
  defineStep('advanceTime', 2, { seconds: fc.constantFrom(20, 61, 1800) }),
);

const doorSteps = fc.array(doorStep, { maxLength: 3 });

/** A check-in and up to eight further edits, each followed by up to three steps of the workers or the door. */
export const scheduleArbitrary = fc
  .tuple(issueStep.arbitrary, doorSteps, fc.array(fc.tuple(editStep, doorSteps), { maxLength: 8, size: 'max' }))
  .map((steps) => steps.flat(Infinity));
