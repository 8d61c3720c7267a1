import { z } from 'zod';

import type { CalendarDate, DocumentType, Tenancy } from '../entities';
import { longTextSchema, nameSchema, phoneSchema } from '../input/fieldSchemas';
import { normalizeIdNumber } from '../input/idNumber';
import { identityDocumentSchema } from '../tenancies/identityDocument';
import { findTermLengthError, getRenewalStartDate } from '../tenancies/leaseTerm';
import {
  amountCellSchema,
  dateCellSchema,
  documentTypeCellSchema,
  occupantsCellSchema,
  previousTermsCellSchema,
} from './cellSchemas';
import type { LedgerColumn } from './columns';
import type { RowReader } from './createRowReader';
import { findCell } from './findLedgerRows';
import { hasConsecutiveTerms } from './previousTerms';
import { isPlaceholder, isVacancyLabel } from './vocabulary';

/** Rent and deposit are not among them: ledgers list both for vacant rooms too. */
const TENANCY_ONLY_COLUMNS: LedgerColumn[] = ['phone', 'idNumber', 'startDate', 'endDate'];

/** A resident ID never starts with a letter. Any other number must be a valid one, or have its type stated. */
function inferDocumentType(idNumber: string): DocumentType {
  return /^[A-Z]+\d/.test(normalizeIdNumber(idNumber)) ? 'other' : 'resident_id';
}

function createDocumentSchema(getDocumentType: (idNumber: string) => DocumentType) {
  return z
    .string()
    .transform((idNumber) => ({ documentType: getDocumentType(idNumber), idNumber }))
    .pipe(identityDocumentSchema);
}

const DOCUMENT_SCHEMAS = {
  resident_id: createDocumentSchema(() => 'resident_id'),
  other: createDocumentSchema(() => 'other'),
  unstated: createDocumentSchema(inferDocumentType),
};

export function hasTenancyCells({ row, hasValue }: RowReader): boolean {
  if (TENANCY_ONLY_COLUMNS.some(hasValue)) return true;
  const name = findCell(row, 'tenantName')?.text;
  return name !== undefined && !isPlaceholder(name) && !isVacancyLabel(name);
}

function readTenant({ readOptional, readRequired, reportError }: RowReader) {
  const name = readRequired('tenantName', nameSchema);
  const phone = readOptional('phone', phoneSchema);
  const statedType = readOptional('documentType', documentTypeCellSchema);
  const document = readOptional('idNumber', DOCUMENT_SCHEMAS[statedType ?? 'unstated']);
  const note = readOptional('note', longTextSchema);
  if (name === null) return null;
  // `空置` typed over a former tenant's name, with the rest of the row left in place.
  if (isVacancyLabel(name)) return reportError('tenantName', 'status_conflict');
  const documentType = document?.documentType ?? statedType ?? 'resident_id';
  return { name, phone, documentType, idNumber: document?.idNumber ?? null, note };
}

/** A ledger has one row for a lease that was renewed on paper, so the term limit counts from today at the earliest. */
function findEndDateError(lease: Pick<Tenancy, 'startDate' | 'endDate' | 'previousTerms'>, today: CalendarDate) {
  if (lease.endDate <= lease.startDate) return 'end_not_after_start';
  const previousTerm = lease.previousTerms.at(-1);
  const termStartDate = previousTerm ? getRenewalStartDate(previousTerm) : lease.startDate;
  return findTermLengthError({ startDate: termStartDate > today ? termStartDate : today, endDate: lease.endDate });
}

function readLease({ readOptional, readRequired, reportError }: RowReader, today: CalendarDate) {
  const startDate = readRequired('startDate', dateCellSchema);
  const endDate = readRequired('endDate', dateCellSchema);
  const previousTerms = readOptional('previousTerms', previousTermsCellSchema) ?? [];
  if (startDate === null || endDate === null) return null;
  const lease = { startDate, endDate, previousTerms };
  const endDateError = findEndDateError(lease, today);
  if (endDateError) return reportError('endDate', endDateError);
  return hasConsecutiveTerms(lease) ? lease : reportError('previousTerms', 'invalid_previous_terms');
}

/** Returns null when a required cell has an error. */
export function readTenancyCells(reader: RowReader, today: CalendarDate) {
  const tenant = readTenant(reader);
  const occupants = reader.readOptional('occupants', occupantsCellSchema) ?? 1;
  const lease = readLease(reader, today);
  const rent = reader.readRequired('rent', amountCellSchema);
  const deposit = reader.readOptional('deposit', amountCellSchema) ?? 0;
  return tenant && lease && rent !== null ? { tenant, occupants, ...lease, rent, deposit } : null;
}

export type TenancyEntry = NonNullable<ReturnType<typeof readTenancyCells>>;
