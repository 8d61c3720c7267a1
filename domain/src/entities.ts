/** A day without a time zone, as `YYYY-MM-DD`. It is read in `Organisation.timeZone`. */
export type CalendarDate = string;
/** An instant in the format of `Date.toISOString`, so that string order is time order. */
export type Timestamp = string;
/** An integer amount of CNY in fen. */
export type MinorUnits = number;

export const LANGUAGES = ['en', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Organisation {
  id: string;
  name: string;
  timeZone: string;
  createdAt: Timestamp;
}

export const ROLES = ['manager', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export interface Member {
  id: string;
  orgId: string;
  userId: string;
  displayName: string;
  role: Role;
  /** The scope of a staff member. A manager sees every community. */
  communityIds: string[];
  active: boolean;
}

export interface Community {
  id: string;
  orgId: string;
  name: string;
  city: string;
  address: string;
  doorSystemSiteId: string | null;
  createdAt: Timestamp;
  deletedAt: Timestamp | null;
}

export interface Building {
  id: string;
  communityId: string;
  name: string;
  floors: number;
  gatewayId: string | null;
  deletedAt: Timestamp | null;
}

export const ROOM_STATUSES = ['vacant', 'occupied', 'maintenance'] as const;
export type RoomStatus = (typeof ROOM_STATUSES)[number];

export interface Room {
  id: string;
  buildingId: string;
  communityId: string;
  number: string;
  floor: number;
  areaM2: number | null;
  rentMonthly: MinorUnits | null;
  status: RoomStatus;
  currentTenancyId: string | null;
  updatedAt: Timestamp;
  deletedAt: Timestamp | null;
}

/** `communityId` decides who may see the record, and `roomId` selects its cache chunk. */
interface RoomRecord {
  id: string;
  communityId: string;
  roomId: string;
}

export const DOCUMENT_TYPES = ['resident_id', 'other'] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export interface Tenant extends RoomRecord {
  orgId: string;
  name: string;
  documentType: DocumentType;
  /** The full number stays on the server. Null, like `phone`, only for an imported tenant. */
  idNumberLastFour: string | null;
  phone: string | null;
  note: string | null;
}

export interface LeaseTerm {
  startDate: CalendarDate;
  /** Inclusive. */
  endDate: CalendarDate;
  rent: MinorUnits;
}

/** `startDate` is the start of the first term; `endDate` and `rent` belong to the latest one. */
export interface Tenancy extends RoomRecord, LeaseTerm {
  tenantId: string;
  occupants: number;
  deposit: MinorUnits;
  status: 'active' | 'ended';
  /** The terms that renewals have replaced, oldest first. */
  previousTerms: LeaseTerm[];
  checkInMeterNote: string | null;
  movedOutAt: CalendarDate | null;
  depositDeduction: MinorUnits;
  deductionReason: string | null;
  meterNote: string | null;
  /** True while an imported tenant holds keys or codes that Lintel did not issue. */
  hasUnmanagedAccess: boolean;
}

export const CREDENTIAL_TYPES = ['passcode', 'fingerprint', 'face'] as const;
export type CredentialType = (typeof CREDENTIAL_TYPES)[number];

export type CredentialState = 'pending' | 'active' | 'enrolling' | 'revoking' | 'revoked' | 'failed';

export const DOOR_REFUSAL_REASONS = [
  'no_face',
  'duplicate_passcode',
  'capacity_exceeded',
  'door_not_found',
  'refused',
] as const;
export type DoorRefusalReason = (typeof DOOR_REFUSAL_REASONS)[number];

export type CredentialError = DoorRefusalReason | 'timeout' | 'enrolment_timeout';

export interface Credential extends RoomRecord {
  /** Null for a visitor passcode. */
  tenancyId: string | null;
  holderName: string;
  type: CredentialType;
  facePhotoRef: string | null;
  validFrom: Timestamp;
  /** Exclusive. */
  validTo: Timestamp;
  /** A last day before the lease's own. Renewals do not move it. */
  endDateOverride: CalendarDate | null;
  consent: { version: string; recordedAt: Timestamp; memberId: string } | null;
  state: CredentialState;
  deviceRef: string | null;
  lastError: CredentialError | null;
  /** The number of door calls that the present `revision` has had without a confirmation. */
  attempts: number;
  /** Raised by each change that the door must learn. A reply confirms only its own revision. */
  revision: number;
  /** When the worker next acts on this credential. Null when the door is up to date. */
  nextAttemptAt: Timestamp | null;
  /** The address at issue, so that a revocation reaches that door after the building is edited. */
  doorSiteId: string;
  doorGatewayId: string;
  enrolmentDeadline: Timestamp | null;
  /** True once somebody else was shown the same passcode. */
  needsReset: boolean;
  revokedAt: Timestamp | null;
  /** The manager who recorded the access as removed by hand, without the door's confirmation. */
  removedByMemberId: string | null;
  createdAt: Timestamp;
}

export const REPAIR_CATEGORIES = ['plumbing', 'electrical', 'door_lock', 'appliance', 'other'] as const;
export type RepairCategory = (typeof REPAIR_CATEGORIES)[number];

export const REPAIR_PRIORITIES = ['low', 'normal', 'urgent'] as const;
export type RepairPriority = (typeof REPAIR_PRIORITIES)[number];

export const REPAIR_STATUSES = ['open', 'assigned', 'in_progress', 'done', 'closed', 'cancelled'] as const;
export type RepairStatus = (typeof REPAIR_STATUSES)[number];

export interface RepairTicket extends RoomRecord {
  /** The tenancy whose link filed the ticket. Null when staff entered it. */
  tenancyId: string | null;
  reportedBy: string;
  source: 'staff' | 'tenant_channel';
  category: RepairCategory;
  priority: RepairPriority;
  description: string;
  photoRefs: string[];
  status: RepairStatus;
  assigneeId: string | null;
  cost: MinorUnits | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface RepairEvent extends RoomRecord {
  ticketId: string;
  actorId: string;
  /** The ticket's assignee after the transition. */
  assigneeId: string | null;
  fromStatus: RepairStatus;
  toStatus: RepairStatus;
  note: string | null;
  at: Timestamp;
}

export interface RepairNote extends RoomRecord {
  ticketId: string;
  authorId: string;
  text: string;
  /** The ticket's status when the note was added. */
  ticketStatus: RepairStatus;
  createdAt: Timestamp;
}

export interface InboxNotification extends RoomRecord {
  /** The recipient, and the only member to whom the record is sent. */
  memberId: string;
  ticketId: string;
  kind: 'urgent' | 'assigned' | 'tenant_report';
  createdAt: Timestamp;
  readAt: Timestamp | null;
}
