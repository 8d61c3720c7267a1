/** Each error code of the API, with its HTTP status. The app translates the code. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthenticated: 401,
  wrong_code: 401,
  code_expired: 401,
  forbidden: 403,
  member_deactivated: 403,
  organisation_required: 403,
  not_found: 404,
  id_already_exists: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  delivery_failed: 502,
  sms_unavailable: 422,

  room_occupied: 409,
  room_not_vacant: 409,
  room_number_taken: 409,
  room_limit_exceeded: 422,
  floor_out_of_range: 422,
  floor_has_rooms: 409,

  tenancy_ended: 409,
  tenancy_active: 409,
  tenancy_changed: 409,
  deduction_exceeds_deposit: 422,
  move_out_in_future: 422,
  end_not_after_start: 422,
  lease_too_long: 422,
  renewal_not_later: 422,

  credential_state_conflict: 409,
  passcode_required: 422,
  end_date_outside_lease: 422,
  validity_expired: 422,

  photo_not_found: 422,
  photo_invalid: 422,
  photo_too_large: 413,
  photo_too_small: 422,
  photo_limit_exceeded: 422,

  invalid_transition: 409,
  note_required: 422,
  invalid_assignee: 422,

  last_manager: 409,
  already_member: 409,
  invitation_expired: 410,
  time_zone_locked: 409,

  workbook_invalid: 422,
  workbook_too_large: 413,
  workbook_has_errors: 422,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && value in ERROR_STATUSES;
}

/** A refusal that the API reports as `{errorCode, message, ...details}`. */
export class DomainError extends Error {
  readonly errorCode: ErrorCode;
  readonly details: Record<string, unknown>;

  constructor(errorCode: ErrorCode, message: string, details: Record<string, unknown> = {}) {
    super(message);
    this.name = 'DomainError';
    this.errorCode = errorCode;
    this.details = details;
  }
}
