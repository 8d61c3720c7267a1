import type { Href } from 'expo-router';

import type { OutboxItem } from '@/services/sync/outboxItem';

import { getPropertyCorrectionRoute } from '../communities/getPropertyCorrectionRoute';
import { getCredentialCorrectionRoute } from '../credentials/getCredentialCorrectionRoute';
import { getRepairCorrectionRoute } from '../repairs/getRepairCorrectionRoute';
import { getTenancyCorrectionRoute } from '../tenancies/getTenancyCorrectionRoute';

/** The form that reopens with the rejected item's input. Null for an edit that has no form. */
export function getCorrectionRoute(item: OutboxItem): Href | null {
  return (
    getPropertyCorrectionRoute(item) ??
    getTenancyCorrectionRoute(item) ??
    getCredentialCorrectionRoute(item) ??
    getRepairCorrectionRoute(item)
  );
}
