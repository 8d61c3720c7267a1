import type { Href } from 'expo-router';

import type { OutboxItem } from '@/services/sync/outboxItem';

export function getRepairCorrectionRoute({ id: rejectedItemId, op, payload }: OutboxItem): Href | null {
  switch (op) {
    case 'createRepairTicket':
      return { pathname: '/repair/new', params: { rejectedItemId, roomId: payload.roomId } };
    case 'addRepairNote':
      return { pathname: '/repair/note', params: { rejectedItemId, ticketId: payload.ticketId } };
    case 'transitionRepairTicket': {
      const { ticketId, toStatus, note } = payload;
      const hasFormInput = Boolean(note) || toStatus === 'done';
      return hasFormInput ? { pathname: '/repair/note', params: { rejectedItemId, ticketId, toStatus } } : null;
    }
    case 'updateRepairTicket':
      if (payload.cost === undefined) return null;
      return { pathname: '/repair/cost', params: { rejectedItemId, ticketId: payload.ticketId } };
    default:
      return null;
  }
}
