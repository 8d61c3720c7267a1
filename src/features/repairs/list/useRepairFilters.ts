import type { RepairPriority, RepairStatus } from '@lintel/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

/** A null field matches every ticket. */
export interface RepairFilters {
  status: RepairStatus | 'unfinished' | null;
  priority: RepairPriority | null;
  isMine: boolean;
  query: string;
}

const DEFAULT_FILTERS: RepairFilters = { status: 'unfinished', priority: null, isMine: false, query: '' };

/** The tab's filters. Each navigation with `?filter=open` resets them, so that the list matches Home's count. */
export function useRepairFilters() {
  const { filter: routeFilter } = useLocalSearchParams<{ filter?: string }>();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  if (routeFilter === 'open' && filters !== DEFAULT_FILTERS) setFilters(DEFAULT_FILTERS);
  useEffect(() => {
    if (routeFilter) router.setParams({ filter: undefined });
  }, [routeFilter]);

  return { filters, updateFilters: (changes: Partial<RepairFilters>) => setFilters({ ...filters, ...changes }) };
}
