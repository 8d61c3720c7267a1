// Request schemas of the routes that sign in and sync.
import { z } from 'zod';

import { LANGUAGES } from './entities';
import { emailSchema, idSchema, nameSchema, phoneSchema, timestampSchema, timeZoneSchema } from './input/fieldSchemas';
import { normalizeSymbols } from './input/normalizeSymbols';
import { formatPhone } from './input/phone';
import { OPERATION_NAMES } from './operations/operations';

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
