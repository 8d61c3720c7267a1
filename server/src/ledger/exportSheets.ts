import {
  DOCUMENT_TYPE_SPELLINGS,
  formatPreviousTerms,
  isExpired,
  type Language,
  LEDGER_HEADERS,
  LEDGER_SHEET_NAMES,
  ROOM_STATUS_SPELLINGS,
  type RoomLocation,
  type Timestamp,
} from '@lintel/domain';

import type { CredentialRow, RepairRow, RoomRow, TenancyRow } from './createExportReader';
import type { OutputColumn, OutputSheet } from './createWorkbookWriter';
import {
  CREDENTIAL_STATE_LABELS,
  CREDENTIAL_TYPE_LABELS,
  EXPORT_HEADERS,
  REPAIR_CATEGORY_LABELS,
  REPAIR_PRIORITY_LABELS,
  REPAIR_STATUS_LABELS,
  TENANCY_STATUS_LABELS,
} from './exportLabels';
import { buildAmountCell, buildDateCell, buildPhoneCell, buildTextCell, createTimeCellBuilder } from './outputCells';

interface ExportContext {
  language: Language;
  timeZone: string;
  now: Timestamp;
}

const LOCATION_COLUMNS: OutputColumn<RoomLocation>[] = [
  { header: LEDGER_HEADERS.community, width: 20, buildCell: ({ community }) => buildTextCell(community.name) },
  { header: LEDGER_HEADERS.building, buildCell: ({ building }) => buildTextCell(building.name) },
  { header: LEDGER_HEADERS.room, width: 8, buildCell: ({ room }) => buildTextCell(room.number) },
];

function listTenancyColumns(language: Language): OutputColumn<RoomRow>[] {
  return [
    { header: LEDGER_HEADERS.tenantName, width: 18, buildCell: ({ tenant }) => buildTextCell(tenant?.name) },
    { header: LEDGER_HEADERS.phone, width: 18, buildCell: ({ tenant }) => buildPhoneCell(tenant?.phone) },
    {
      header: LEDGER_HEADERS.documentType,
      width: 16,
      buildCell: ({ tenant }) => tenant && DOCUMENT_TYPE_SPELLINGS[tenant.documentType][language],
    },
    { header: LEDGER_HEADERS.idNumber, width: 22, buildCell: ({ idNumber }) => buildTextCell(idNumber) },
    { header: LEDGER_HEADERS.occupants, width: 11, buildCell: ({ tenancy }) => tenancy?.occupants },
    { header: LEDGER_HEADERS.startDate, buildCell: ({ tenancy }) => buildDateCell(tenancy?.startDate) },
    { header: LEDGER_HEADERS.endDate, buildCell: ({ tenancy }) => buildDateCell(tenancy?.endDate) },
    { header: LEDGER_HEADERS.rent, buildCell: ({ tenancy }) => buildAmountCell(tenancy?.rent) },
    { header: LEDGER_HEADERS.deposit, buildCell: ({ tenancy }) => buildAmountCell(tenancy?.deposit) },
    {
      header: LEDGER_HEADERS.previousTerms,
      width: 32,
      buildCell: ({ tenancy }) => buildTextCell(formatPreviousTerms(tenancy?.previousTerms ?? [])),
    },
    { header: LEDGER_HEADERS.note, width: 32, buildCell: ({ tenant }) => buildTextCell(tenant?.note) },
  ];
}

/** The one sheet of an export that an import reads. */
export function buildRoomsSheet({ language }: ExportContext): OutputSheet<RoomRow> {
  const columns: OutputColumn<RoomRow>[] = [
    ...LOCATION_COLUMNS,
    { header: LEDGER_HEADERS.floor, width: 8, buildCell: ({ room }) => room.floor },
    { header: LEDGER_HEADERS.area, buildCell: ({ room }) => room.areaM2 },
    { header: LEDGER_HEADERS.listedRent, buildCell: ({ room }) => buildAmountCell(room.rentMonthly) },
    { header: LEDGER_HEADERS.status, buildCell: ({ room }) => ROOM_STATUS_SPELLINGS[room.status][language] },
    ...listTenancyColumns(language),
    { header: LEDGER_HEADERS.city, buildCell: ({ community }) => buildTextCell(community.city) },
    { header: LEDGER_HEADERS.address, width: 32, buildCell: ({ community }) => buildTextCell(community.address) },
    { header: LEDGER_HEADERS.buildingFloors, width: 18, buildCell: ({ building }) => building.floors },
  ];
  return { name: LEDGER_SHEET_NAMES.rooms, columns };
}

