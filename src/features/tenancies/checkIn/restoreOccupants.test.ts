import { buildFaceRequest } from '../../../../test/support/credentialFactories';
import { buildCheckInPayload, buildPasscodeRequest } from '../../../../test/support/payloads';
import { groupRequestsByOccupant, restoreOccupants } from './restoreOccupants';

const tenantPasscode = buildPasscodeRequest({ holderName: 'Li Na' });
const tenantFace = buildFaceRequest({ holderName: 'Li Na' });
const sameNamePasscode = buildPasscodeRequest({ holderName: 'Li Na' });
const occupantFace = buildFaceRequest({ holderName: 'Sun Yue' });

it.each([
  ['several for one holder', [[tenantPasscode, tenantFace], [occupantFace]]],
  ['none for the tenant', [[], [occupantFace]]],
  ['two holders of the same name', [[tenantPasscode], [sameNamePasscode]]],
])('groups requests with %s', (_description, expectedGroups) => {
  const payload = buildCheckInPayload('room', { credentials: expectedGroups.flat() });

  expect(groupRequestsByOccupant(payload)).toEqual(expectedGroups);
});

it('does not restore consent to an earlier version of the notice', () => {
  const [tenant] = restoreOccupants([[tenantPasscode, { ...tenantFace, consentVersion: '0' }]]);

  expect(tenant.choices).toEqual([{ type: 'passcode' }]);
});
