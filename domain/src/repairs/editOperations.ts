import { z } from 'zod';

import { REPAIR_PRIORITIES, type RepairNote } from '../entities';
import { amountSchema, idSchema, noteSchema } from '../input/fieldSchemas';
import { defineOperation } from '../operations/defineOperation';
import { mergeFields } from '../operations/mergeFields';
import { getRecord } from '../operations/recordReader';
import { describeTicket } from './describeTicket';
import { createUrgentNotifications } from './notifications';
import { loadTicketWithMembers } from './statusOperations';
import { createStatusError, isTicketOpen } from './ticketStatus';

/** `cost` can be recorded in any status, because an invoice may follow the closing. Null clears it. */
export const updateRepairTicket = defineOperation({
  payloadSchema: z.object({
    ticketId: idSchema,
    priority: z.enum(REPAIR_PRIORITIES).optional(),
    cost: amountSchema.nullish(),
  }),
  permission: 'workRepairs',
  loadRecords: loadTicketWithMembers,
  applyRules({ ticket: storedTicket, members }, { ticketId, ...fields }, { member, now, editedAt }) {
    const ticket = mergeFields(storedTicket, { ...fields, updatedAt: now });
    const isPriorityChanged = ticket.priority !== storedTicket.priority;
    if (isPriorityChanged && !isTicketOpen(ticket)) throw createStatusError(ticket, 'a change of priority');
    const cause = { actorId: member.id, at: editedAt };
    return {
      subject: describeTicket(ticket),
      updated: {
        repairTickets: [ticket],
        notifications: isPriorityChanged ? createUrgentNotifications(ticket, members, cause) : [],
      },
    };
  },
});

export const addRepairNote = defineOperation({
  payloadSchema: z.object({ noteId: idSchema, ticketId: idSchema, text: noteSchema }),
  permission: 'workRepairs',
  loadRecords: (reader, { ticketId }) => getRecord(reader, 'repairTickets', ticketId),
  applyRules(ticket, { noteId, text }, { member, editedAt }) {
    const note: RepairNote = {
      id: noteId,
      communityId: ticket.communityId,
      roomId: ticket.roomId,
      ticketId: ticket.id,
      authorId: member.id,
      text,
      ticketStatus: ticket.status,
      createdAt: editedAt,
    };
    return { subject: describeTicket(ticket), created: { repairNotes: [note] } };
  },
});
