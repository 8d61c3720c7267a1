import { useMemo } from 'react';

import { useFocusedSelector } from '@/hooks/useFocusedSelector';
import { useFilteredTable } from '@/hooks/useRecords';
import { useSearchedTable } from '@/hooks/useSearch';
import { selectNow } from '@/redux/selectors';
import { type Chunk, findChunkRecord } from '@/services/sync/chunks';

import { matchesStatus, matchesType } from './accessFilters';
import type { AccessCriteria } from './useAccessCriteria';

function listCredentialEntries(chunk: Chunk) {
  return chunk.credentials.map((credential) => ({
    item: credential,
    texts: [credential.holderName],
    room: findChunkRecord(chunk, 'rooms', credential.roomId),
  }));
}

/** The selected community's credentials that match the criteria, and how many of all of them have a problem. */
export function useMatchingCredentials({ status, type, query }: AccessCriteria) {
  const allCredentials = useFilteredTable('credentials');
  const foundCredentials = useSearchedTable('credentials', listCredentialEntries, query);
  const now = useFocusedSelector(selectNow);

  const credentials = useMemo(() => {
    if (status === 'all' && type === null) return foundCredentials;
    return foundCredentials.filter(
      (credential) => matchesType(credential, type) && matchesStatus(credential, status, now),
    );
  }, [foundCredentials, status, type, now]);
  const problemCount = useMemo(
    () => allCredentials.filter((credential) => matchesStatus(credential, 'problems', now)).length,
    [allCredentials, now],
  );

  return { credentials, problemCount };
}
