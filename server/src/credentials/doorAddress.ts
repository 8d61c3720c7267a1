import type { Credential } from '@lintel/domain';

import type { DoorAddress } from './DoorGateway';

export function getCredentialAddress(orgId: string, { doorSiteId, doorGatewayId, roomId }: Credential): DoorAddress {
  return { orgId, siteId: doorSiteId, gatewayId: doorGatewayId, roomId };
}

export function isSameAddress(first: DoorAddress, second: DoorAddress): boolean {
  return (
    first.orgId === second.orgId &&
    first.siteId === second.siteId &&
    first.gatewayId === second.gatewayId &&
    first.roomId === second.roomId
  );
}
