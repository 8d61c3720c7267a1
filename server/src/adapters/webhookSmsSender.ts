import type { SmsSender } from '../dependencies';
import { postSignedWebhook, type WebhookEndpoint } from './signedWebhook';

const SMS_TIMEOUT_MS = 10_000;

export function createWebhookSmsSender(endpoint: WebhookEndpoint): SmsSender {
  return {
    async send(recipient, body) {
      await postSignedWebhook(endpoint, { type: 'sms.send', data: { recipient, body } }, SMS_TIMEOUT_MS);
    },
  };
}
