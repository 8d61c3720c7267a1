import type { SessionResponse } from '@lintel/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchAccount, switchMembership } from '@/api/services/auth';
import { acceptInvitation, declineInvitation } from '@/api/services/staff';
import { useAuth } from '@/components/providers/AuthProvider';
import { useToast } from '@/components/providers/ToastProvider';
import { useTranslate } from '@/hooks/useTranslate';

const ACCOUNT_KEY = ['account'];
/** An invitee may be looking at the screen while the manager sends the invitation. */
const POLL_INTERVAL_MS = 10_000;

/** The signed-in user's memberships and received invitations. */
export function useAccount() {
  const { apiClient } = useAuth();
  return useQuery({ queryKey: ACCOUNT_KEY, queryFn: () => fetchAccount(apiClient), refetchInterval: POLL_INTERVAL_MS });
}

function useOpenOrganisation() {
  const t = useTranslate();
  const { startSession } = useAuth();
  const showToast = useToast();
  return async function openOrganisation(response: SessionResponse): Promise<void> {
    await startSession(response);
    const membership = response.memberships.find(({ memberId }) => memberId === response.memberId);
    if (membership) showToast(t('settings.nowIn', { name: membership.organisationName }));
  };
}

export function useSwitchMembership() {
  const { apiClient } = useAuth();
  const openOrganisation = useOpenOrganisation();
  return useMutation({
    mutationFn: async (memberId: string) => openOrganisation(await switchMembership(apiClient, memberId)),
  });
}

export function useAcceptInvitation(invitationId: string) {
  const { apiClient } = useAuth();
  const openOrganisation = useOpenOrganisation();
  return useMutation({ mutationFn: async () => openOrganisation(await acceptInvitation(apiClient, invitationId)) });
}

export function useDeclineInvitation(invitationId: string) {
  const { apiClient } = useAuth();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => declineInvitation(apiClient, invitationId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY }),
  });
}
