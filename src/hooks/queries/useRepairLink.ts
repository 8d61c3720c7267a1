import { useQuery } from '@tanstack/react-query';

import { fetchRepairLink } from '@/api/services/repairLinks';
import type { CachedRecord } from '@/services/sync/chunks';

import { useMemberSession } from '../useMemberSession';

/** The server signs the link. It is requested again once a queued check-in has reached the server. */
export function useRepairLink({ id, isQueued }: CachedRecord<'tenancies'>) {
  const { apiClient } = useMemberSession();
  return useQuery({ queryKey: ['repairLink', id, isQueued], queryFn: () => fetchRepairLink(apiClient, id) });
}
