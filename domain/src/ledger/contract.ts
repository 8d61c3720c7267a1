// Limits and response types of the /ledger routes.
export type * from '../responses/ledgerSchemas';

export const WORKBOOK_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const LEDGER_LIMITS = {
  workbookBytes: 5 * 1024 * 1024,
  rows: 10_000,
  /** The length of each list in a `LedgerReport`. Its counts are not capped. */
  reportItems: 1000,
} as const;
