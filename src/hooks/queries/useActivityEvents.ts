import type { ActivityQuery } from '@lintel/domain';
import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchActivityPage } from '@/api/services/organisations';

import { useMemberSession } from '../useMemberSession';

export type ActivityFilter = Pick<ActivityQuery, 'communityId' | 'memberId'>;

export function useActivityEvents(filter: ActivityFilter) {
  const { apiClient } = useMemberSession();
  return useInfiniteQuery({
    queryKey: ['activity', filter],
    queryFn: ({ pageParam: cursor }) => fetchActivityPage(apiClient, { ...filter, cursor }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.events),
  });
}
