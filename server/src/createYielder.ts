import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** Another request waits this long at each of its database round trips, of which an edit has about 15. */
const TIME_SLICE_MS = 5;

/** Returns the function that a long loop awaits after each step, so that other requests are served meanwhile. */
export function createYielder(): () => Promise<void> {
  let sliceStartMs = performance.now();
  return async function yieldAfterTimeSlice() {
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    await yieldToEventLoop();
    sliceStartMs = performance.now();
  };
}
