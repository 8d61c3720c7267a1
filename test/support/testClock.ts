import { addDays, getCalendarDate } from '@lintel/domain';

/** The start of the fixed clock that Vitest's in-process servers and operations run on. */
export const TEST_START_TIME = '2027-01-09T04:00:00.000Z';

// The other runners test a server process, which runs on the real clock.
const startTime = process.env.VITEST ? TEST_START_TIME : new Date().toISOString();
const startDate = getCalendarDate(startTime, 'Asia/Shanghai');

/** The date `dayCount` days after the runner's clock starts, for the defaults of payloads and workbooks. */
export function getDefaultDate(dayCount: number) {
  return addDays(startDate, dayCount);
}
