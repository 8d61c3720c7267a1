import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createYielder } from './createYielder';

beforeEach(() => void vi.useFakeTimers({ toFake: ['performance'] }));
afterEach(() => void vi.useRealTimers());

async function didEventLoopRun(yieldAfterTimeSlice) {
  const callback = vi.fn();
  setImmediate(callback);
  await yieldAfterTimeSlice();
  return callback.mock.calls.length > 0;
}

it('does not yield within a time slice', async () => {
  expect(await didEventLoopRun(createYielder())).toBe(false);
});

it('yields once for each time slice', async () => {
  const yieldAfterTimeSlice = createYielder();

  vi.advanceTimersByTime(100);

  expect([await didEventLoopRun(yieldAfterTimeSlice), await didEventLoopRun(yieldAfterTimeSlice)]).toEqual([
    true,
    false,
  ]);
});
