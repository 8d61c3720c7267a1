import { isTicketOpen } from '@lintel/domain';
import { useMemo } from 'react';

import { useAppSelector } from '@/redux/hooks';
import { selectChunks, selectProfile } from '@/redux/selectors';
import { createTextMatcher } from '@/services/search';
import { type CachedRecord, findRecord } from '@/services/sync/chunks';

import type { RepairFilters } from './useRepairFilters';

export function useMatchingTickets(tickets: CachedRecord<'repairTickets'>[], filters: RepairFilters) {
  const chunks = useAppSelector(selectChunks);
  const memberId = useAppSelector(selectProfile).member.id;
  const { status, priority, isMine, query } = filters;
  return useMemo(() => {
    const filteredTickets = tickets.filter(
      (ticket) =>
        (status === 'unfinished' ? isTicketOpen(ticket) : !status || ticket.status === status) &&
        (!priority || ticket.priority === priority) &&
        (!isMine || ticket.assigneeId === memberId),
    );
    if (query.trim() === '') return filteredTickets;
    const matchesQuery = createTextMatcher(query);
    return filteredTickets.filter(
      ({ description, reportedBy, roomId }) =>
        matchesQuery(description) ||
        matchesQuery(reportedBy) ||
        matchesQuery(findRecord(chunks, 'rooms', roomId)?.number),
    );
  }, [tickets, status, priority, isMine, query, chunks, memberId]);
}
