import { useMemo } from 'react';

import { useFilteredTable } from '@/hooks/useRecords';
import { useAppSelector } from '@/redux/hooks';
import { selectNow } from '@/redux/selectors';
import { createTextMatcher } from '@/services/search';

import { matchesStatus, matchesType } from './accessFilters';
import type { AccessCriteria } from './useAccessCriteria';

/** The selected community's credentials that match the criteria, and how many of all of them have a problem. */
export function useMatchingCredentials({ status, type, query }: AccessCriteria) {
  const allCredentials = useFilteredTable('credentials');
  const rooms = useFilteredTable('rooms');
  const now = useAppSelector(selectNow);
  const searchText = query.trim();

  const filteredCredentials = useMemo(
    () =>
      allCredentials.filter((credential) => matchesType(credential, type) && matchesStatus(credential, status, now)),
    [allCredentials, status, type, now],
  );
  const credentials = useMemo(() => {
    if (!searchText) return filteredCredentials;
    const matchesText = createTextMatcher(searchText);
    const roomIds = new Set(rooms.filter((room) => matchesText(room.number)).map((room) => room.id));
    return filteredCredentials.filter(({ roomId, holderName }) => roomIds.has(roomId) || matchesText(holderName));
  }, [filteredCredentials, rooms, searchText]);
  const problemCount = useMemo(
    () => allCredentials.filter((credential) => matchesStatus(credential, 'problems', now)).length,
    [allCredentials, now],
  );

  return { credentials, problemCount };
}
