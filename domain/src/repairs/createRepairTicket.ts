import { z } from 'zod';

import { type Member, REPAIR_CATEGORIES, REPAIR_PRIORITIES, type RepairTicket, type Timestamp } from '../entities';
import { idSchema, noteSchema, optionalNameSchema } from '../input/fieldSchemas';
import { reportCode } from '../input/validation';
import { defineOperation, type RecordChanges } from '../operations/defineOperation';
import { getRecord } from '../operations/recordReader';
import { describeTicket } from './describeTicket';
import {
  canWorkInCommunity,
  createNotifications,
  createUrgentNotifications,
  loadCommunityMembers,
} from './notifications';
import { attachTicketPhotos } from './ticketPhotos';

/** What a report says, whether it comes from the app's form or from the tenant page. */
export const ticketFieldsSchema = z.object({
  category: z.enum(REPAIR_CATEGORIES, reportCode('required')),
  priority: z.enum(REPAIR_PRIORITIES),
  description: noteSchema,
});
export type TicketFields = z.output<typeof ticketFieldsSchema>;

const INITIAL_STATE = { status: 'open', assigneeId: null, cost: null } as const;

export const createRepairTicket = defineOperation({
  payloadSchema: ticketFieldsSchema.extend({
    ticketId: idSchema,
    roomId: idSchema,
    photoRefs: z.array(idSchema).default([]),
    /** Defaults to the member's own name. */
    reportedBy: optionalNameSchema,
  }),
  permission: 'workRepairs',
  async loadRecords(reader, { roomId }) {
    const room = await getRecord(reader, 'rooms', roomId);
    return { room, members: await loadCommunityMembers(reader, room.communityId) };
  },
  applyRules({ room, members }, { ticketId, photoRefs, reportedBy, ...fields }, { member, now, editedAt }) {
    const newTicket: RepairTicket = {
      ...fields,
      ...INITIAL_STATE,
      id: ticketId,
      communityId: room.communityId,
      tenancyId: null,
      reportedBy: reportedBy ?? member.displayName,
      source: 'staff',
      photoRefs: [],
      createdAt: editedAt,
      updatedAt: now,
    };
    const { ticket, attachedPhotos } = attachTicketPhotos(newTicket, photoRefs);
    return {
      subject: describeTicket(ticket),
      created: { repairTickets: [ticket] },
      updated: { notifications: createUrgentNotifications(ticket, members, { actorId: member.id, at: editedAt }) },
      attachedPhotos,
    };
  },
});

type TenantReport = TicketFields &
  Pick<RepairTicket, 'id' | 'communityId' | 'roomId' | 'tenancyId' | 'reportedBy' | 'photoRefs'>;

/** The records of a report from the tenant page. Everyone who works in the community gets one inbox entry. */
export function createTenantTicket(report: TenantReport, allMembers: Member[], now: Timestamp): RecordChanges {
  const ticket: RepairTicket = {
    ...report,
    ...INITIAL_STATE,
    source: 'tenant_channel',
    createdAt: now,
    updatedAt: now,
  };
  const members = allMembers.filter((member) => canWorkInCommunity(member, ticket.communityId));
  const cause = { actorId: null, at: now };
  const urgentNotifications = createUrgentNotifications(ticket, members, cause);
  const otherMembers = members.filter(({ id }) => !urgentNotifications.some(({ memberId }) => memberId === id));
  return {
    created: { repairTickets: [ticket] },
    updated: {
      notifications: [...urgentNotifications, ...createNotifications('tenant_report', ticket, otherMembers, cause)],
    },
  };
}
