import type { InvitationRequest } from '@lintel/domain';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchSentInvitations, sendInvitation, withdrawInvitation } from '@/api/services/staff';
import { useToast } from '@/components/providers/ToastProvider';
import { useTranslate } from '@/hooks/useTranslate';

import { useMemberSession } from '../useMemberSession';
import { useTable } from '../useRecords';

const INVITATIONS_KEY = ['invitations'];
const POLL_INTERVAL_MS = 30_000;

export function useSentInvitations() {
  const { apiClient } = useMemberSession();
  const memberCount = useTable('members').length;
  return useQuery({
    // A new member means that an invitation was accepted, so the list is fetched again.
    queryKey: [...INVITATIONS_KEY, memberCount],
    queryFn: () => fetchSentInvitations(apiClient),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useSendInvitation() {
  const t = useTranslate();
  const { apiClient } = useMemberSession();
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: (request: InvitationRequest) => sendInvitation(apiClient, request),
    async onSuccess({ isMessageSent }, { displayName: name }) {
      await queryClient.invalidateQueries({ queryKey: INVITATIONS_KEY });
      showToast(isMessageSent ? t('staff.invitationSent', { name }) : t('staff.invitationNotDelivered', { name }));
    },
  });
}

export function useWithdrawInvitation(invitationId: string) {
  const t = useTranslate();
  const { apiClient } = useMemberSession();
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: () => withdrawInvitation(apiClient, invitationId),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: INVITATIONS_KEY });
      showToast(t('staff.withdrawn'));
    },
  });
}
