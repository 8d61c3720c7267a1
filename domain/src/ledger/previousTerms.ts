// A renewed lease's earlier terms in one cell, as `2025-01-01 ~ 2025-12-31 ¥2,800; 2026-01-01 ~ …`.
import { z } from 'zod';

import type { LeaseTerm, Tenancy } from '../entities';
import { formatMoney } from '../input/amount';
import { calendarDateSchema } from '../input/fieldSchemas';
import { normalizeSymbols } from '../input/normalizeSymbols';
import { amountTextSchema } from '../input/textSchemas';
import { getRenewalStartDate } from '../tenancies/leaseTerm';

const termsSchema = z.array(
  z
    .tuple([calendarDateSchema, calendarDateSchema, amountTextSchema])
    .transform(([startDate, endDate, rent]) => ({ startDate, endDate, rent })),
);

export function formatPreviousTerms(terms: LeaseTerm[]): string {
  return terms.map(({ startDate, endDate, rent }) => `${startDate} ~ ${endDate} ${formatMoney(rent)}`).join('; ');
}

/** Returns null unless `text` is in the form that `formatPreviousTerms` writes. */
export function parsePreviousTerms(text: string): LeaseTerm[] | null {
  const termTexts = normalizeSymbols(text).split(';');
  return termsSchema.safeParse(termTexts.map((termText) => termText.split(/[~¥]/))).data ?? null;
}

/** True when the terms follow each other from `startDate` without a gap, and end before `endDate`. */
export function hasConsecutiveTerms(lease: Pick<Tenancy, 'startDate' | 'endDate' | 'previousTerms'>): boolean {
  let expectedStartDate = lease.startDate;
  for (const term of lease.previousTerms) {
    if (term.startDate !== expectedStartDate || term.endDate < term.startDate) return false;
    expectedStartDate = getRenewalStartDate(term);
  }
  return expectedStartDate <= lease.endDate;
}
