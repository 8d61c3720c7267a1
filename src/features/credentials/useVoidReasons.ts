import { type Credential, isRevocationStarted } from '@lintel/domain';
import type { TFunction } from 'i18next';
import { useState } from 'react';

import { useTranslate } from '@/hooks/useTranslate';

function findVoidReason(t: TFunction, credential: Credential): string | null {
  if (isRevocationStarted(credential)) return t('credentials.revokedSince');
  return credential.state === 'failed' && credential.lastError ? t(`credentials.errors.${credential.lastError}`) : null;
}

/**
 * Why a shown passcode will not work, by credential id. A reason is kept once it is seen, because a
 * retry activates the same credential with another passcode.
 */
export function useVoidReasons(credentials: Credential[]): Record<string, string | null> {
  const t = useTranslate();
  const [reasons, setReasons] = useState<Record<string, string | null>>({});
  const voidCredential = credentials.find((credential) => !reasons[credential.id] && findVoidReason(t, credential));
  if (voidCredential) setReasons({ ...reasons, [voidCredential.id]: findVoidReason(t, voidCredential) });
  return reasons;
}
