import { v5 as deriveUuid } from 'uuid';

import type { RepairEvent, RepairNote, RepairStatus, RepairTicket } from '../entities';
import { DomainError } from '../errors';
import type { OperationContext } from '../operations/defineOperation';

const NEXT_STATUSES: Record<RepairStatus, RepairStatus[]> = {
  open: ['assigned', 'cancelled'],
  assigned: ['in_progress', 'cancelled'],
  in_progress: ['done', 'cancelled'],
  done: ['closed'],
  closed: [],
  cancelled: [],
};

export function isTicketOpen({ status }: Pick<RepairTicket, 'status'>): boolean {
  return status === 'open' || status === 'assigned' || status === 'in_progress';
}

export function canTransitionTicket({ status }: Pick<RepairTicket, 'status'>, toStatus: RepairStatus): boolean {
  return NEXT_STATUSES[status].includes(toStatus);
}

/** True when a note was added since work started, so that `done` needs none of its own. */
export function hasWorkNote(ticket: RepairTicket, roomNotes: RepairNote[]): boolean {
  return roomNotes.some((note) => note.ticketId === ticket.id && note.ticketStatus === 'in_progress');
}

/** The refusal of an `action` that the ticket's status does not allow. The app shows `currentStatus`. */
export function createStatusError({ id, status }: RepairTicket, action: string): DomainError {
  return new DomainError('invalid_transition', `ticket ${id} has status ${status}, which does not allow ${action}`, {
    currentStatus: status,
  });
}

/** Returns the ticket in `toStatus`, and the event that records the transition. */
export function changeTicketStatus(
  ticket: RepairTicket,
  toStatus: RepairStatus,
  note: string | null,
  context: OperationContext,
): { ticket: RepairTicket; event: RepairEvent } {
  return {
    ticket: { ...ticket, status: toStatus, updatedAt: context.now },
    event: {
      // A ticket reaches each status once, so the phone and the server derive the same unique id.
      id: deriveUuid(toStatus, ticket.id),
      communityId: ticket.communityId,
      roomId: ticket.roomId,
      ticketId: ticket.id,
      actorId: context.member.id,
      assigneeId: ticket.assigneeId,
      fromStatus: ticket.status,
      toStatus,
      note,
      at: context.editedAt,
    },
  };
}
