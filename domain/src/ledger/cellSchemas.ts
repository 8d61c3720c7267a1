// Schemas that read a cell's text as ledgers spell it, and pass the value to the schema of its field.
import { z } from 'zod';

import { areaSchema, calendarDateSchema, floorSchema, occupantsSchema } from '../input/fieldSchemas';
import { amountTextSchema, createNumberTextSchema } from '../input/textSchemas';
import type { LedgerErrorCause } from './contract';
import { parseDateText } from './parseDateText';
import { parsePreviousTerms } from './previousTerms';
import { getTextKey, indexSpellings, type Spellings } from './sheet';
import { DOCUMENT_TYPE_SPELLINGS, ROOM_STATUS_SPELLINGS } from './vocabulary';

function reportCause(context: z.RefinementCtx, cause: LedgerErrorCause): never {
  context.addIssue({ code: 'custom', message: cause });
  return z.NEVER;
}

function allowUnit(unit: RegExp, schema: z.ZodType<number, string>) {
  return z
    .string()
    .transform((text) => getTextKey(text).replace(unit, ''))
    .pipe(schema);
}

function createChoiceSchema<Value extends string>(spellings: Record<Value, Spellings>, cause: LedgerErrorCause) {
  const valuesByKey = indexSpellings(spellings);
  return z.string().transform((text, context) => valuesByKey.get(getTextKey(text)) ?? reportCause(context, cause));
}

export const amountCellSchema = allowUnit(/^(rmb|cny|cn(?=¥))|(rmb|cny|yuan)?(\/月|\/month)?$/g, amountTextSchema);
export const areaCellSchema = allowUnit(/(m2|sqm|平方米|平米|平)$/, createNumberTextSchema(areaSchema));
export const floorCellSchema = allowUnit(/[f层楼]$/, createNumberTextSchema(floorSchema));
export const occupantsCellSchema = allowUnit(/人$/, createNumberTextSchema(occupantsSchema));

export const statusCellSchema = createChoiceSchema(ROOM_STATUS_SPELLINGS, 'unknown_status');
export const documentTypeCellSchema = createChoiceSchema(DOCUMENT_TYPE_SPELLINGS, 'unknown_document_type');

export const dateCellSchema = z.string().transform((text, context) => {
  const result = parseDateText(text);
  if (result === 'ambiguous') return reportCause(context, 'ambiguous_date');
  return calendarDateSchema.safeParse(result?.date).data ?? reportCause(context, 'unreadable_date');
});

export const previousTermsCellSchema = z
  .string()
  .transform((text, context) => parsePreviousTerms(text) ?? reportCause(context, 'invalid_previous_terms'));
