import { setTimeout as sleep } from 'node:timers/promises';

import type { CredentialType, Timestamp, Validity } from '@lintel/domain';

import type { DoorGateway, DoorGrant, DoorReply, DoorRequest } from '../server/src/credentials/DoorGateway';

export const RESPONSE_MODES = ['confirm', 'reject', 'no_face', 'timeout'] as const;
export type ResponseMode = (typeof RESPONSE_MODES)[number];

interface Access extends Validity {
  type: CredentialType;
  passcode?: string;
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

/** A door system in memory. It keeps what it was sent, and opens only for that. */
export function createDoorStandIn({ initialEntries = [], saveEntry }: DoorStandInOptions = {}) {
  const entries = new Map(initialEntries.map((entry) => [getEntryKey(entry), entry]));
  const settings: { responseMode: ResponseMode; replyDelayMs: number } = { responseMode: 'confirm', replyDelayMs: 0 };

  async function storeEntry(
    { address, credentialId, revision }: DoorRequest,
    access: Access | null,
  ): Promise<DoorReply> {
    const entry = { address, credentialId, revision, access };
    entries.set(getEntryKey(entry), entry);
    await saveEntry?.(getEntryKey(entry), entry);
    return { status: 'confirmed', deviceRef: `stand-in:${credentialId}` };
  }

  async function handleRequest(applyRequest: () => DoorReply | Promise<DoorReply>): Promise<DoorReply> {
    const { responseMode, replyDelayMs } = settings;
    if (replyDelayMs > 0) await sleep(replyDelayMs);
    if (responseMode === 'timeout') throw new Error('the door stand-in has responseMode timeout');
    return responseMode === 'reject' ? { status: 'refused', reason: 'refused' } : applyRequest();
  }

  function grantAccess(request: DoorRequest & Validity, details: Omit<Access, keyof Validity>) {
    const entry = entries.get(getEntryKey(request));
    if (entry && !entry.access) return { status: 'refused', reason: 'refused' } as const;
    if (entry && entry.revision >= request.revision) return storeEntry(entry, entry.access);
    return storeEntry(request, { ...details, validFrom: request.validFrom, validTo: request.validTo });
  }

  function grantFace(request: DoorGrant) {
    if (settings.responseMode === 'no_face') return { status: 'refused', reason: 'no_face' } as const;
    return grantAccess(request, { type: 'face', isEnrolled: true });
  }

  function changeValidity(request: DoorRequest & Validity) {
    const access = entries.get(getEntryKey(request))?.access;
    return access ? grantAccess(request, access) : ({ status: 'refused', reason: 'refused' } as const);
  }

  const gateway: DoorGateway = {
    issue: (request) =>
      handleRequest(() => grantAccess(request, { type: 'passcode', passcode: request.passcode, isEnrolled: true })),
    enrolFingerprint: (request) =>
      handleRequest(() => grantAccess(request, { type: 'fingerprint', isEnrolled: false })),
    uploadFace: (request) => handleRequest(() => grantFace(request)),
    updateValidity: (request) => handleRequest(() => changeValidity(request)),
    revoke: (request) => handleRequest(() => storeEntry(request, null)),
  };

  return {
    gateway,
    settings,
    listEntries: () => [...entries.values()],

    isUnlocked(roomId: string, passcode: string, timestamp: Timestamp): boolean {
      return [...entries.values()].some(
        ({ address, access }) =>
          address.roomId === roomId &&
          access?.passcode === passcode &&
          access.validFrom <= timestamp &&
          timestamp < access.validTo,
      );
    },

    /** Records a finger at the reader. Returns null when no enrolment is open for the credential. */
    async recordFingerprint(credentialId: string): Promise<DoorEntry | null> {
      const entry = [...entries.values()].find((candidate) => candidate.credentialId === credentialId);
      if (entry?.access?.type !== 'fingerprint') return null;
      await storeEntry(entry, { ...entry.access, isEnrolled: true });
      return entry;
    },
  };
}

export type DoorStandIn = ReturnType<typeof createDoorStandIn>;
