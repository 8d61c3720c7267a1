import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';

import { Webhook, WebhookVerificationError } from 'standardwebhooks';

import { startHttpServer } from './startHttpServer';

export function createWebhookSecret() {
  return `whsec_${randomBytes(32).toString('base64')}`;
}

/** The bridge side of docs/door-protocol.md, on loopback, in front of `gateway`. */
export async function startDoorBridge(gateway) {
  const secret = createWebhookSecret();
  const commandHandlers = {
    'passcode.issue': (data) => gateway.issue(data),
    'fingerprint.enrol': (data) => gateway.enrolFingerprint(data),
    'face.upload': (data) => gateway.uploadFace({ ...data, photo: Buffer.from(data.photo, 'base64') }),
    'credential.update_validity': (data) => gateway.updateValidity(data),
    'credential.revoke': (data) => gateway.revoke(data),
  };
  const server = await startHttpServer(async (request, response) => {
    try {
      const { type, data } = new Webhook(secret).verify(await text(request), request.headers);
      const reply = await commandHandlers[type](data);
      response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
    } catch (error) {
      response.writeHead(error instanceof WebhookVerificationError ? 401 : 504).end();
    }
  });
  return { ...server, secret };
}
