// Schemas that read a number from the text that a person typed.
import { z } from 'zod';

import { parseAmount } from './amount';
import { amountSchema } from './fieldSchemas';
import { normalizeSymbols } from './normalizeSymbols';
import { reportCode } from './validation';

const requiredTextSchema = z.string().trim().min(1, reportCode('required'));

export const amountTextSchema = requiredTextSchema.transform((text) => parseAmount(text) ?? NaN).pipe(amountSchema);

function parseDecimal(text: string): number {
  const digits = normalizeSymbols(text);
  return /^\d+(\.\d*)?$/.test(digits) ? Number(digits) : NaN;
}

/** Text that is not a plain decimal fails with the error of `numberSchema`. */
export function createNumberTextSchema(numberSchema: z.ZodType<number, number>) {
  return requiredTextSchema.transform(parseDecimal).pipe(numberSchema);
}

/** Accepts blank text as null, and passes any other text to `schema`. */
export function allowBlankText<Output>(schema: z.ZodType<Output, string>) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}
