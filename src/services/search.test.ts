import { createNameMatcher, createPhoneMatcher, createRoomMatcher } from './search';

describe('createPhoneMatcher', () => {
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
    expect(createPhoneMatcher(query)('+8613800138000')).toBe(true);
  });

  it('matches a landline number by its area code with the leading 0', () => {
    expect(createPhoneMatcher('0571 8888')('+8657188881234')).toBe(true);
  });

  it.each(['', '-', '+', '0086', '9000', 'A138'])('does not match a mobile number by "%s"', (query) => {
    expect(createPhoneMatcher(query)('+8613800138000')).toBe(false);
  });

  it('does not match a missing number', () => {
    expect(createPhoneMatcher('138')(null)).toBe(false);
  });
});

describe('createNameMatcher', () => {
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
    expect(createNameMatcher(query)(name)).toBe(expected);
  });
});

describe('createRoomMatcher', () => {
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
    const matchesRoom = createRoomMatcher(query, [{ id: 'building', name }]);

    expect(matchesRoom({ buildingId: 'building', number })).toBe(expected);
  });
});
