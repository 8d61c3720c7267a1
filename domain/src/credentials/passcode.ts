import { z } from 'zod';

import { reportCode } from '../input/validation';

const PASSCODE_COUNT = 1_000_000;
/** The largest multiple of PASSCODE_COUNT below 2^24. Samples from it upwards would bias the result. */
const UNBIASED_SAMPLE_LIMIT = 16_000_000;

/** True for one repeated digit, pair or triple, and for an ascending or descending run. */
function isEasyPasscode(passcode: string): boolean {
  return (
    /^(\d{1,3})\1+$/.test(passcode) || '012345678901234'.includes(passcode) || '987654321098765'.includes(passcode)
  );
}

export const passcodeSchema = z
  .string(reportCode('invalid_passcode'))
  .regex(/^\d{6}$/)
  .refine((passcode) => !isEasyPasscode(passcode), reportCode('invalid_passcode'));

/** `getRandomBytes` must be a cryptographic random source. */
export function generatePasscode(getRandomBytes: (byteCount: number) => Uint8Array): string {
  for (;;) {
    const sample = getRandomBytes(3).reduce((total, byte) => total * 256 + byte, 0);
    const passcode = String(sample % PASSCODE_COUNT).padStart(6, '0');
    if (sample < UNBIASED_SAMPLE_LIMIT && !isEasyPasscode(passcode)) return passcode;
  }
}
