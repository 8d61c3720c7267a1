import { v5 as deriveUuid } from 'uuid';

import type { RepairEvent, RepairStatus, RepairTicket } from '../entities';
import type { OperationContext } from '../operations/defineOperation';

export function isTicketOpen({ status }: Pick<RepairTicket, 'status'>): boolean {
  return status === 'open' || status === 'assigned' || status === 'in_progress';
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
