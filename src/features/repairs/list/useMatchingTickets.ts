import { isTicketOpen } from '@lintel/domain';
import { useMemo } from 'react';

import { useSearchedTable } from '@/hooks/useSearch';
import { useAppSelector } from '@/redux/hooks';
import { selectProfile } from '@/redux/selectors';
import { type Chunk, findChunkRecord } from '@/services/sync/chunks';

import type { RepairFilters } from './useRepairFilters';

function listTicketEntries(chunk: Chunk) {
  return chunk.repairTickets.map((ticket) => ({
    item: ticket,
    texts: [ticket.description, ticket.reportedBy],
    room: findChunkRecord(chunk, 'rooms', ticket.roomId),
  }));
}

/** The selected community's tickets that match the filters, and how many would with the status `unfinished`. */
export function useMatchingTickets({ status, priority, isMine, query }: RepairFilters) {
  const foundTickets = useSearchedTable('repairTickets', listTicketEntries, query);
  const memberId = useAppSelector(selectProfile).member.id;
  return useMemo(() => {
    const ticketsOfAnyStatus = foundTickets.filter(
      (ticket) => (!priority || ticket.priority === priority) && (!isMine || ticket.assigneeId === memberId),
    );
    const unfinishedTickets = ticketsOfAnyStatus.filter(isTicketOpen);
    const tickets =
      status === 'unfinished'
        ? unfinishedTickets
        : ticketsOfAnyStatus.filter((ticket) => !status || ticket.status === status);
    return { tickets, unfinishedCount: unfinishedTickets.length };
  }, [foundTickets, status, priority, isMine, memberId]);
}
