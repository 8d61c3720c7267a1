import { z } from 'zod';

import { ROLES } from '../entities';
import { OPERATION_NAMES } from '../operations/operations';

export const invitationResponseSchema = z.object({
  id: z.uuid(),
  isMessageSent: z
    .boolean()
    .describe('False when the e-mail or SMS failed. The invitee still sees the invitation on signing in.'),
});
export type InvitationResponse = z.output<typeof invitationResponseSchema>;

/** An invitation as the organisation's managers see it. */
export const sentInvitationSchema = z.object({
  id: z.uuid(),
  address: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  communityIds: z.array(z.uuid()),
  expiresAt: z.iso.datetime(),
  isExpired: z.boolean(),
});
export type SentInvitation = z.output<typeof sentInvitationSchema>;

/** The address with which a member signs in. Only managers may read it. */
export const memberAddressSchema = z.object({ memberId: z.uuid(), address: z.string() });
export type MemberAddress = z.output<typeof memberAddressSchema>;

const activityActionSchema = z
  .enum([
    ...OPERATION_NAMES,
    'revealIdNumber',
    'importLedger',
    'exportLedger',
    'inviteMember',
    'withdrawInvitation',
    'acceptInvitation',
    'renameMember',
    'promoteMember',
    'demoteMember',
    'changeMemberScope',
    'deactivateMember',
    'reactivateMember',
    'renameOrganisation',
    'changeTimeZone',
  ])
  .exclude(['markNotificationsRead'])
  .describe('An outbox operation, or an audited action of a route.');
export type ActivityAction = z.output<typeof activityActionSchema>;

const activityEventSchema = z.object({
  id: z.int(),
  action: activityActionSchema,
  at: z.iso.datetime(),
  memberId: z.uuid(),
  memberName: z.string(),
  subjectName: z.string().describe('The name of the record that was acted on, as it was at that time.'),
  communityName: z.string().nullable(),
  buildingName: z.string().nullable(),
  roomId: z.uuid().nullable(),
  roomNumber: z.string().nullable(),
});
export type ActivityEvent = z.output<typeof activityEventSchema>;

export const activityPageSchema = z.object({
  events: z.array(activityEventSchema).describe('Newest first.'),
  nextCursor: z.int().nullable(),
});
export type ActivityPage = z.output<typeof activityPageSchema>;
