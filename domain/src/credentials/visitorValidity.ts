import dayjs from 'dayjs';
import { z } from 'zod';

import { addSeconds } from '../calendar';
import type { Timestamp } from '../entities';
import { reportCode } from '../input/validation';
import { LIMITS } from '../limits';
import type { Validity } from './validity';

const SECONDS_PER_HOUR = 3600;
const MIN_VISITOR_HOURS = 1;

export const visitorHoursSchema = z
  .number(reportCode('invalid_visitor_duration'))
  .min(MIN_VISITOR_HOURS)
  .max(LIMITS.visitorHours);

export function getVisitorValidity(validFrom: Timestamp, hourCount: number): Validity {
  return { validFrom, validTo: addSeconds(validFrom, Math.round(hourCount * SECONDS_PER_HOUR)) };
}

export function countValidHours({ validFrom, validTo }: Validity): number {
  return dayjs(validTo).diff(validFrom, 'hour', true);
}

export function isVisitorDuration(validity: Validity): boolean {
  return visitorHoursSchema.safeParse(countValidHours(validity)).success;
}