export function buildTenanciesSheet({ language }: ExportContext): OutputSheet<TenancyRow> {
  const columns: OutputColumn<TenancyRow>[] = [
    ...LOCATION_COLUMNS,
    { header: EXPORT_HEADERS.status, buildCell: ({ tenancy }) => TENANCY_STATUS_LABELS[tenancy.status][language] },
    ...listTenancyColumns(language),
    {
      header: EXPORT_HEADERS.checkInMeterNote,
      width: 24,
      buildCell: ({ tenancy }) => buildTextCell(tenancy.checkInMeterNote),
    },
    { header: EXPORT_HEADERS.movedOutAt, buildCell: ({ tenancy }) => buildDateCell(tenancy.movedOutAt) },
    { header: EXPORT_HEADERS.depositDeduction, buildCell: ({ tenancy }) => buildAmountCell(tenancy.depositDeduction) },
    {
      header: EXPORT_HEADERS.deductionReason,
      width: 24,
      buildCell: ({ tenancy }) => buildTextCell(tenancy.deductionReason),
    },
    { header: EXPORT_HEADERS.meterNote, width: 24, buildCell: ({ tenancy }) => buildTextCell(tenancy.meterNote) },
  ];
  return { name: LEDGER_SHEET_NAMES.tenancies, columns };
}

export function buildCredentialsSheet({ language, timeZone, now }: ExportContext): OutputSheet<CredentialRow> {
  const buildTimeCell = createTimeCellBuilder(timeZone);
  const columns: OutputColumn<CredentialRow>[] = [
    ...LOCATION_COLUMNS,
    {
      header: EXPORT_HEADERS.holderName,
      width: 18,
      buildCell: ({ credential }) => buildTextCell(credential.holderName),
    },
    {
      header: EXPORT_HEADERS.type,
      width: 16,
      buildCell: ({ credential }) =>
        CREDENTIAL_TYPE_LABELS[credential.tenancyId ? credential.type : 'visitor'][language],
    },
    {
      header: EXPORT_HEADERS.status,
      buildCell({ credential }) {
        const state = credential.state === 'active' && isExpired(credential, now) ? 'expired' : credential.state;
        return CREDENTIAL_STATE_LABELS[state][language];
      },
    },
    { header: EXPORT_HEADERS.validFrom, width: 18, buildCell: ({ credential }) => buildTimeCell(credential.validFrom) },
    { header: EXPORT_HEADERS.validTo, width: 18, buildCell: ({ credential }) => buildTimeCell(credential.validTo) },
    { header: EXPORT_HEADERS.revokedAt, width: 18, buildCell: ({ credential }) => buildTimeCell(credential.revokedAt) },
  ];
  return { name: LEDGER_SHEET_NAMES.credentials, columns };
}

export function buildRepairsSheet({ language, timeZone }: ExportContext): OutputSheet<RepairRow> {
  const buildTimeCell = createTimeCellBuilder(timeZone);
  const columns: OutputColumn<RepairRow>[] = [
    ...LOCATION_COLUMNS,
    { header: EXPORT_HEADERS.createdAt, width: 18, buildCell: ({ ticket }) => buildTimeCell(ticket.createdAt) },
    { header: EXPORT_HEADERS.reportedBy, width: 18, buildCell: ({ ticket }) => buildTextCell(ticket.reportedBy) },
    { header: EXPORT_HEADERS.category, buildCell: ({ ticket }) => REPAIR_CATEGORY_LABELS[ticket.category][language] },
    { header: EXPORT_HEADERS.priority, buildCell: ({ ticket }) => REPAIR_PRIORITY_LABELS[ticket.priority][language] },
    { header: EXPORT_HEADERS.description, width: 48, buildCell: ({ ticket }) => buildTextCell(ticket.description) },
    { header: EXPORT_HEADERS.status, buildCell: ({ ticket }) => REPAIR_STATUS_LABELS[ticket.status][language] },
    { header: EXPORT_HEADERS.assignee, width: 18, buildCell: ({ assigneeName }) => buildTextCell(assigneeName) },
    { header: EXPORT_HEADERS.cost, buildCell: ({ ticket }) => buildAmountCell(ticket.cost) },
  ];
  return { name: LEDGER_SHEET_NAMES.repairs, columns };
}
