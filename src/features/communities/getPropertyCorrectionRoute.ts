import type { Href } from 'expo-router';

import type { OutboxItem } from '@/services/sync/outboxItem';

export function getPropertyCorrectionRoute({ id: rejectedItemId, op, payload }: OutboxItem): Href | null {
  switch (op) {
    case 'createCommunity':
      return { pathname: '/community/new', params: { rejectedItemId } };
    case 'updateCommunity':
      return { pathname: '/community/edit', params: { rejectedItemId, communityId: payload.communityId } };
    case 'createBuilding':
      return { pathname: '/building/new', params: { rejectedItemId, communityId: payload.communityId } };
    case 'updateBuilding':
      return { pathname: '/building/edit', params: { rejectedItemId, buildingId: payload.buildingId } };
    case 'createRooms':
      return {
        pathname: payload.range ? '/room/bulk' : '/room/new',
        params: { rejectedItemId, buildingId: payload.buildingId },
      };
    case 'updateRoom':
      return { pathname: '/room/edit', params: { rejectedItemId, roomId: payload.roomId } };
    default:
      return null;
  }
}
