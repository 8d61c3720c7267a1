import { setTimeout as sleep } from 'node:timers/promises';

import type { CredentialType, DoorRefusalReason, Timestamp, Validity } from '@lintel/domain';

import { isSameAddress } from '../server/src/credentials/doorAddress';
import type { DoorGateway, DoorReply, DoorRequest } from '../server/src/credentials/DoorGateway';

/** `timeout` drops the request. `lost_reply` applies it and drops the reply. */
export const RESPONSE_MODES = [
  'confirm',
  'reject',
  'no_face',
  'duplicate_passcode',
  'capacity_exceeded',
  'door_not_found',
  'timeout',
  'lost_reply',
] as const;
export type ResponseMode = (typeof RESPONSE_MODES)[number];

interface Access extends Validity {
  type: CredentialType;
  passcode?: string;
  /** The end of a fingerprint's enrolment. */
  deadline?: Timestamp;
  /** False for a fingerprint until the reader has recorded it. */
  isEnrolled: boolean;
}

/** What one door knows about one credential. `access` is null once it is revoked. */
export interface DoorEntry extends DoorRequest {
  access: Access | null;
}

interface DoorStandInOptions {
  initialEntries?: DoorEntry[];
  saveEntry?: (key: string, entry: DoorEntry) => Promise<void>;
}

function getEntryKey({ address, credentialId }: DoorRequest): string {
  return JSON.stringify([address.orgId, address.siteId, address.gatewayId, address.roomId, credentialId]);
}

function createRefusal(reason: DoorRefusalReason): DoorReply {
  return { status: 'refused', reason };
}

/** A door system in memory. It keeps what it was sent, and opens only for that. */
export function createDoorStandIn({ initialEntries = [], saveEntry }: DoorStandInOptions = {}) {
  const entries = new Map(initialEntries.map((entry) => [getEntryKey(entry), entry]));
  const settings: { responseMode: ResponseMode; replyDelayMs: number } = { responseMode: 'confirm', replyDelayMs: 0 };
  const listEntries = () => [...entries.values()];

  async function storeEntry(
    { address, credentialId, revision }: DoorRequest,
    access: Access | null,
  ): Promise<DoorReply> {
    const entry = { address, credentialId, revision, access };
    entries.set(getEntryKey(entry), entry);
    await saveEntry?.(getEntryKey(entry), entry);
    return { status: 'confirmed', deviceRef: `stand-in:${credentialId}` };
  }

  async function handleRequest(applyRequest: (mode: ResponseMode) => DoorReply | Promise<DoorReply>) {
    const { responseMode, replyDelayMs } = settings;
    if (replyDelayMs > 0) await sleep(replyDelayMs);
    if (responseMode === 'timeout') throw new Error('the door stand-in has responseMode timeout');
    if (responseMode === 'reject') return createRefusal('refused');
    if (responseMode === 'door_not_found') return createRefusal('door_not_found');
    const reply = await applyRequest(responseMode);
    if (responseMode === 'lost_reply') throw new Error('the door stand-in has responseMode lost_reply');
    return reply;
  }

  function storeAccess(request: DoorRequest & Validity, details: Omit<Access, keyof Validity>) {
    const entry = entries.get(getEntryKey(request));
    if (entry && (!entry.access || entry.revision > request.revision)) return createRefusal('refused');
    if (entry?.access && entry.revision === request.revision) {
      // A repeated call keeps a finger that was recorded since, and can only extend the enrolment.
      const deadline = [entry.access.deadline, details.deadline].sort().at(-1);
      return storeEntry(entry, { ...entry.access, deadline });
    }
    return storeEntry(request, { ...details, validFrom: request.validFrom, validTo: request.validTo });
  }

  function isPasscodeInUse({ address, credentialId }: DoorRequest, passcode: string): boolean {
    return listEntries().some(
      (entry) =>
        entry.access?.passcode === passcode &&
        entry.credentialId !== credentialId &&
        isSameAddress(entry.address, address),
    );
  }

  function handleIssue(request: DoorRequest & Validity, details: Omit<Access, keyof Validity>) {
    return handleRequest((mode) => {
      if (mode === 'capacity_exceeded') return createRefusal(mode);
      if (mode === 'no_face' && details.type === 'face') return createRefusal(mode);
      if (details.passcode && (mode === 'duplicate_passcode' || isPasscodeInUse(request, details.passcode))) {
        return createRefusal('duplicate_passcode');
      }
      return storeAccess(request, details);
    });
  }

  function changeValidity(request: DoorRequest & Validity) {
    const access = entries.get(getEntryKey(request))?.access;
    return access ? storeAccess(request, access) : createRefusal('refused');
  }

  const gateway: DoorGateway = {
    issue: (request) => handleIssue(request, { type: 'passcode', passcode: request.passcode, isEnrolled: true }),
    enrolFingerprint: (request) =>
      handleIssue(request, { type: 'fingerprint', deadline: request.deadline, isEnrolled: false }),
    uploadFace: (request) => handleIssue(request, { type: 'face', isEnrolled: true }),
    updateValidity: (request) => handleRequest(() => changeValidity(request)),
    revoke: (request) => handleRequest(() => storeEntry(request, null)),
  };

  return {
    gateway,
    settings,
    listEntries,

    isUnlocked(roomId: string, passcode: string, timestamp: Timestamp): boolean {
      return listEntries().some(
        ({ address, access }) =>
          address.roomId === roomId &&
          access?.passcode === passcode &&
          access.validFrom <= timestamp &&
          timestamp < access.validTo,
      );
    },

    /**
     * Records a finger at the reader. Returns null when the credential has no enrolment, or when
     * `timestamp` is given and past its deadline.
     */
    async recordFingerprint(credentialId: string, timestamp?: Timestamp): Promise<DoorEntry | null> {
      const entry = listEntries().findLast((candidate) => candidate.credentialId === credentialId);
      if (!entry?.access?.deadline || (timestamp && timestamp >= entry.access.deadline)) return null;
      await storeEntry(entry, { ...entry.access, isEnrolled: true });
      return entry;
    },
  };
}

export type DoorStandIn = ReturnType<typeof createDoorStandIn>;

/** The event that a reader reports after it has recorded a finger. */
export function buildEnrolmentEvent({ address, credentialId, revision }: DoorRequest) {
  return { type: 'fingerprint.enrolled', data: { address, credentialId, revision } };
}
