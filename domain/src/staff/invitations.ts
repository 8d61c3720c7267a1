import type { z } from 'zod';

import { contactSchema } from '../contract';
import { memberFieldsSchema } from './members';

export const INVITATION_LIFETIME_DAYS = 14;

export const invitationRequestSchema = contactSchema.safeExtend(memberFieldsSchema.shape);
export type InvitationRequest = z.output<typeof invitationRequestSchema>;
