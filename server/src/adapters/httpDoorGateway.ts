import { DOOR_REFUSAL_REASONS } from '@lintel/domain';
import { z } from 'zod';

import type { DoorGateway, DoorReply } from '../credentials/DoorGateway';
import { postSignedWebhook, type WebhookEndpoint } from './signedWebhook';

const BRIDGE_TIMEOUT_MS = 15_000;

// A malformed deviceRef or an unknown reason does not void the verdict.
const replySchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('confirmed'),
    deviceRef: z
      .string()
      .regex(/^[ -~]{1,200}$/)
      .optional()
      .catch(undefined),
  }),
  z.object({ status: z.literal('refused'), reason: z.enum(DOOR_REFUSAL_REASONS).catch('refused') }),
]);

function parseReply(type: string, body: string): DoorReply {
  try {
    return replySchema.parse(JSON.parse(body));
  } catch {
    // The parser's own message quotes the body, which may repeat a passcode.
    throw new Error(`the response to ${type} is not a door protocol reply`);
  }
}

/** The client of the protocol in docs/door-protocol.md. */
export function createHttpDoorGateway(bridge: WebhookEndpoint, timeoutMs = BRIDGE_TIMEOUT_MS): DoorGateway {
  async function sendCommand(type: string, data: object): Promise<DoorReply> {
    return parseReply(type, await postSignedWebhook(bridge, { type, data }, timeoutMs));
  }

  return {
    issue: (request) => sendCommand('passcode.issue', request),
    enrolFingerprint: (request) => sendCommand('fingerprint.enrol', request),
    uploadFace: (request) => sendCommand('face.upload', { ...request, photo: request.photo.toString('base64') }),
    updateValidity: (request) => sendCommand('credential.update_validity', request),
    revoke: (request) => sendCommand('credential.revoke', request),
  };
}
