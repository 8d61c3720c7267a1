import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { AppState } from 'react-native';

import { useAuth } from '@/components/providers/AuthProvider';
import { useToast } from '@/components/providers/ToastProvider';
import { useDevice } from '@/hooks/useDevice';
import { useTranslate } from '@/hooks/useTranslate';

import { type CheckInValues, createDraftStorage } from './draftStorage';

function useDraftStorage() {
  const device = useDevice();
  const memberId = useAuth().session?.memberId ?? '';
  return useMemo(() => createDraftStorage(device, memberId), [device, memberId]);
}

/** Returns the function that stores the draft. It is deleted when the app is active again or the form closes. */
export function useSaveDraft(roomId: string, getValues: () => CheckInValues): () => Promise<void> {
  const draftStorage = useDraftStorage();
  const { rejectedItemId } = useLocalSearchParams<{ rejectedItemId?: string }>();

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void draftStorage.deleteDraft();
    });
    return () => {
      subscription.remove();
      void draftStorage.deleteDraft();
    };
  }, [draftStorage]);

  return () => draftStorage.saveDraft({ routeParams: { roomId, rejectedItemId }, values: getValues() });
}

/** Reopens check-in when the app starts with a draft, which means that it was terminated while Settings was open. */
export function useResumeCheckIn(): void {
  const t = useTranslate();
  const showToast = useToast();
  const draftStorage = useDraftStorage();
  const announceRestoration = useEffectEvent(() => showToast(t('checkInDraft.restored')));

  useEffect(() => {
    void draftStorage.loadDraft().then((draft) => {
      if (!draft) return;
      router.push({ pathname: '/check-in', params: { ...draft.routeParams, hasDraft: 'true' } });
      announceRestoration();
    });
  }, [draftStorage]);
}

/** Moves the draft from storage into memory, in a check-in that `useResumeCheckIn` opened. */
export function useDraftValues() {
  const draftStorage = useDraftStorage();
  const { hasDraft } = useLocalSearchParams<{ hasDraft?: string }>();
  const { data: draft, isLoading } = useQuery({
    queryKey: ['checkInDraft', hasDraft],
    queryFn: () => draftStorage.loadDraft().finally(() => void draftStorage.deleteDraft()),
    enabled: hasDraft !== undefined,
    staleTime: Infinity,
  });
  return { draftValues: draft?.values, isLoading };
}
