import { EMPTY_CHUNKS, mergeRecords } from '../sync/chunks';
import { createSearchIndex } from './searchIndex';

/** Indexes `entries`, each with its array index as its item, and returns the items that `query` finds. */
function findItems(query, entries, buildingName = 'Building A') {
  const chunks = mergeRecords(EMPTY_CHUNKS, { buildings: [{ id: 'building-001', name: buildingName }] });
  const listEntries = (chunk) => chunk.buildings.flatMap(() => entries.map((entry, item) => ({ ...entry, item })));
  return createSearchIndex(listEntries).findItems(chunks, query);
}

function isFound(query, entry, buildingName?) {
  return findItems(query, [entry], buildingName).length > 0;
}

describe('a phone number', () => {
  it.each([
    '8000',
    '0013',
    '138 0013',
    '138-0013-8000',
    '138–0013',
    '+86 138 0013 8000',
    '(+86) 138',
    '0086 138',
    '１３８００１３８０００',
    '\u202A138 0013 8000\u202C',
  ])('matches a mobile number by %s', (query) => {
    expect(isFound(query, { phone: '+8613800138000' })).toBe(true);
  });

  it('matches a landline number by its area code with the leading 0', () => {
    expect(isFound('0571 8888', { phone: '+8657188881234' })).toBe(true);
  });

  it.each(['', '-', '+', '0086', '9000', 'A138'])('does not match a mobile number by "%s"', (query) => {
    expect(isFound(query, { phone: '+8613800138000' })).toBe(false);
  });

  it('does not match a missing number', () => {
    expect(isFound('138', { phone: null })).toBe(false);
  });
});

describe('a name', () => {
  it.each([
    ['lina', 'Li Na', true],
    ['ＬＩ　Ｎ', 'Li Na', true],
    ['o’neil', "O'Neil", true],
    ['古丽买', '阿依古丽·买买提', true],
    ['李 娜', '李娜', true],
    ['nali', 'Li Na', false],
    ['.', 'Li Na', false],
    ['(*', 'Li Na', false],
  ])('for the query %s and the name %s returns %s', (query, name, expected) => {
    expect(isFound(query, { texts: [name] })).toBe(expected);
  });
});

describe('a room', () => {
  it.each([
    ['30', 'Building A', '301', true],
    ['10a', 'Building A', '10A', true],
    ['A-301', 'Building A', '301', true],
    ['a30', 'A栋', '301', true],
    ['Building A · 301', 'Building A', '301', true],
    ['2栋806', '2栋', '806', true],
    ['A301', 'North Wing', 'A301', true],
    ['B-301', 'Building A', '301', false],
    ['2-806', '12栋', '806', false],
  ])('for the query %s and the room %s %s returns %s', (query, name, number, expected) => {
    expect(isFound(query, { room: { buildingId: 'building-001', number } }, name)).toBe(expected);
  });
});

it('finds the first, a middle and the last entry among entries without text', () => {
  const entries = [{ texts: ['Li'] }, {}, { texts: ['Wu'] }, { texts: ['Ali'] }, {}, { texts: ['Wang Li'] }];

  expect(findItems('li', entries)).toEqual([0, 3, 5]);
});

it('lists an item once when several of its fields match', () => {
  const entry = { texts: ['301 and 301'], phone: '+8613800133010', room: { number: '301' } };

  expect(findItems('301', [entry])).toEqual([0]);
});

it('does not match across two entries', () => {
  expect(findItems('lina', [{ texts: ['Li'] }, { texts: ['Na'] }])).toEqual([]);
});

it('does not match across two texts of one entry', () => {
  expect(findItems('lina', [{ texts: ['Li', 'Na'] }])).toEqual([]);
});

it('indexes only the edited segment again', () => {
  const listEntries = jest.fn((chunk) => chunk.rooms.map((room) => ({ item: room.id, room })));
  const searchIndex = createSearchIndex(listEntries);
  searchIndex.findItems(EMPTY_CHUNKS, '301');
  listEntries.mockClear();

  searchIndex.findItems(mergeRecords(EMPTY_CHUNKS, { rooms: [{ id: 'room-001', number: '301' }] }), '301');

  expect(listEntries).toHaveBeenCalledTimes(EMPTY_CHUNKS.length / searchIndex.segmentGetters.length);
});
