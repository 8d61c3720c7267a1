export { LEDGER_HEADERS, type LedgerColumn } from './columns';
export * from './contract';
export * from './loadLedgerRecords';
export * from './planLedgerImport';
export { formatPreviousTerms } from './previousTerms';
export type { Sheet, SheetCell, SheetRow } from './sheet';
export { DOCUMENT_TYPE_SPELLINGS, LEDGER_SHEET_NAMES, ROOM_STATUS_SPELLINGS } from './vocabulary';
