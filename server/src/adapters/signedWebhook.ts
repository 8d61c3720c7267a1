import { randomUUID } from 'node:crypto';

import { Webhook } from 'standardwebhooks';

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

/** `fetch` reports every network error as "fetch failed", with the reason in `cause`. */
function describeFetchError(error: unknown): string {
  const { message, code } = ((error as Error).cause ?? error) as NodeJS.ErrnoException;
  return message || String(code);
}

/** Returns the body of a 2xx response. `timeoutMs` covers the whole exchange, the response body included. */
export async function postSignedWebhook(
  { url, secret }: WebhookEndpoint,
  message: WebhookMessage,
  timeoutMs: number,
): Promise<string> {
  try {
    const response = await fetch(url, {
      method: 'POST',
      ...signWebhook(secret, message),
      // A redirect would send a passcode or a sign-in code to an address that nobody configured.
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = await response.text();
    if (!response.ok) throw new Error(`the response has status ${response.status}`);
    return body;
  } catch (error) {
    throw new Error(`webhook ${message.type} failed: ${describeFetchError(error)}`, { cause: error });
  }
}
