import { z } from 'zod';

import { ROLES } from '../entities';

const membershipSchema = z
  .object({ memberId: z.uuid(), orgId: z.uuid(), organisationName: z.string(), role: z.enum(ROLES) })
  .meta({ id: 'Membership' });
export type Membership = z.output<typeof membershipSchema>;

const receivedInvitationSchema = z
  .object({ id: z.uuid(), organisationName: z.string(), inviterName: z.string(), role: z.enum(ROLES) })
  .meta({ id: 'ReceivedInvitation' });
export type ReceivedInvitation = z.output<typeof receivedInvitationSchema>;

export const accountSchema = z.object({
  userId: z.uuid(),
  address: z.string().describe('The e-mail address or E.164 phone number that signs in.'),
  memberId: z
    .uuid()
    .nullable()
    .describe('The membership that the token acts as. Null until the user creates or joins an organisation.'),
  memberships: z.array(membershipSchema),
  deactivatedMemberships: z.array(membershipSchema),
  invitations: z.array(receivedInvitationSchema),
});
export type Account = z.output<typeof accountSchema>;

export const sessionResponseSchema = accountSchema.extend({ token: z.string() }).meta({ id: 'Session' });
export type SessionResponse = z.output<typeof sessionResponseSchema>;
