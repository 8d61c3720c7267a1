export type * from './responses/entitySchemas';

/** A day without a time zone, as `YYYY-MM-DD`. It is read in `Organisation.timeZone`. */
export type CalendarDate = string;
/** An instant in the format of `Date.toISOString`, so that string order is time order. */
export type Timestamp = string;
/** An integer amount of CNY in fen. */
export type MinorUnits = number;

export const LANGUAGES = ['en', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ROLES = ['manager', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export const ROOM_STATUSES = ['vacant', 'occupied', 'maintenance'] as const;
export type RoomStatus = (typeof ROOM_STATUSES)[number];

export const DOCUMENT_TYPES = ['resident_id', 'other'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const CREDENTIAL_TYPES = ['passcode', 'fingerprint', 'face'] as const;
export type CredentialType = (typeof CREDENTIAL_TYPES)[number];

export const DOOR_REFUSAL_REASONS = [
  'no_face',
  'duplicate_passcode',
  'capacity_exceeded',
  'door_not_found',
  'refused',
] as const;
export type DoorRefusalReason = (typeof DOOR_REFUSAL_REASONS)[number];

export const REPAIR_CATEGORIES = ['plumbing', 'electrical', 'door_lock', 'appliance', 'other'] as const;
export type RepairCategory = (typeof REPAIR_CATEGORIES)[number];

export const REPAIR_PRIORITIES = ['low', 'normal', 'urgent'] as const;
export type RepairPriority = (typeof REPAIR_PRIORITIES)[number];

export const REPAIR_STATUSES = ['open', 'assigned', 'in_progress', 'done', 'closed', 'cancelled'] as const;
export type RepairStatus = (typeof REPAIR_STATUSES)[number];
