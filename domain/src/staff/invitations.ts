import type { z } from 'zod';

import { contactSchema } from '../contract';
import type { Role, Timestamp } from '../entities';
import { memberFieldsSchema } from './members';

export const INVITATION_LIFETIME_DAYS = 14;

export const invitationRequestSchema = contactSchema.safeExtend(memberFieldsSchema.shape);
export type InvitationRequest = z.output<typeof invitationRequestSchema>;

export interface InvitationResponse {
  id: string;
  /** False when the e-mail or SMS failed. The invitee still sees the invitation on signing in. */
  isMessageSent: boolean;
}

/** An invitation as the organisation's managers see it. */
export interface SentInvitation {
  id: string;
  address: string;
  displayName: string;
  role: Role;
  communityIds: string[];
  expiresAt: Timestamp;
  isExpired: boolean;
}
