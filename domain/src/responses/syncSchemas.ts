import { z } from 'zod';

import type { RecordSet } from '../records';
import {
  buildingSchema,
  communitySchema,
  credentialSchema,
  inboxNotificationSchema,
  memberSchema,
  organisationSchema,
  repairEventSchema,
  repairNoteSchema,
  repairTicketSchema,
  roomSchema,
  tenancySchema,
  tenantSchema,
} from './entitySchemas';

export const outboxResponseSchema = z.object({
  id: z.uuid(),
  result: z.record(z.string(), z.int()).describe('`addedCount` and `skippedCount` for `createRooms`, otherwise empty.'),
});
export type OutboxResponse = z.output<typeof outboxResponseSchema>;

const profileSchema = z
  .object({ member: memberSchema, organisation: organisationSchema })
  .describe("The member whose view a sync page holds, and that member's organisation.");
export type Profile = z.output<typeof profileSchema>;

const recordSetSchema: z.ZodType<RecordSet> = z.object({
  members: z.array(memberSchema),
  communities: z.array(communitySchema),
  buildings: z.array(buildingSchema),
  rooms: z.array(roomSchema),
  tenants: z.array(tenantSchema),
  tenancies: z.array(tenancySchema),
  credentials: z.array(credentialSchema),
  repairTickets: z.array(repairTicketSchema),
  repairEvents: z.array(repairEventSchema),
  repairNotes: z.array(repairNoteSchema),
  notifications: z.array(inboxNotificationSchema),
});

export const syncResponseSchema = z.object({
  records: recordSetSchema,
  appliedItemIds: z.array(z.uuid()),
  cursor: z.string(),
  hasMore: z.boolean(),
  requiresFullSync: z
    .boolean()
    .describe("True when the request's cursor is void. This page is then the first of a full sync."),
  profile: profileSchema.nullable().describe('Null when nothing has changed since the cursor.'),
  totalRecordCount: z.int().optional().describe('The size of a full sync, on its first page when more pages follow.'),
});
export type SyncResponse = z.output<typeof syncResponseSchema>;
