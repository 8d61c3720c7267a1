import type {
  Building,
  Community,
  Credential,
  InboxNotification,
  Member,
  RepairEvent,
  RepairNote,
  RepairTicket,
  Room,
  Tenancy,
  Tenant,
} from './entities';

/** The record type of each table that the server sends to phones. */
export interface RecordTypes {
  members: Member;
  communities: Community;
  buildings: Building;
  rooms: Room;
  tenants: Tenant;
  tenancies: Tenancy;
  credentials: Credential;
  repairTickets: RepairTicket;
  repairEvents: RepairEvent;
  repairNotes: RepairNote;
  notifications: InboxNotification;
}

export type TableName = keyof RecordTypes;
export type AnyRecord = RecordTypes[TableName];
export type RecordSet = { [Table in TableName]: RecordTypes[Table][] };

export function createEmptyRecordSet(): RecordSet {
  return {
    members: [],
    communities: [],
    buildings: [],
    rooms: [],
    tenants: [],
    tenancies: [],
    credentials: [],
    repairTickets: [],
    repairEvents: [],
    repairNotes: [],
    notifications: [],
  };
}

/** In foreign key order: a table comes after those that it refers to. */
export const TABLE_NAMES = Object.keys(createEmptyRecordSet()) as TableName[];

export function countRecords(records: Partial<RecordSet>): number {
  return TABLE_NAMES.reduce((count, table) => count + (records[table]?.length ?? 0), 0);
}
