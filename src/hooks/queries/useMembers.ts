import type { MemberUpdate } from '@lintel/domain';
import { useMutation, useQuery } from '@tanstack/react-query';

import { fetchMemberAddresses, updateMember } from '@/api/services/staff';
import { useAuth } from '@/components/providers/AuthProvider';

import { useMemberSession } from '../useMemberSession';

/** Undefined for another member while offline, since addresses are not in the cache. */
export function useMemberAddress(memberId: string): string | undefined {
  const { session } = useAuth();
  const { apiClient } = useMemberSession();
  const isOwnAddress = memberId === session?.memberId;
  const { data: addresses } = useQuery({
    queryKey: ['memberAddresses'],
    queryFn: () => fetchMemberAddresses(apiClient),
    enabled: !isOwnAddress,
  });
  return isOwnAddress ? session.address : addresses?.find((entry) => entry.memberId === memberId)?.address;
}

/** Resolves after the pull that brings the change into the cache. */
export function useUpdateMember(memberId: string) {
  const { apiClient, syncNow } = useMemberSession();
  return useMutation({
    mutationFn: (fields: MemberUpdate) => updateMember(apiClient, memberId, fields),
    onSuccess: syncNow,
  });
}
