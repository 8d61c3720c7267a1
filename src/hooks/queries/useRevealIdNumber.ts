import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { revealIdNumber } from '@/api/services/tenants';

import { useMemberSession } from '../useMemberSession';

/** The number is held in memory only, until the user leaves the screen or the app. */
export function useRevealIdNumber(tenantId: string) {
  const { apiClient } = useMemberSession();
  const mutation = useMutation({ mutationFn: () => revealIdNumber(apiClient, tenantId) });
  const { reset } = mutation;
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', reset);
      return () => {
        subscription.remove();
        reset();
      };
    }, [reset]),
  );
  return mutation;
}
