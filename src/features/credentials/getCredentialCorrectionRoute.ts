import type { Href } from 'expo-router';

import type { OutboxItem } from '@/services/sync/outboxItem';

export function getCredentialCorrectionRoute({ id: rejectedItemId, op, payload }: OutboxItem): Href | null {
  switch (op) {
    case 'issueCredential':
      return { pathname: '/credential/new', params: { rejectedItemId, tenancyId: payload.tenancyId } };
    case 'issueVisitorPasscode':
      return { pathname: '/credential/visitor', params: { rejectedItemId, roomId: payload.roomId } };
    default:
      return null;
  }
}
