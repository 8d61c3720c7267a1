import { expect, it, vi } from 'vitest';

import { visitXml } from './visitXml';

const LONG_TEXT = '𠮷'.repeat(200_000);
const LONG_XML = Buffer.from(`<t>${LONG_TEXT}</t>`);

it('keeps a character whole that a chunk boundary splits', async () => {
  const texts = [];

  await visitXml(LONG_XML, { onElement() {}, onText: (text) => texts.push(text) });

  expect(texts.join('') === LONG_TEXT).toBe(true);
});

it('lets the event loop run before a long document ends', async () => {
  const [callback, onText] = [vi.fn(), vi.fn()];
  setImmediate(callback);

  await visitXml(LONG_XML, { onElement() {}, onText });

  expect(callback).toHaveBeenCalledBefore(onText);
});
