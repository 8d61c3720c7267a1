import type {
  Building,
  Community,
  Credential,
  ErrorResponse,
  InboxNotification,
  Language,
  Member,
  Organisation,
  PhotoKind,
  RepairEvent,
  RepairNote,
  RepairTicket,
  Role,
  Room,
  Tenancy,
  Tenant,
  Timestamp,
} from '@lintel/domain';
import type { Generated } from 'kysely';

/** `version` is the value of the organisation's counter when the row last changed. */
interface Versioned {
  orgId: string;
  version: number;
}

interface UserTable {
  id: string;
  address: string;
  language: Language;
  /** The membership that the next sign-in opens. */
  lastMemberId: string | null;
  createdAt: Timestamp;
}

interface SessionTable {
  tokenHash: string;
  userId: string;
  orgId: string | null;
  memberId: string | null;
  expiresAt: Timestamp;
}

interface VerificationCodeTable {
  address: string;
  codeHash: string;
  wrongTryCount: number;
  expiresAt: Timestamp;
}

interface RateLimitTable {
  key: string;
  requestCount: number;
  expiresAt: Timestamp;
}

interface InvitationTable {
  orgId: string;
  id: string;
  inviterId: string;
  address: string;
  displayName: string;
  role: Role;
  communityIds: string[];
  expiresAt: Timestamp;
}

interface AuditEventTable {
  orgId: string;
  id: Generated<number>;
  memberId: string;
  action: string;
  recordId: string;
  communityId: string | null;
  roomId: string | null;
  subjectName: string;
  at: Timestamp;
}

interface CredentialTable extends Credential, Versioned {
  secretHash: string | null;
  passcodeCiphertext: Buffer | null;
  /** The end of a worker's claim on the row. */
  lockedUntil: Timestamp | null;
}

interface DoorGrantTable {
  orgId: string;
  credentialId: string;
  id: Generated<number>;
  revision: number;
  siteId: string;
  gatewayId: string;
  validFrom: Timestamp;
  validTo: Timestamp;
}

interface OutboxOutcomeTable extends Versioned {
  memberId: string;
  id: string;
  result: Record<string, number> | null;
  error: ErrorResponse | null;
}

interface PhotoTable {
  orgId: string;
  id: string;
  /** Null for a photo from the tenant channel. */
  uploaderId: string | null;
  /** Null, like `communityId`, until an edit attaches the photo to a record. */
  kind: PhotoKind | null;
  communityId: string | null;
  uploadHash: string;
  shortSidePixels: number;
  bytes: Buffer;
  uploadedAt: Timestamp;
}

export interface Tables {
  users: UserTable;
  sessions: SessionTable;
  verificationCodes: VerificationCodeTable;
  rateLimits: RateLimitTable;
  organisations: Organisation & { version: Generated<number> };
  /** A change of `scopeVersion` voids the member's sync cursors. */
  members: Member & Versioned & { scopeVersion: Generated<number> };
  invitations: InvitationTable;
  auditEvents: AuditEventTable;
  communities: Community & Versioned;
  buildings: Building & Versioned;
  rooms: Room & Versioned;
  tenants: Tenant & Versioned & { idNumberCiphertext: Buffer | null };
  tenancies: Tenancy & Versioned;
  credentials: CredentialTable;
  doorGrants: DoorGrantTable;
  repairTickets: RepairTicket & Versioned;
  repairEvents: RepairEvent & Versioned;
  repairNotes: RepairNote & Versioned;
  notifications: InboxNotification & Versioned;
  outboxOutcomes: OutboxOutcomeTable;
  photos: PhotoTable;
}
