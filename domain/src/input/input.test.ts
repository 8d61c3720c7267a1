import { assert, integer, property } from 'fast-check';
import { describe, expect, it } from 'vitest';

import { LIMITS } from '../limits';
import { identityDocumentSchema } from '../tenancies';
import { formatAmount, parseAmount } from './amount';
import { calendarDateSchema, emailSchema, nameSchema, phoneSchema } from './fieldSchemas';
import { hasWrongCheckCharacter } from './idNumber';
import { amountTextSchema } from './textSchemas';

function getFirstErrorCode(schema, input) {
  return schema.safeParse(input).error?.issues[0].message;
}

describe('phone numbers', () => {
  it.each([
    '+86 138 0013 8000',
    '138-0013-8000',
    '１３８００１３８０００',
    '\u202D138\u00A00013\u00A08000\u202C',
    '008613800138000',
  ])('reads %j as one number', (text) => {
    expect(phoneSchema.parse(text)).toBe('+8613800138000');
  });

  it('accepts a foreign number', () => {
    expect(phoneSchema.parse('+44 7400 123456')).toBe('+447400123456');
  });

  it.each(['1380013', '138001380001', 'none'])('refuses %j', (text) => {
    expect(getFirstErrorCode(phoneSchema, text)).toBe('invalid_phone');
  });
});

describe('ID numbers', () => {
  it.each([
    ['11010519491231002x', '11010519491231002X'],
    ['110105 19491231 002x', '11010519491231002X'],
    ['932682198501010017', '932682198501010017'],
    ['110105194912310021', '110105194912310021'],
  ])('accepts the resident ID %j as %j', (idNumber, expected) => {
    expect(identityDocumentSchema.parse({ documentType: 'resident_id', idNumber }).idNumber).toBe(expected);
  });

  it.each([
    ['11010519491231002X', false],
    ['932682198501010017', false],
    ['110105194912310021', true],
  ])('reports a wrong check character in %j as %j', (idNumber, expected) => {
    expect(hasWrongCheckCharacter(idNumber)).toBe(expected);
  });

  it.each(['11010519491231002', 'X1010519491231002X'])('refuses the resident ID %j', (idNumber) => {
    expect(getFirstErrorCode(identityDocumentSchema, { documentType: 'resident_id', idNumber })).toBe(
      'invalid_resident_id',
    );
  });

  it('skips the format check for another document', () => {
    expect(identityDocumentSchema.parse({ documentType: 'other', idNumber: 'E1234567' }).idNumber).toBe('E1234567');
  });
});

describe('names', () => {
  it.each(['阿依古丽·买买提', "O'Neil", '𠮷田'])('keeps %j as typed', (name) => {
    expect(nameSchema.parse(name)).toBe(name);
  });

  it.each([
    ['  ', 'required'],
    ['a'.repeat(101), 'name_too_long'],
    ['Li\0Na', 'invalid_character'],
    ['Li\uD800', 'invalid_character'],
  ])('refuses %j with %s', (name, expected) => {
    expect(getFirstErrorCode(nameSchema, name)).toBe(expected);
  });
});

describe('amounts', () => {
  it.each([
    ['1150.10', 115010],
    ['3,000', 300000],
    ['¥3000', 300000],
    ['￥3，000', 300000],
    ['３０００', 300000],
    ['0700', 70000],
    ['0', 0],
  ])('reads %j as %i minor units', (text, expected) => {
    expect(amountTextSchema.parse(text)).toBe(expected);
  });

  it.each([
    ['12.345', 'invalid_amount'],
    ['1e3', 'invalid_amount'],
    ['-1', 'invalid_amount'],
    ['12,50', 'invalid_amount'],
    ['', 'required'],
    ['10000000.01', 'amount_too_large'],
  ])('refuses %j with %s', (text, expected) => {
    expect(getFirstErrorCode(amountTextSchema, text)).toBe(expected);
  });

  it('reads back every amount that it formats', () => {
    assert(
      property(integer({ min: 0, max: LIMITS.amount }), (amount) => {
        expect(parseAmount(formatAmount(amount))).toBe(amount);
      }),
    );
  });
});

it('compares e-mail addresses without case', () => {
  expect(emailSchema.parse(' Lin.Wei@Example.COM ')).toBe('lin.wei@example.com');
});

it.each(['2027-02-29', '2027-1-9', '0027-01-09'])('refuses the date %j', (text) => {
  expect(getFirstErrorCode(calendarDateSchema, text)).toBe('invalid_date');
});
