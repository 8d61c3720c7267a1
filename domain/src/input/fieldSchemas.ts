import { z } from 'zod';

import { isTimeZone } from '../calendar';
import { LIMITS } from '../limits';
import { normalizeSymbols } from './normalizeSymbols';
import { parsePhone } from './phone';
import { reportCode } from './validation';

/** PostgreSQL stores neither NUL nor, in jsonb, an unpaired surrogate. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/u;

export const idSchema = z.uuid().toLowerCase();

const textSchema = z
  .string(reportCode('required'))
  .trim()
  .refine((text) => !UNSTORABLE_CHARACTERS.test(text), reportCode('invalid_character'));

export const shortTextSchema = textSchema.max(LIMITS.nameLength, reportCode('name_too_long'));
export const longTextSchema = textSchema.max(LIMITS.noteLength, reportCode('note_too_long'));

export const nameSchema = shortTextSchema.min(1, reportCode('required'));
export const noteSchema = longTextSchema.min(1, reportCode('required'));

/** Empty text becomes null, which clears the field. An omitted field stays as it is. */
function makeTextOptional(schema: z.ZodString) {
  return schema
    .transform((text) => (text === '' ? null : text))
    .nullable()
    .optional();
}

export const optionalNameSchema = makeTextOptional(shortTextSchema);
export const optionalNoteSchema = makeTextOptional(longTextSchema);

export const roomNumberSchema = textSchema
  .normalize('NFKC')
  .min(1, reportCode('required'))
  .max(LIMITS.roomNumberLength, reportCode('room_number_too_long'));

export const amountSchema = z
  .number(reportCode('invalid_amount'))
  .max(LIMITS.amount, reportCode('amount_too_large'))
  .int()
  .min(0);

export const areaSchema = z.number(reportCode('invalid_area')).positive().max(LIMITS.areaM2);
export const floorSchema = z.int(reportCode('invalid_floor')).min(1).max(LIMITS.floors);
export const occupantsSchema = z.int(reportCode('invalid_occupants')).min(1).max(LIMITS.occupants);

function isInSupportedYears(isoText: string): boolean {
  return isoText >= '1950' && isoText < '2200';
}

export const calendarDateSchema = z.iso
  .date(reportCode('invalid_date'))
  .refine(isInSupportedYears, reportCode('invalid_date'));

export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(isInSupportedYears, reportCode('invalid_date'))
  .transform((text) => new Date(text).toISOString());

export const timeZoneSchema = nameSchema.refine(isTimeZone, reportCode('invalid_time_zone'));

export const phoneSchema = nameSchema.transform(parsePhone).pipe(z.string(reportCode('invalid_phone')));

export const emailSchema = nameSchema
  .transform((text) => normalizeSymbols(text).toLowerCase())
  .pipe(z.email(reportCode('invalid_email')));
