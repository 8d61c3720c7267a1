import {
  calendarDateSchema,
  countValidHours,
  createNumberTextSchema,
  getCalendarDate,
  getTimeOfDay,
  getTimestampAt,
  getVisitorValidity,
  nameSchema,
  type OperationPayload,
  type Timestamp,
  type Validity,
  visitorHoursSchema,
} from '@lintel/domain';
import dayjs from 'dayjs';
import { z } from 'zod';

export type VisitorPayload = OperationPayload<'issueVisitorPasscode'>;

export const START_OPTIONS = ['now', 'scheduled'] as const;

const DEFAULT_HOUR_COUNT = 2;

export const visitPeriodSchema = z.object({
  start: z.enum(START_OPTIONS),
  startDate: calendarDateSchema,
  startTime: z.string(),
  hourCount: createNumberTextSchema(visitorHoursSchema),
});

export const visitorFormSchema = visitPeriodSchema.extend({ holderName: nameSchema });

export type VisitorFormValues = z.input<typeof visitorFormSchema>;
export type VisitorFields = z.output<typeof visitorFormSchema>;

/** `payload` is a rejected edit to restore. Without it, a scheduled start defaults to the next full hour. */
export function buildVisitorFormValues(
  payload: VisitorPayload | undefined,
  now: Timestamp,
  timeZone: string,
): VisitorFormValues {
  const validFrom = payload?.validFrom ?? dayjs(now).startOf('hour').add(1, 'hour').toISOString();
  return {
    holderName: payload?.holderName ?? '',
    start: payload ? 'scheduled' : 'now',
    startDate: getCalendarDate(validFrom, timeZone),
    startTime: getTimeOfDay(validFrom, timeZone),
    hourCount: String(payload ? countValidHours(payload) : DEFAULT_HOUR_COUNT),
  };
}

/** Absolute times, so that waiting in the outbox does not move or lengthen the visit. */
export function resolveVisitPeriod(
  period: z.output<typeof visitPeriodSchema>,
  now: Timestamp,
  timeZone: string,
): Validity {
  const validFrom =
    period.start === 'now'
      ? dayjs(now).startOf('minute').toISOString()
      : getTimestampAt(period.startDate, period.startTime, timeZone);
  return getVisitorValidity(validFrom, period.hourCount);
}
