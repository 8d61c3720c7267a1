import type { Tenancy } from '@lintel/domain';
import { useMemo } from 'react';

import { useAppSelector } from '@/redux/hooks';
import { selectToday } from '@/redux/selectors';

import { groupTenancies } from './tenancyGroups';

export function useTenancyGroups(tenancies: Tenancy[]) {
  const today = useAppSelector(selectToday);
  return useMemo(() => groupTenancies(tenancies, today), [tenancies, today]);
}
