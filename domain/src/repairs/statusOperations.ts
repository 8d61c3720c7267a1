import { z } from 'zod';

import { type Member, REPAIR_STATUSES, type RepairTicket } from '../entities';
import { DomainError } from '../errors';
import { idSchema, optionalNoteSchema } from '../input/fieldSchemas';
import { defineOperation, type OperationContext } from '../operations/defineOperation';
import { getRecord, type RecordReader } from '../operations/recordReader';
import { describeTicket } from './describeTicket';
import { createNotifications, createUrgentNotifications, loadCommunityMembers } from './notifications';
import { canTransitionTicket, changeTicketStatus, createStatusError, hasWorkNote, isTicketOpen } from './ticketStatus';

export async function loadTicketWithMembers(reader: RecordReader, { ticketId }: { ticketId: string }) {
  const ticket = await getRecord(reader, 'repairTickets', ticketId);
  return { ticket, members: await loadCommunityMembers(reader, ticket.communityId) };
}

function createAssignmentNotifications(ticket: RepairTicket, members: Member[], context: OperationContext) {
  const cause = { actorId: context.member.id, at: context.editedAt };
  if (ticket.priority === 'urgent') return createUrgentNotifications(ticket, members, cause);
  const recipients = members.filter(({ id }) => id === ticket.assigneeId && id !== cause.actorId);
  return createNotifications('assigned', ticket, recipients, cause);
}

export const assignRepairTicket = defineOperation({
  payloadSchema: z.object({ ticketId: idSchema, assigneeId: idSchema }),
  permission: 'workRepairs',
  loadRecords: loadTicketWithMembers,
  applyRules({ ticket, members }, { assigneeId }, context) {
    if (!isTicketOpen(ticket)) throw createStatusError(ticket, 'assignment');
    if (!members.some(({ id }) => id === assigneeId)) {
      const message = `assigneeId ${assigneeId} is not an active member with access to community ${ticket.communityId}`;
      throw new DomainError('invalid_assignee', message);
    }
    const subject = describeTicket(ticket);
    if (assigneeId === ticket.assigneeId) return { subject };

    const assignedTicket = { ...ticket, assigneeId, updatedAt: context.now };
    // A reassignment keeps the status, and so writes no event.
    const transition = ticket.status === 'open' ? changeTicketStatus(assignedTicket, 'assigned', null, context) : null;
    return {
      subject,
      created: { repairEvents: transition ? [transition.event] : [] },
      updated: {
        repairTickets: [transition?.ticket ?? assignedTicket],
        notifications: createAssignmentNotifications(assignedTicket, members, context),
      },
    };
  },
});

/** Assigns an open ticket to the member and starts it, with one event for each step. */
export const startRepairTicket = defineOperation({
  payloadSchema: z.object({ ticketId: idSchema }),
  permission: 'workRepairs',
  loadRecords: loadTicketWithMembers,
  applyRules({ ticket, members }, _payload, context) {
    if (ticket.status !== 'open') throw createStatusError(ticket, 'startRepairTicket');
    const assignment = changeTicketStatus({ ...ticket, assigneeId: context.member.id }, 'assigned', null, context);
    const start = changeTicketStatus(assignment.ticket, 'in_progress', null, context);
    return {
      subject: describeTicket(ticket),
      created: { repairEvents: [assignment.event, start.event] },
      updated: {
        repairTickets: [start.ticket],
        notifications: createAssignmentNotifications(start.ticket, members, context),
      },
    };
  },
});

export const transitionRepairTicket = defineOperation({
  payloadSchema: z.object({ ticketId: idSchema, toStatus: z.enum(REPAIR_STATUSES), note: optionalNoteSchema }),
  permission: 'workRepairs',
  async loadRecords(reader, { ticketId }) {
    const ticket = await getRecord(reader, 'repairTickets', ticketId);
    return { ticket, roomNotes: await reader.listRecords('repairNotes', 'roomId', [ticket.roomId]) };
  },
  applyRules({ ticket, roomNotes }, { toStatus, note = null }, context) {
    if (!canTransitionTicket(ticket, toStatus)) throw createStatusError(ticket, `toStatus ${toStatus}`);
    if (toStatus === 'assigned') {
      throw new DomainError('invalid_assignee', 'toStatus assigned needs an assigneeId; use assignRepairTicket');
    }
    if (toStatus === 'done' && note === null && !hasWorkNote(ticket, roomNotes)) {
      throw new DomainError('note_required', 'toStatus done needs a note, in the payload or added since work started');
    }
    const transition = changeTicketStatus(ticket, toStatus, note, context);
    return {
      subject: describeTicket(ticket),
      created: { repairEvents: [transition.event] },
      updated: { repairTickets: [transition.ticket] },
    };
  },
});
