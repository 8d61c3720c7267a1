import { router } from 'expo-router';

import { useToast } from '@/components/providers/ToastProvider';
import { useTranslate } from '@/hooks/useTranslate';

import type { CredentialAction } from './credentialActions';
import { getEnrolmentRoute } from './credentialRoutes';
import { useRetrySync } from './useRetrySync';

/** The actions that need a confirmation or a photo first. */
export const PROMPTED_ACTIONS = ['retryPasscode', 'retakePhoto', 'reset', 'revoke', 'recordRemoved'] as const;
export type PromptedAction = (typeof PROMPTED_ACTIONS)[number];

/** Returns the press handler of a credential's action buttons. */
export function useStartAction(credentialId: string, openPrompt: (action: PromptedAction) => void) {
  const t = useTranslate();
  const showToast = useToast();
  const retrySync = useRetrySync();
  const openEnrolment = () => router.push(getEnrolmentRoute([credentialId]));

  return function startAction(action: CredentialAction): void {
    switch (action) {
      case 'retry':
        return retrySync(credentialId, () => showToast(t('access.retryQueued')));
      case 'retryEnrolment':
        return retrySync(credentialId, openEnrolment);
      case 'enrol':
        return openEnrolment();
      default:
        return openPrompt(action);
    }
  };
}
