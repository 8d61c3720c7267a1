import type { z } from 'zod';

import type { Member, Timestamp } from '../entities';
import { parseInput } from '../input/validation';
import { assertPermission, type Permission } from '../permissions';
import type { RecordSet } from '../records';
import type { RecordReader } from './recordReader';

export interface OperationContext {
  member: Member;
  timeZone: string;
  /** The time at which the operation runs. Rules are checked against it. */
  now: Timestamp;
  /** When the member made the edit, which precedes `now` if it waited in the outbox. */
  editedAt: Timestamp;
}

export type PhotoKind = 'face' | 'repair';

export interface RecordChanges {
  created?: Partial<RecordSet>;
  updated?: Partial<RecordSet>;
  /** The remaining fields are stored by the server only, outside the records that phones pull. */
  passcodes?: { credentialId: string; passcode: string }[];
  idNumbers?: { tenantId: string; idNumber: string }[];
  attachedPhotos?: { photoId: string; kind: PhotoKind; communityId: string }[];
}

/** What an edit was about, for the activity log and the Sync screen. It holds no secret. */
export interface EditSubject {
  recordId: string;
  communityId: string | null;
  roomId: string | null;
  /** The name of the community, building, room, tenant or credential holder. */
  name: string;
}

export interface OperationOutcome extends RecordChanges {
  subject: EditSubject;
  result?: Record<string, number>;
}

interface OperationDefinition<Schema extends z.ZodType, Records> {
  payloadSchema: Schema;
  permission: Permission;
  loadRecords: (reader: RecordReader, payload: z.output<Schema>) => Promise<Records>;
  /** Pure. Throws a `DomainError` when a rule refuses the edit. */
  applyRules: (records: Records, payload: z.output<Schema>, context: OperationContext) => OperationOutcome;
}

export interface Operation<Schema extends z.ZodType> {
  payloadSchema: Schema;
  run: (reader: RecordReader, payload: unknown, context: OperationContext) => Promise<OperationOutcome>;
}

export function defineOperation<Schema extends z.ZodType, Records>(
  definition: OperationDefinition<Schema, Records>,
): Operation<Schema> {
  return {
    payloadSchema: definition.payloadSchema,
    async run(reader, input, context) {
      const payload = parseInput(definition.payloadSchema, input);
      // Loading comes first, so that a record outside the member's scope gives not_found.
      const records = await definition.loadRecords(reader, payload);
      assertPermission(context.member, definition.permission);
      return definition.applyRules(records, payload, context);
    },
  };
}

export function describeRoomRecord(
  record: { id: string; communityId: string; roomId: string },
  name: string,
): EditSubject {
  return { recordId: record.id, communityId: record.communityId, roomId: record.roomId, name };
}
