import { compareStrings, type RepairTicket, type Tenancy } from '@lintel/domain';
import { useMemo } from 'react';

import { useFilteredTable } from '@/hooks/useRecords';

import { needsUrgentWork } from '../repairs/repairAppearance';
import { compareEndDates } from '../tenants/tenancyGroups';
import { useTenancyGroups } from '../tenants/useTenancyGroups';

export const ATTENTION_KINDS = ['urgent', 'overdue', 'ending'] as const;

export type AttentionItem = RepairTicket | Tenancy;

export function isTicket(item: AttentionItem): item is RepairTicket {
  return 'priority' in item;
}

/** Repairs come first, from the newest. Leases follow by end date, which puts the overdue ones first. */
export function compareAttentionItems(first: AttentionItem, second: AttentionItem): number {
  if (!isTicket(first)) return isTicket(second) ? 1 : compareEndDates(first, second);
  if (!isTicket(second)) return -1;
  return compareStrings(second.createdAt, first.createdAt) || compareStrings(first.id, second.id);
}

/** The urgent repairs, overdue leases and ending leases of the selected community. */
export function useAttentionItems(): Record<(typeof ATTENTION_KINDS)[number], AttentionItem[]> {
  const tickets = useFilteredTable('repairTickets');
  const { overdue, ending } = useTenancyGroups(useFilteredTable('tenancies'));
  return useMemo(() => ({ urgent: tickets.filter(needsUrgentWork), overdue, ending }), [tickets, overdue, ending]);
}
