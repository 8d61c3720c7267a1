import { router } from 'expo-router';
import { useState } from 'react';

import { useToast } from '@/components/providers/ToastProvider';
import { closeScreen } from '@/services/navigation';

import { getEnrolmentRoute } from '../credentialRoutes';
import type { RevealedPasscodes } from '../PasscodeReveal';
import type { SentRequest } from './accessChoice';

interface IssuedAccess extends Pick<RevealedPasscodes, 'itemId' | 'roomId' | 'period'> {
  requests: SentRequest[];
  /** The confirmation for a flow that has no passcode to show. */
  toastMessage: string;
}

/** Ends a flow that issued credentials: first their passcodes, as `revealed`, and then the enrolments. */
export function useShowIssuedAccess() {
  const showToast = useToast();
  const [revealed, setRevealed] = useState<RevealedPasscodes | null>(null);

  function showIssuedAccess({ requests, toastMessage, ...details }: IssuedAccess): void {
    const passcodes = requests.filter((request) => request.type === 'passcode');
    const fingerprintIds = requests
      .filter(({ type }) => type === 'fingerprint')
      .map(({ credentialId }) => credentialId);
    if (passcodes.length > 0) return setRevealed({ ...details, passcodes, fingerprintIds });

    showToast(toastMessage);
    if (fingerprintIds.length > 0) router.replace(getEnrolmentRoute(fingerprintIds));
    else closeScreen();
  }

  return { revealed, showIssuedAccess };
}
