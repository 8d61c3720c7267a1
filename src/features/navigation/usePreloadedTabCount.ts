import { useIsFocused } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';

/** The number of tabs to mount. It grows by one whenever the app is idle, so that a tab is ready before its first tap. */
export function usePreloadedTabCount(tabCount: number): number {
  const isFocused = useIsFocused();
  const [preloadedCount, setPreloadedCount] = useState(0);
  useEffect(() => {
    if (!isFocused || preloadedCount === tabCount) return undefined;
    const callbackId = requestIdleCallback(() => startTransition(() => setPreloadedCount(preloadedCount + 1)));
    return () => cancelIdleCallback(callbackId);
  }, [isFocused, preloadedCount, tabCount]);
  return preloadedCount;
}
