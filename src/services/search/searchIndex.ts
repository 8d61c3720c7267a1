import type { Room } from '@lintel/domain';
import { lruMemoize } from '@reduxjs/toolkit';

import { type Chunk, type Chunks, EMPTY_CHUNKS, listRecords } from '../sync/chunks';
import { buildNamePattern, buildPhonePattern, buildTextPattern, parseRoomAddress } from './patterns';
import { buildTextColumn, findMatchingIndexes, SEPARATOR } from './textColumn';

/** A query finds `item` by any of the other fields. */
export interface SearchEntry<Item> {
  item: Item;
  /** Names and free text. */
  texts?: (string | undefined)[];
  phone?: string | null;
  room?: Room;
}

export type ListSearchEntries<Item> = (chunk: Chunk) => SearchEntry<Item>[];

/** An edit indexes only its own segment again, and a segment is small enough for one idle callback. */
const CHUNKS_PER_SEGMENT = 128;

function buildSegment<Item>(entries: SearchEntry<Item>[]) {
  return {
    items: entries.map(({ item }) => item),
    rooms: entries.map(({ room }) => room),
    texts: buildTextColumn(entries.map(({ texts = [] }) => texts.join(SEPARATOR))),
    phones: buildTextColumn(entries.map(({ phone }) => phone ?? '')),
    roomNumbers: buildTextColumn(entries.map(({ room }) => room?.number ?? '')),
  };
}

type Segment<Item> = ReturnType<typeof buildSegment<Item>>;

function createColumnSearch(column: 'texts' | 'phones' | 'roomNumbers', patternSource: string | null) {
  if (patternSource === null) return () => [];
  const pattern = new RegExp(patternSource, 'gi');
  return (segment: Segment<unknown>) => findMatchingIndexes(segment[column], pattern);
}

function createAddressSearch(chunks: Chunks, query: string) {
  const address = parseRoomAddress(query);
  if (!address) return () => [];
  const { matchesBuilding, numberPrefix } = address;
  const buildings = listRecords(chunks, 'buildings').filter(matchesBuilding);
  const buildingIds = new Set(buildings.map(({ id }) => id));
  const searchNumbers = createColumnSearch('roomNumbers', numberPrefix);
  return (segment: Segment<unknown>) =>
    searchNumbers(segment).filter((index) => {
      const room = segment.rooms[index];
      return room && room.number.startsWith(numberPrefix) && buildingIds.has(room.buildingId);
    });
}

/** Joins the records ahead of a search, so that a keystroke only scans text. */
export function createSearchIndex<Item>(listEntries: ListSearchEntries<Item>) {
  /** Each returns its segment of `chunks`, and builds it only if those chunks have changed. */
  const segmentGetters = Array.from({ length: EMPTY_CHUNKS.length / CHUNKS_PER_SEGMENT }, (_value, segmentIndex) => {
    const indexChunks = lruMemoize((...chunks: Chunk[]) => buildSegment(chunks.flatMap(listEntries)));
    const offset = segmentIndex * CHUNKS_PER_SEGMENT;
    return (chunks: Chunks) => indexChunks(...chunks.slice(offset, offset + CHUNKS_PER_SEGMENT));
  });

  /** The items that match `query`, in no particular order. A blank query matches none. */
  function findItems(chunks: Chunks, query: string): Item[] {
    if (query.trim() === '') return [];
    const searches = [
      createColumnSearch('texts', buildNamePattern(query)),
      createColumnSearch('phones', buildPhonePattern(query)),
      createColumnSearch('roomNumbers', buildTextPattern(query)),
      createAddressSearch(chunks, query),
    ];
    const items: Item[] = [];
    for (const getSegment of segmentGetters) {
      const segment = getSegment(chunks);
      const indexes = new Set(searches.flatMap((findIndexes) => findIndexes(segment)));
      for (const index of indexes) items.push(segment.items[index] as Item);
    }
    return items;
  }

  return { segmentGetters, findItems };
}
