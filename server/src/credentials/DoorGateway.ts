import type { DoorResult, Timestamp, Validity } from '@lintel/domain';

/** `orgId` is part of the address, so another organisation's site id reaches none of its doors. */
export interface DoorAddress {
  orgId: string;
  siteId: string;
  gatewayId: string;
  roomId: string;
}

export interface DoorRequest {
  address: DoorAddress;
  credentialId: string;
  revision: number;
}

export interface DoorGrant extends DoorRequest, Validity {
  holderName: string;
}

export type DoorReply = Exclude<DoorResult, { status: 'timeout' }>;

/**
 * The door system. Calls are idempotent by credential id and revision, and the door keeps the
 * highest revision. It refuses to issue an id that it has revoked, and confirms revoking one that
 * it never saw. A refused call changed nothing. A call without a verdict rejects.
 */
export interface DoorGateway {
  issue(request: DoorGrant & { passcode: string }): Promise<DoorReply>;
  /** A confirmation means that the reader accepts a finger until `deadline`. */
  enrolFingerprint(request: DoorGrant & { deadline: Timestamp }): Promise<DoorReply>;
  uploadFace(request: DoorGrant & { photo: Buffer }): Promise<DoorReply>;
  updateValidity(request: DoorRequest & Validity): Promise<DoorReply>;
  revoke(request: DoorRequest): Promise<DoorReply>;
}
