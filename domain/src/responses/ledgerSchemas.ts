import { z } from 'zod';

import { VALIDATION_DESCRIPTIONS, type ValidationCode } from '../input/validation';
import { LEDGER_HEADERS, type LedgerColumn } from '../ledger/columns';

/** The causes that an import adds to those of the domain's schemas. */
const ledgerErrorCauseSchema = z.enum([
  'missing_header',
  'missing_column',
  'duplicate_column',
  'missing_value',
  'formula_error',
  'unexpected_date',
  'merged_amount',
  'unreadable_date',
  'ambiguous_date',
  'rounded_number',
  'unknown_floor',
  'floor_above_building',
  'unknown_status',
  'unknown_document_type',
  'status_conflict',
  'invalid_previous_terms',
  'ambiguous_name',
  'duplicate_room',
  'room_has_other_tenant',
  'room_under_maintenance',
]);
export type LedgerErrorCause = z.output<typeof ledgerErrorCauseSchema>;

const rowAddressSchema = z
  .object({ sheetName: z.string(), rowNumber: z.int().describe('Counted from 1, as a spreadsheet shows it.') })
  .meta({ id: 'RowAddress' });
export type RowAddress = z.output<typeof rowAddressSchema>;

const ledgerErrorSchema = rowAddressSchema.extend({
  column: z.enum(Object.keys(LEDGER_HEADERS) as LedgerColumn[]),
  columnLetter: z.string().nullable().describe('Null when the sheet has no such column.'),
  value: z.string().describe("The start of the cell's text."),
  cause: z.enum([...ledgerErrorCauseSchema.options, ...(Object.keys(VALIDATION_DESCRIPTIONS) as ValidationCode[])]),
  firstRow: rowAddressSchema.optional().describe('For `duplicate_room`, the first row with that room.'),
});
export type LedgerError = z.output<typeof ledgerErrorSchema>;

const skippedRowSchema = rowAddressSchema.extend({
  label: z.string().describe("The row's room and tenant, or its first text."),
  reason: z.enum(['room_exists', 'tenancy_exists', 'tenancy_ended', 'totals_row', 'no_room']),
});
export type SkippedRow = z.output<typeof skippedRowSchema>;
export type SkipReason = SkippedRow['reason'];

const ledgerWarningSchema = z
  .object({
    kind: z.enum(['derivedFloor', 'missingDeposit', 'incompleteTenant', 'wrongCheckCharacter', 'overdueLease']),
    rowCount: z.int(),
    firstRows: z.array(rowAddressSchema),
  })
  .describe('What the manager should know about rows that are imported nevertheless.');
export type LedgerWarning = z.output<typeof ledgerWarningSchema>;

const buildingAdditionSchema = z.object({
  communityName: z.string(),
  buildingName: z.string(),
  isNewBuilding: z.boolean(),
  roomCount: z.int(),
  tenancyCount: z.int(),
});
export type BuildingAddition = z.output<typeof buildingAdditionSchema>;

export const ledgerReportSchema = z
  .object({
    addedCounts: z.object({ communities: z.int(), buildings: z.int(), rooms: z.int(), tenancies: z.int() }),
    additions: z.array(buildingAdditionSchema),
    skippedCount: z.int(),
    skippedRows: z.array(skippedRowSchema),
    errorCount: z.int(),
    errors: z.array(ledgerErrorSchema),
    warnings: z.array(ledgerWarningSchema),
    sheetNames: z.array(z.string()),
    ignoredSheetNames: z.array(z.string()),
    ignoredHeaders: z.array(z.string()),
  })
  .describe('What an import would do, or has done. With errors, the other fields describe the remaining rows.')
  .meta({ id: 'LedgerReport' });
export type LedgerReport = z.output<typeof ledgerReportSchema>;
