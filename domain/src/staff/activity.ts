import { z } from 'zod';

import type { Timestamp } from '../entities';
import { idSchema } from '../input/fieldSchemas';
import type { OperationName } from '../operations/operations';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

/** An outbox operation, or an audited action of a route. */
export type ActivityAction =
  | Exclude<OperationName, 'markNotificationsRead'>
  | 'revealIdNumber'
  | 'importLedger'
  | 'exportLedger'
  | 'inviteMember'
  | 'withdrawInvitation'
  | 'acceptInvitation'
  | 'renameMember'
  | 'promoteMember'
  | 'demoteMember'
  | 'changeMemberScope'
  | 'deactivateMember'
  | 'reactivateMember'
  | 'renameOrganisation'
  | 'changeTimeZone';

export const activityQuerySchema = z.object({
  communityId: idSchema.optional(),
  memberId: idSchema.optional(),
  /** The `nextCursor` of the previous page. */
  cursor: z.coerce.number().int().positive().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type ActivityQuery = z.output<typeof activityQuerySchema>;

export interface ActivityEvent {
  id: number;
  action: ActivityAction;
  at: Timestamp;
  memberId: string;
  memberName: string;
  /** The name of the record that was acted on, as it was at that time. */
  subjectName: string;
  communityName: string | null;
  buildingName: string | null;
  roomId: string | null;
  roomNumber: string | null;
}

export interface ActivityPage {
  /** Newest first. */
  events: ActivityEvent[];
  nextCursor: number | null;
}
