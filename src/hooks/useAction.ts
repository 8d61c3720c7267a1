import { useRef, useState } from 'react';

/** Runs an async action for a button: a double tap runs it once, and a failure is kept for display. */
export function useAction<Arguments extends unknown[]>(action: (...parameters: Arguments) => Promise<unknown>) {
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  function runAction(...parameters: Arguments): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    void action(...parameters)
      .catch(setError)
      .finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
  }

  return { run: runAction, isPending, error };
}
