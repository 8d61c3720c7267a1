import type { Href } from 'expo-router';

import type { OutboxItem } from '@/services/sync/outboxItem';

export function getTenancyCorrectionRoute({ id: rejectedItemId, op, payload }: OutboxItem): Href | null {
  switch (op) {
    case 'checkInTenant':
      return { pathname: '/check-in', params: { rejectedItemId, roomId: payload.roomId } };
    case 'moveOutTenant':
      return { pathname: '/move-out', params: { rejectedItemId, tenancyId: payload.tenancyId } };
    case 'renewLease':
      return { pathname: '/lease/renew', params: { rejectedItemId, tenancyId: payload.tenancyId } };
    case 'updateTenancy':
      return { pathname: '/lease/edit', params: { rejectedItemId, tenancyId: payload.tenancyId } };
    case 'updateTenant':
      return { pathname: '/tenant/edit', params: { rejectedItemId, tenantId: payload.tenantId } };
    default:
      return null;
  }
}
