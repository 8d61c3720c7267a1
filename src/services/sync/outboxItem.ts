import type { Edit, EditSubject, ErrorCode, OperationName, Timestamp } from '@lintel/domain';

export interface Rejection {
  errorCode: ErrorCode;
  details: Record<string, unknown>;
}

export type OutboxItem = Edit & {
  id: string;
  /** Names the storage key. A correction keeps it, and so replaces the rejected item in one write. */
  storageId: string;
  /** The position in the sending order, which `createdAt` cannot give if the phone's clock is changed. */
  sequence: number;
  createdAt: Timestamp;
  tries: number;
  /** A `sent` item is applied on the server. It stays until a pull has brought its records. */
  status: 'queued' | 'sent' | 'rejected';
  rejection: Rejection | null;
  /** True when sending this edit again would undo a later one. */
  isSuperseded: boolean;
  subject: EditSubject;
  photoIds: string[];
};

const REVOCATION_OPERATIONS: OperationName[] = ['moveOutTenant', 'revokeCredential', 'resetPasscode'];
const REMOVAL_OPERATIONS: OperationName[] = [
  ...REVOCATION_OPERATIONS,
  'deleteCommunity',
  'deleteBuilding',
  'deleteRoom',
];

/** True when the purpose of the edit is to take door access away. */
export function isRevocation({ op }: Edit): boolean {
  return REVOCATION_OPERATIONS.includes(op);
}

function hasSameFields(first: object, second: object): boolean {
  const sharedFieldCount = Object.keys(first).filter((field) => field in second).length;
  // Both payloads have the record's id, so an overlap needs a second field.
  return sharedFieldCount > 1;
}

/** True when `laterItem` removes a record that `item` names, or sets the same fields of the same record. */
export function isSupersededBy(item: OutboxItem, laterItem: OutboxItem): boolean {
  const { recordId } = laterItem.subject;
  if (REMOVAL_OPERATIONS.includes(laterItem.op)) return JSON.stringify(item.payload).includes(recordId);
  return (
    /^(update|set|assign)/.test(item.op) &&
    item.op === laterItem.op &&
    item.subject.recordId === recordId &&
    hasSameFields(item.payload, laterItem.payload)
  );
}

/** True when the member was shown a passcode for this edit. */
export function hasPasscode({ payload }: Edit): boolean {
  const parts: object[] = 'credentials' in payload ? payload.credentials : [payload];
  return parts.some((part) => 'passcode' in part && part.passcode !== undefined);
}
