import { isNotDeleted } from '@lintel/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';

import type { CachedRecord, Chunk, Chunks } from '@/services/sync/chunks';

/** `text` is the room number or name. Results with a lower `rank` are listed first. */
interface Entry<Kind> {
  kind: Kind;
  id: string;
  text: string;
  rank: number;
  room: CachedRecord<'rooms'>;
}

type RoomEntry = Entry<'room'>;
type TenantEntry = Entry<'tenant'> & { phone: string | null; tenancy: CachedRecord<'tenancies'> };
type HolderEntry = Entry<'holder'> & { credential: CachedRecord<'credentials'> };
export type SearchEntry = RoomEntry | TenantEntry | HolderEntry;

interface SearchIndex {
  rooms: RoomEntry[];
  tenants: TenantEntry[];
  holders: HolderEntry[];
}

const RANKS = { room: 0, active: 1, holder: 2, ended: 3 };

function indexTenants(chunk: Chunk, room: CachedRecord<'rooms'>): TenantEntry[] {
  const entries: TenantEntry[] = [];
  for (const tenancy of chunk.tenancies) {
    const tenant = tenancy.roomId === room.id && chunk.tenants.find(({ id }) => id === tenancy.tenantId);
    if (!tenant) continue;
    const rank = RANKS[tenancy.status];
    entries.push({ kind: 'tenant', id: tenancy.id, text: tenant.name, rank, room, phone: tenant.phone, tenancy });
  }
  return entries;
}

/** The other occupants and the visitors. A credential in a tenant's name would repeat that tenant's entry. */
function indexHolders(chunk: Chunk, room: CachedRecord<'rooms'>, tenants: TenantEntry[]): HolderEntry[] {
  return chunk.credentials
    .filter(
      ({ roomId, state, tenancyId, holderName }) =>
        state !== 'revoked' &&
        roomId === room.id &&
        !tenants.some(({ id, text }) => id === tenancyId && text === holderName),
    )
    .map((credential) => ({
      kind: 'holder',
      id: credential.id,
      text: credential.holderName,
      rank: RANKS.holder,
      room,
      credential,
    }));
}

/** Memoised by chunk, so that an edit indexes only its own chunk again. */
export const indexChunk = weakMapMemoize((chunk: Chunk): SearchIndex => {
  const index: SearchIndex = { rooms: [], tenants: [], holders: [] };
  for (const room of chunk.rooms) {
    const tenants = indexTenants(chunk, room);
    if (isNotDeleted(room)) index.rooms.push({ kind: 'room', id: room.id, text: room.number, rank: RANKS.room, room });
    index.tenants.push(...tenants);
    index.holders.push(...indexHolders(chunk, room, tenants));
  }
  return index;
});

/** Joins the records once, so that a keystroke only compares text. */
export const getSearchIndex = weakMapMemoize((chunks: Chunks): SearchIndex => {
  const index: SearchIndex = { rooms: [], tenants: [], holders: [] };
  for (const chunk of chunks) {
    const { rooms, tenants, holders } = indexChunk(chunk);
    index.rooms.push(...rooms);
    index.tenants.push(...tenants);
    index.holders.push(...holders);
  }
  return index;
});
