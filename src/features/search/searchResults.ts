import { compareStrings, isNotDeleted } from '@lintel/domain';

import type { SearchEntry } from '@/services/search/searchIndex';
import { type CachedRecord, type Chunk, findChunkRecord } from '@/services/sync/chunks';

type CachedRoom = CachedRecord<'rooms'>;

/** `text` is the room number or name. Results with a lower `rank` are listed first. */
export type SearchResult = { id: string; text: string; rank: number; room: CachedRoom } & (
  | { kind: 'room' }
  | { kind: 'tenant'; tenancy: CachedRecord<'tenancies'> }
  | { kind: 'holder'; credential: CachedRecord<'credentials'> }
);

type ResultEntry = SearchEntry<SearchResult>;

const RANKS = { room: 0, active: 1, holder: 2, ended: 3 };

function listRoomEntries(room: CachedRoom): ResultEntry[] {
  if (!isNotDeleted(room)) return [];
  return [{ item: { kind: 'room', id: room.id, text: room.number, rank: RANKS.room, room }, room }];
}

function listTenantEntries(chunk: Chunk, room: CachedRoom): ResultEntry[] {
  return chunk.tenancies.flatMap((tenancy) => {
    const tenant = tenancy.roomId === room.id && findChunkRecord(chunk, 'tenants', tenancy.tenantId);
    if (!tenant) return [];
    const { name, phone } = tenant;
    const rank = RANKS[tenancy.status];
    return { item: { kind: 'tenant', id: tenancy.id, text: name, rank, room, tenancy }, texts: [name], phone };
  });
}

/** The other occupants and the visitors. A credential in a tenant's name would repeat that tenant's entry. */
function listHolderEntries(chunk: Chunk, room: CachedRoom, tenants: ResultEntry[]): ResultEntry[] {
  return chunk.credentials
    .filter(
      ({ roomId, state, tenancyId, holderName }) =>
        state !== 'revoked' &&
        roomId === room.id &&
        !tenants.some(({ item }) => item.id === tenancyId && item.text === holderName),
    )
    .map((credential) => ({
      item: { kind: 'holder', id: credential.id, text: credential.holderName, rank: RANKS.holder, room, credential },
      texts: [credential.holderName],
    }));
}

/** The chunk's rooms, tenants and credential holders. */
export function listResultEntries(chunk: Chunk): ResultEntry[] {
  return chunk.rooms.flatMap((room) => {
    const tenants = listTenantEntries(chunk, room);
    return [...listRoomEntries(room), ...tenants, ...listHolderEntries(chunk, room, tenants)];
  });
}

/** Shorter text is the closer match, which puts room 301 before 1301. */
export function compareRelevance(first: SearchResult, second: SearchResult): number {
  return first.rank - second.rank || first.text.length - second.text.length || compareStrings(first.text, second.text);
}
