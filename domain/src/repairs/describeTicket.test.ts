import { expect, it } from 'vitest';

import { summarizeTicket } from './describeTicket';

const WORDS_54_LONG = 'The kitchen tap drips all night and the cupboard below';
const CHINESE_57_LONG = '厨'.repeat(57);

it.each([
  ['joins lines', 'Tap drips\n\nall night', 'Tap drips all night'],
  ['keeps a description of 60 characters', `${WORDS_54_LONG} leaks`, `${WORDS_54_LONG} leaks`],
  ['leaves out a word that does not fit', `${WORDS_54_LONG} overflows`, `${WORDS_54_LONG}…`],
  ['keeps a word that ends at the limit', `${WORDS_54_LONG} leaks too`, `${WORDS_54_LONG} leaks…`],
  ['leaves out a comma before the ellipsis', `${WORDS_54_LONG}, unfortunately`, `${WORDS_54_LONG}…`],
  ['cuts a run that is too long for a word', `See ${'x'.repeat(80)}`, `See ${'x'.repeat(56)}…`],
  ['cuts Chinese at the limit, not at an earlier space', `${CHINESE_57_LONG} 水管漏水`, `${CHINESE_57_LONG} 水管…`],
  ['keeps a number in Chinese text whole', `${CHINESE_57_LONG}1203室`, `${CHINESE_57_LONG}…`],
  ['splits no emoji', `a${'💧'.repeat(80)}`, `a${'💧'.repeat(59)}…`],
])('%s', (_behaviour, description, expectedSummary) => {
  expect(summarizeTicket({ description })).toBe(expectedSummary);
});
