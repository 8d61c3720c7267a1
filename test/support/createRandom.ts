import { generatePasscode } from '@lintel/domain';
import seedrandom from 'seedrandom';
import { v4 as createUuid } from 'uuid';

/** Random choices that the same `seed` repeats. */
export function createRandom(seed) {
  const getFraction = seedrandom(String(seed));
  /** From `min` to `max`, both included. */
  const pickInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));
  const getRandomBytes = (length) => Uint8Array.from({ length }, () => pickInteger(0, 255));
  return {
    pickInteger,
    pickItem: (items) => items[pickInteger(0, items.length - 1)],
    pickBoolean: (probability) => getFraction() < probability,
    createId: () => createUuid({ random: getRandomBytes(16) }),
    createPasscode: () => generatePasscode(getRandomBytes),
  };
}
