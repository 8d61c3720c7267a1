import { LIMITS } from '@lintel/domain';

import { type AccessChoice, restoreChoices, type SentRequest } from '../../credentials/issue/accessChoice';
import type { CheckInPayload } from '../tenancyFormSchemas';

/**
 * The requests of each occupant, the tenant's first. The payload lists them occupant by occupant, so
 * another name, or a second request of one type, starts the next occupant.
 */
export function groupRequestsByOccupant({ tenant, credentials }: CheckInPayload): SentRequest[][] {
  let group: SentRequest[] = [];
  const groups = [group];
  for (const request of credentials) {
    const holderName = group[0]?.holderName ?? tenant.name;
    if (request.holderName !== holderName || group.some(({ type }) => type === request.type)) {
      group = [];
      groups.push(group);
    }
    group.push(request);
  }
  return groups;
}

/** An entry for every possible occupant, so that lowering and raising the headcount loses nothing. */
export function restoreOccupants(rejectedRequests: SentRequest[][] | undefined) {
  return Array.from({ length: LIMITS.occupants }, (_value, index) => {
    const requests = rejectedRequests?.[index] ?? [];
    const choices: AccessChoice[] = rejectedRequests ? restoreChoices(requests) : [{ type: 'passcode' }];
    return { name: requests[0]?.holderName ?? '', choices };
  });
}
