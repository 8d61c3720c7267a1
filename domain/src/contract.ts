// Request schemas and response types of the routes that sign in and sync.
import { z } from 'zod';

import { LANGUAGES, type Member, type Organisation, type Role } from './entities';
import type { ErrorCode } from './errors';
import { emailSchema, idSchema, nameSchema, phoneSchema, timestampSchema, timeZoneSchema } from './input/fieldSchemas';
import { normalizeSymbols } from './input/normalizeSymbols';
import { formatPhone } from './input/phone';
import { OPERATION_NAMES } from './operations/operations';
import type { RecordSet } from './records';

export interface ErrorResponse extends Record<string, unknown> {
  errorCode: ErrorCode;
  message: string;
}

/** The address of an account: exactly one of `email` and `phone`. */
export const contactSchema = z
  .object({ email: emailSchema.optional(), phone: phoneSchema.optional() })
  .refine(({ email, phone }) => (email === undefined) !== (phone === undefined), {
    error: 'exactly one of email and phone is required',
  });
export type Contact = z.output<typeof contactSchema>;

export function getContactAddress({ email, phone }: Contact): string {
  return email ?? phone ?? '';
}

export function isEmailAddress(address: string): boolean {
  return address.includes('@');
}

export function toContact(address: string): Contact {
  return isEmailAddress(address) ? { email: address } : { phone: address };
}

export function formatAddress(address: string): string {
  return isEmailAddress(address) ? address : formatPhone(address);
}

const languageSchema = z.enum(LANGUAGES).optional();

export const codeRequestSchema = contactSchema.safeExtend({ language: languageSchema });

export const verifyRequestSchema = contactSchema.safeExtend({
  verificationCode: nameSchema.transform(normalizeSymbols),
  language: languageSchema,
});

export interface Membership {
  memberId: string;
  orgId: string;
  organisationName: string;
  role: Role;
}

export interface ReceivedInvitation {
  id: string;
  organisationName: string;
  inviterName: string;
  role: Role;
}

export interface Account {
  userId: string;
  /** The e-mail address or E.164 phone number that signs in. */
  address: string;
  /** The membership that the token acts as. Null until the user creates or joins an organisation. */
  memberId: string | null;
  memberships: Membership[];
  deactivatedMemberships: Membership[];
  invitations: ReceivedInvitation[];
}

export interface SessionResponse extends Account {
  token: string;
}

export const accountUpdateSchema = z.object({ language: z.enum(LANGUAGES) });

export const switchRequestSchema = z.object({ memberId: idSchema });

export const organisationRequestSchema = z.object({
  name: nameSchema,
  timeZone: timeZoneSchema,
  displayName: nameSchema.optional(),
});

export const organisationUpdateSchema = organisationRequestSchema.pick({ name: true, timeZone: true }).partial();
export type OrganisationUpdate = z.output<typeof organisationUpdateSchema>;

export const outboxRequestSchema = z.object({
  id: idSchema,
  op: z.enum(OPERATION_NAMES),
  payload: z.unknown(),
  createdAt: timestampSchema,
});
export type OutboxRequest = z.output<typeof outboxRequestSchema>;

export interface OutboxResponse {
  id: string;
  result: Record<string, number>;
}

/** The member whose view a sync page holds, and that member's organisation. */
export interface Profile {
  member: Member;
  organisation: Organisation;
}

export interface SyncResponse {
  records: RecordSet;
  appliedItemIds: string[];
  cursor: string;
  hasMore: boolean;
  /** True when the request's cursor is void. This page is then the first of a full sync. */
  requiresFullSync: boolean;
  /** Null when nothing has changed since the cursor. */
  profile: Profile | null;
  /** The size of a full sync, on its first page when more pages follow. */
  totalRecordCount?: number;
}
