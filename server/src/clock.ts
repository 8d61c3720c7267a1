import type { Timestamp } from '@lintel/domain';

export const SECONDS_PER_HOUR = 3600;
export const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;

export interface Clock {
  getNow(): Timestamp;
}

export const systemClock: Clock = { getNow: () => new Date().toISOString() };
