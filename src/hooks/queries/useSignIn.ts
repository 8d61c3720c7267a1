import { toContact } from '@lintel/domain';
import { useMutation } from '@tanstack/react-query';

import { requestVerificationCode, verifyCode } from '@/api/services/auth';
import { useAuth } from '@/components/providers/AuthProvider';
import { usePreferences } from '@/components/providers/PreferencesProvider';

export function useRequestCode() {
  const { apiClient } = useAuth();
  const { language } = usePreferences();
  return useMutation({
    mutationFn: (address: string) => requestVerificationCode(apiClient, toContact(address), language),
  });
}

export function useVerifyCode(address: string) {
  const { apiClient, startSession } = useAuth();
  const { language } = usePreferences();
  return useMutation({
    mutationFn: async (code: string) => startSession(await verifyCode(apiClient, toContact(address), code, language)),
  });
}
