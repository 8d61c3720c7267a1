import { describe, expect, it } from 'vitest';

import { generatePasscode, passcodeSchema } from './passcode';

/** A random source that returns the 24-bit `samples` in order. */
function createRandomSource(...samples: number[]) {
  return () => {
    const sample = samples.shift();
    return Uint8Array.of(sample >> 16, sample >> 8, sample);
  };
}

describe('passcodeSchema', () => {
  it.each(['111111', '123456', '654321', '789012', '210987', '121212', '407407'])(
    'refuses the easy passcode %s',
    (passcode) => {
      expect(passcodeSchema.safeParse(passcode).success).toBe(false);
    },
  );

  it.each(['48291', '0482913', '04829a', '０４８２９１', 482913])('refuses the malformed passcode %j', (passcode) => {
    expect(passcodeSchema.safeParse(passcode).success).toBe(false);
  });
});

describe('generatePasscode', () => {
  it('keeps a leading zero', () => {
    expect(generatePasscode(createRandomSource(48_291))).toBe('048291');
  });

  it('draws again after an easy passcode', () => {
    expect(generatePasscode(createRandomSource(123_456, 715_039))).toBe('715039');
  });

  it('draws again after a sample that would bias the result', () => {
    expect(generatePasscode(createRandomSource(16_048_291, 715_039))).toBe('715039');
  });
});
