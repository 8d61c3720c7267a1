import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useMemberSession } from './useMemberSession';

/** Pulls every 2 s while `isEnabled` and the screen is visible. */
export function useFastPolling(isEnabled: boolean): void {
  const { startFastPolling } = useMemberSession();
  const isFocused = useIsFocused();
  useEffect(() => (isEnabled && isFocused ? startFastPolling() : undefined), [isEnabled, isFocused, startFastPolling]);
}
