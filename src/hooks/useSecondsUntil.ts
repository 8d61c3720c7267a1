import { useSyncExternalStore } from 'react';

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, 250);
  return () => clearInterval(timer);
}

/** Counts down to `deadlineMs`, an epoch time. It reads the clock, so time in the background counts too. */
export function useSecondsUntil(deadlineMs: number): number {
  return useSyncExternalStore(subscribeToTicks, () => Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)));
}
