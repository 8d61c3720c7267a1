import { useMemo } from 'react';

import { useFilteredTable } from '@/hooks/useRecords';
import { useAppSelector } from '@/redux/hooks';
import { selectChunks, selectCommunityFilter, selectToday } from '@/redux/selectors';

import { searchTenancies } from '../search/searchRecords';
import { groupTenancies } from './tenancyGroups';

/** The tenancies of the selected community that match `query`, by group. */
export function useTenancyGroups(query = '') {
  const tenancies = useFilteredTable('tenancies');
  const communityId = useAppSelector(selectCommunityFilter);
  const today = useAppSelector(selectToday);
  // Null without a query, so that a change to another table causes no render.
  const chunks = useAppSelector((state) => (query === '' ? null : selectChunks(state)));
  return useMemo(() => {
    const matches =
      chunks && searchTenancies(chunks, query).filter((tenancy) => !communityId || tenancy.communityId === communityId);
    return groupTenancies(matches ?? tenancies, today);
  }, [tenancies, chunks, query, communityId, today]);
}
