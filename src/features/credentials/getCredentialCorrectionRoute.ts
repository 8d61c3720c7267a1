import type { Href } from 'expo-router';

import type { OutboxItem } from '@/services/sync/outboxItem';

export function getCredentialCorrectionRoute(_item: OutboxItem): Href | null {
  return null;
}
