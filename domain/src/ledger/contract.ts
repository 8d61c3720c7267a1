// Limits and response types of the /ledger routes.
import type { ValidationCode } from '../input/validation';
import type { LedgerColumn } from './columns';

export const WORKBOOK_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const LEDGER_LIMITS = {
  workbookBytes: 5 * 1024 * 1024,
  rows: 10_000,
  /** The length of each list in a `LedgerReport`. Its counts are not capped. */
  reportItems: 1000,
} as const;

/** The causes that an import adds to those of the domain's schemas. */
export type LedgerErrorCause =
  | 'missing_header'
  | 'missing_column'
  | 'duplicate_column'
  | 'missing_value'
  | 'formula_error'
  | 'unexpected_date'
  | 'merged_amount'
  | 'unreadable_date'
  | 'ambiguous_date'
  | 'rounded_number'
  | 'unknown_floor'
  | 'floor_above_building'
  | 'unknown_status'
  | 'unknown_document_type'
  | 'status_conflict'
  | 'invalid_previous_terms'
  | 'ambiguous_name'
  | 'duplicate_room'
  | 'room_has_other_tenant'
  | 'room_under_maintenance';

export interface RowAddress {
  sheetName: string;
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
}

export interface LedgerError extends RowAddress {
  column: LedgerColumn;
  /** Null when the sheet has no such column. */
  columnLetter: string | null;
  /** The start of the cell's text. */
  value: string;
  cause: LedgerErrorCause | ValidationCode;
  /** For `duplicate_room`, the first row with that room. */
  firstRow?: RowAddress;
}

export type SkipReason = 'room_exists' | 'tenancy_exists' | 'tenancy_ended' | 'totals_row' | 'no_room';

export interface SkippedRow extends RowAddress {
  /** The row's room and tenant, or its first text. */
  label: string;
  reason: SkipReason;
}

/** What the manager should know about rows that are imported nevertheless. */
export interface LedgerWarning {
  kind: 'derivedFloor' | 'missingDeposit' | 'incompleteTenant' | 'wrongCheckCharacter' | 'overdueLease';
  rowCount: number;
  firstRows: RowAddress[];
}

export interface BuildingAddition {
  communityName: string;
  buildingName: string;
  isNewBuilding: boolean;
  roomCount: number;
  tenancyCount: number;
}

/** What an import would do, or has done. With errors, the other fields describe the remaining rows. */
export interface LedgerReport {
  addedCounts: Record<'communities' | 'buildings' | 'rooms' | 'tenancies', number>;
  additions: BuildingAddition[];
  skippedCount: number;
  skippedRows: SkippedRow[];
  errorCount: number;
  errors: LedgerError[];
  warnings: LedgerWarning[];
  sheetNames: string[];
  ignoredSheetNames: string[];
  ignoredHeaders: string[];
}
