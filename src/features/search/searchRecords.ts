import { compareStrings } from '@lintel/domain';

import { createNameMatcher, createPhoneMatcher, createRoomMatcher } from '@/services/search';
import { type CachedRecord, type Chunks, listRecords } from '@/services/sync/chunks';

import { getSearchIndex, type SearchEntry } from './searchIndex';

function createMatchers(chunks: Chunks, query: string) {
  return {
    matchesName: createNameMatcher(query),
    matchesPhone: createPhoneMatcher(query),
    matchesRoom: createRoomMatcher(query, listRecords(chunks, 'buildings')),
  };
}

/** The rooms, tenants and credential holders that match `query`, in no particular order. */
export function searchRecords(chunks: Chunks, query: string): SearchEntry[] {
  if (query.trim() === '') return [];
  const { matchesName, matchesPhone, matchesRoom } = createMatchers(chunks, query);
  const { rooms, tenants, holders } = getSearchIndex(chunks);
  return [
    ...rooms.filter(({ room }) => matchesRoom(room)),
    ...tenants.filter(({ text, phone }) => matchesPhone(phone) || matchesName(text)),
    ...holders.filter(({ text }) => matchesName(text)),
  ];
}

/** The tenancies whose room, tenant name or phone number matches `query`. */
export function searchTenancies(chunks: Chunks, query: string): CachedRecord<'tenancies'>[] {
  const { matchesName, matchesPhone, matchesRoom } = createMatchers(chunks, query);
  return getSearchIndex(chunks)
    .tenants.filter(({ text, phone, room }) => matchesPhone(phone) || matchesName(text) || matchesRoom(room))
    .map(({ tenancy }) => tenancy);
}

/** Shorter text is the closer match, which puts room 301 before 1301. */
export function compareRelevance(first: SearchEntry, second: SearchEntry): number {
  return first.rank - second.rank || first.text.length - second.text.length || compareStrings(first.text, second.text);
}
