// The app imports only the types in this directory, so a phone neither bundles nor builds its schemas.
// The OpenAPI document is generated from them, and names each schema that has an `id`.
import { z } from 'zod';

import {
  CREDENTIAL_TYPES,
  DOCUMENT_TYPES,
  DOOR_REFUSAL_REASONS,
  REPAIR_CATEGORIES,
  REPAIR_PRIORITIES,
  REPAIR_STATUSES,
  ROLES,
  ROOM_STATUSES,
} from '../entities';

const minorUnitsSchema = z.int().describe('An amount of CNY in fen.');

export const organisationSchema = z
  .object({ id: z.uuid(), name: z.string(), timeZone: z.string(), createdAt: z.iso.datetime() })
  .meta({ id: 'Organisation' });
export type Organisation = z.output<typeof organisationSchema>;

export const memberSchema = z
  .object({
    id: z.uuid(),
    orgId: z.uuid(),
    userId: z.uuid(),
    displayName: z.string(),
    role: z.enum(ROLES),
    communityIds: z.array(z.uuid()).describe('The scope of a staff member. A manager sees every community.'),
    active: z.boolean(),
  })
  .meta({ id: 'Member' });
export type Member = z.output<typeof memberSchema>;

export const communitySchema = z
  .object({
    id: z.uuid(),
    orgId: z.uuid(),
    name: z.string(),
    city: z.string(),
    address: z.string(),
    doorSystemSiteId: z.string().nullable(),
    createdAt: z.iso.datetime(),
    deletedAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Community' });
export type Community = z.output<typeof communitySchema>;

export const buildingSchema = z
  .object({
    id: z.uuid(),
    communityId: z.uuid(),
    name: z.string(),
    floors: z.int(),
    gatewayId: z.string().nullable(),
    deletedAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Building' });
export type Building = z.output<typeof buildingSchema>;

export const roomSchema = z
  .object({
    id: z.uuid(),
    buildingId: z.uuid(),
    communityId: z.uuid(),
    number: z.string(),
    floor: z.int(),
    areaM2: z.number().nullable(),
    rentMonthly: minorUnitsSchema.nullable(),
    status: z.enum(ROOM_STATUSES),
    currentTenancyId: z.uuid().nullable(),
    updatedAt: z.iso.datetime(),
    deletedAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Room' });
export type Room = z.output<typeof roomSchema>;

/** `communityId` decides who may see the record, and `roomId` selects its cache chunk. */
const roomRecordSchema = z.object({ id: z.uuid(), communityId: z.uuid(), roomId: z.uuid() });

export const tenantSchema = roomRecordSchema
  .extend({
    orgId: z.uuid(),
    name: z.string(),
    documentType: z.enum(DOCUMENT_TYPES),
    idNumberLastFour: z
      .string()
      .nullable()
      .describe('The full number stays on the server. Null, like `phone`, only for an imported tenant.'),
    phone: z.string().nullable(),
    note: z.string().nullable(),
  })
  .meta({ id: 'Tenant' });
export type Tenant = z.output<typeof tenantSchema>;

const leaseTermSchema = z.object({
  startDate: z.iso.date(),
  endDate: z.iso.date().describe('Inclusive.'),
  rent: minorUnitsSchema,
});
export type LeaseTerm = z.output<typeof leaseTermSchema>;

export const tenancySchema = roomRecordSchema
  .extend({
    ...leaseTermSchema.shape,
    tenantId: z.uuid(),
    occupants: z.int(),
    deposit: minorUnitsSchema,
    status: z.enum(['active', 'ended']),
    previousTerms: z.array(leaseTermSchema).describe('The terms that renewals have replaced, oldest first.'),
    checkInMeterNote: z.string().nullable(),
    movedOutAt: z.iso.date().nullable(),
    depositDeduction: minorUnitsSchema,
    deductionReason: z.string().nullable(),
    meterNote: z.string().nullable(),
    hasUnmanagedAccess: z
      .boolean()
      .describe('True while an imported tenant holds keys or codes that Lintel did not issue.'),
  })
  .describe('`startDate` is the start of the first term; `endDate` and `rent` belong to the latest one.')
  .meta({ id: 'Tenancy' });
export type Tenancy = z.output<typeof tenancySchema>;

export const credentialSchema = roomRecordSchema
  .extend({
    tenancyId: z.uuid().nullable().describe('Null for a visitor passcode.'),
    holderName: z.string(),
    type: z.enum(CREDENTIAL_TYPES),
    facePhotoRef: z.uuid().nullable(),
    validFrom: z.iso.datetime(),
    validTo: z.iso.datetime().describe('Exclusive.'),
    endDateOverride: z.iso.date().nullable().describe("A last day before the lease's own. Renewals do not move it."),
    consent: z.object({ version: z.string(), recordedAt: z.iso.datetime(), memberId: z.uuid() }).nullable(),
    state: z.enum(['pending', 'active', 'enrolling', 'revoking', 'revoked', 'failed']),
    deviceRef: z.string().nullable(),
    lastError: z.enum([...DOOR_REFUSAL_REASONS, 'timeout', 'enrolment_timeout']).nullable(),
    attempts: z.int().describe('The number of door calls that the present `revision` has had without a confirmation.'),
    revision: z
      .int()
      .describe('Raised by each change that the door must learn. A reply confirms only its own revision.'),
    nextAttemptAt: z.iso
      .datetime()
      .nullable()
      .describe('When the worker next acts on this credential. Null when the door is up to date.'),
    doorSiteId: z
      .string()
      .describe('The address at issue, so that a revocation reaches that door after the building is edited.'),
    doorGatewayId: z.string(),
    enrolmentDeadline: z.iso.datetime().nullable(),
    needsReset: z.boolean().describe('True once somebody else was shown the same passcode.'),
    revokedAt: z.iso.datetime().nullable(),
    removedByMemberId: z
      .uuid()
      .nullable()
      .describe("The manager who recorded the access as removed by hand, without the door's confirmation."),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Credential' });
export type Credential = z.output<typeof credentialSchema>;
export type CredentialState = Credential['state'];
export type CredentialError = NonNullable<Credential['lastError']>;

export const repairTicketSchema = roomRecordSchema
  .extend({
    tenancyId: z.uuid().nullable().describe('The tenancy whose link filed the ticket. Null when staff entered it.'),
    reportedBy: z.string(),
    source: z.enum(['staff', 'tenant_channel']),
    category: z.enum(REPAIR_CATEGORIES),
    priority: z.enum(REPAIR_PRIORITIES),
    description: z.string(),
    photoRefs: z.array(z.uuid()),
    status: z.enum(REPAIR_STATUSES),
    assigneeId: z.uuid().nullable(),
    cost: minorUnitsSchema.nullable(),
    createdAt: z.iso.datetime(),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'RepairTicket' });
export type RepairTicket = z.output<typeof repairTicketSchema>;

export const repairEventSchema = roomRecordSchema
  .extend({
    ticketId: z.uuid(),
    actorId: z.uuid(),
    assigneeId: z.uuid().nullable().describe("The ticket's assignee after the transition."),
    fromStatus: z.enum(REPAIR_STATUSES),
    toStatus: z.enum(REPAIR_STATUSES),
    note: z.string().nullable(),
    at: z.iso.datetime(),
  })
  .meta({ id: 'RepairEvent' });
export type RepairEvent = z.output<typeof repairEventSchema>;

export const repairNoteSchema = roomRecordSchema
  .extend({
    ticketId: z.uuid(),
    authorId: z.uuid(),
    text: z.string(),
    ticketStatus: z.enum(REPAIR_STATUSES).describe("The ticket's status when the note was added."),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'RepairNote' });
export type RepairNote = z.output<typeof repairNoteSchema>;

export const inboxNotificationSchema = roomRecordSchema
  .extend({
    memberId: z.uuid().describe('The recipient, and the only member to whom the record is sent.'),
    ticketId: z.uuid(),
    kind: z.enum(['urgent', 'assigned', 'tenant_report']),
    createdAt: z.iso.datetime(),
    readAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'InboxNotification' });
export type InboxNotification = z.output<typeof inboxNotificationSchema>;
