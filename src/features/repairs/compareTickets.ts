import { compareStrings, isTicketOpen, type RepairTicket } from '@lintel/domain';

import { needsUrgentWork } from './repairAppearance';

function getSortGroup(ticket: RepairTicket): number {
  if (needsUrgentWork(ticket)) return 0;
  return isTicketOpen(ticket) ? 1 : 2;
}

/** Urgent work first, then other unfinished work, then history. Each group has its newest ticket first. */
export function compareTickets(first: RepairTicket, second: RepairTicket): number {
  return (
    getSortGroup(first) - getSortGroup(second) ||
    compareStrings(second.createdAt, first.createdAt) ||
    compareStrings(first.id, second.id)
  );
}
