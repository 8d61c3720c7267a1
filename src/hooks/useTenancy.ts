import type { Room, Tenancy } from '@lintel/domain';

import { useRoomRecords } from './useRecords';

export function useTenant(tenancy: Tenancy | undefined) {
  return useRoomRecords('tenants', tenancy?.roomId).find(({ id }) => id === tenancy?.tenantId);
}

export function useCurrentTenancy(room: Room | undefined) {
  return useRoomRecords('tenancies', room?.id).find(({ id }) => id === room?.currentTenancyId);
}
