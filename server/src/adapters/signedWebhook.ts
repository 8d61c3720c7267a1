import { randomUUID } from 'node:crypto';

import { Webhook } from 'standardwebhooks';
import { request } from 'undici';

export interface WebhookEndpoint {
  url: string;
  /** A Standard Webhooks secret: `whsec_` followed by base64. */
  secret: string;
}

interface WebhookMessage {
  type: string;
  data: object;
}

/** The timestamp is the real time, whatever the injected clock says, because the receiver compares it with its own. */
export function signWebhook(secret: string, message: WebhookMessage, sentAt = new Date()) {
  const messageId = `msg_${randomUUID()}`;
  const body = JSON.stringify(message);
  const headers = {
    'content-type': 'application/json',
    'webhook-id': messageId,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(messageId, sentAt, body),
  };
  return { headers, body };
}

/** When every address of a host refuses the connection, the error has a `code` and an empty `message`. */
function describeRequestError(error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}

/** Returns the body of a 2xx response. `timeoutMs` covers the whole exchange, the response body included. */
export async function postSignedWebhook(
  { url, secret }: WebhookEndpoint,
  message: WebhookMessage,
  timeoutMs: number,
): Promise<string> {
  try {
    // `request` follows no redirect, which would send a passcode or a sign-in code to an address that nobody configured.
    const response = await request(url, {
      method: 'POST',
      ...signWebhook(secret, message),
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = await response.body.text();
    if (response.statusCode >= 300) throw new Error(`the response has status ${response.statusCode}`);
    return body;
  } catch (error) {
    throw new Error(`webhook ${message.type} failed: ${describeRequestError(error)}`, { cause: error });
  }
}
