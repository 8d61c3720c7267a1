import { createSearchIndex } from '@/services/search/searchIndex';
import { EMPTY_CHUNKS, mergeRecords } from '@/services/sync/chunks';

import { compareRelevance, listResultEntries } from './searchResults';

const roomId = 'room-001';
const chunks = mergeRecords(EMPTY_CHUNKS, {
  rooms: [
    { id: roomId, number: '1301', deletedAt: null },
    { id: 'room-002', number: '301', deletedAt: null },
    { id: 'room-003', number: '402', deletedAt: '2027-01-01T00:00:00.000Z' },
  ],
  tenants: [
    { id: 'former-tenant', roomId, name: 'Li Bo', phone: null },
    { id: 'current-tenant', roomId, name: 'Li Na', phone: '+8613800138000' },
  ],
  tenancies: [
    { id: 'ended-tenancy', roomId, tenantId: 'former-tenant', status: 'ended' },
    { id: 'active-tenancy', roomId, tenantId: 'current-tenant', status: 'active' },
  ],
  credentials: [
    { id: 'tenant-passcode', roomId, tenancyId: 'active-tenancy', holderName: 'Li Na', state: 'active' },
    { id: 'occupant-passcode', roomId, tenancyId: 'active-tenancy', holderName: 'Li Hao', state: 'active' },
    { id: 'visitor-passcode', roomId, tenancyId: null, holderName: 'Plumber', state: 'active' },
    { id: 'revoked-passcode', roomId, tenancyId: null, holderName: 'Painter', state: 'revoked' },
  ],
});

const searchIndex = createSearchIndex(listResultEntries);

function listResults(query, searchedChunks = chunks) {
  return searchIndex
    .findItems(searchedChunks, query)
    .sort(compareRelevance)
    .map(({ text }) => text);
}

it.each([
  ['lists the exact room number first', '301', ['301', '1301']],
  ['lists a tenant once, before other holders and former tenants', 'li', ['Li Na', 'Li Hao', 'Li Bo']],
  ['finds a tenant by phone number', '8000', ['Li Na']],
  ['finds a visitor', 'plumber', ['Plumber']],
  ['omits a revoked credential', 'painter', []],
  ['omits a deleted room', '402', []],
  ['finds nothing for a blank query', ' ', []],
])('%s', (_description, query, expectedResults) => {
  expect(listResults(query)).toEqual(expectedResults);
});

it('finds a name that was corrected after an earlier search', () => {
  listResults('li');

  const editedChunks = mergeRecords(chunks, {
    tenants: [{ id: 'current-tenant', roomId, name: 'Lu Na', phone: null }],
  });

  expect(listResults('lu na', editedChunks)).toEqual(['Lu Na']);
});
