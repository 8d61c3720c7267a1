import type { z } from 'zod';

import { DomainError } from '../errors';
import { LIMITS } from '../limits';
import type { ValidationIssue } from '../responses/errorSchemas';

/**
 * A schema reports a problem by one of these codes. A form translates the code, and the API adds
 * the description.
 */
export const VALIDATION_DESCRIPTIONS = {
  required: 'is required',
  invalid_character: 'contains a NUL character or an unpaired surrogate',
  name_too_long: `exceeds ${LIMITS.nameLength} characters`,
  note_too_long: `exceeds ${LIMITS.noteLength} characters`,
  room_number_too_long: `exceeds ${LIMITS.roomNumberLength} characters`,
  invalid_amount: 'must be a non-negative integer amount in minor units',
  amount_too_large: `exceeds ${LIMITS.amount} minor units`,
  invalid_area: `must be above 0 and at most ${LIMITS.areaM2}`,
  invalid_floor: `must be an integer from 1 to ${LIMITS.floors}`,
  invalid_occupants: `must be an integer from 1 to ${LIMITS.occupants}`,
  invalid_date: 'must be a date from 1950 to 2199, as YYYY-MM-DD',
  invalid_time_zone: 'must be an IANA time zone name',
  invalid_phone: 'must be a phone number',
  invalid_email: 'must be an e-mail address',
  invalid_resident_id: 'must be 17 digits followed by a digit or X',
  invalid_passcode: 'must be six digits that are not a run or a repeated group',
  end_not_after_start: 'must be later than the start date',
  lease_too_long: `must be at most ${LIMITS.leaseTermMonths} months after the start date`,
  invalid_visitor_duration: `must be 1 to ${LIMITS.visitorHours} hours after validFrom`,
  too_many_rooms: `exceeds ${LIMITS.roomsPerBulkAdd} rooms`,
  consent_required: 'is required for a face or fingerprint credential',
} as const;

export type ValidationCode = keyof typeof VALIDATION_DESCRIPTIONS;

function isValidationCode(message: string): message is ValidationCode {
  return message in VALIDATION_DESCRIPTIONS;
}

/** The zod parameter that makes a failed check report `code`. */
export function reportCode(code: ValidationCode): { error: ValidationCode } {
  return { error: code };
}

export function createValidationError(issues: ValidationIssue[]): DomainError {
  const descriptions = issues.map(({ path, message }) =>
    isValidationCode(message) ? `${path} ${VALIDATION_DESCRIPTIONS[message]}` : `${path}: ${message}`,
  );
  return new DomainError('invalid_request', descriptions.join('; '), { issues });
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createValidationError(result.error.issues.map(({ path, message }) => ({ path: path.join('.'), message })));
  }
  return result.data;
}
