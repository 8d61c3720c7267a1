import type { Notifier, SmsSender } from '../../server/src/dependencies';

export interface LoggedMessage {
  channel: 'email' | 'sms' | 'push';
  recipient: string;
  body: string;
}

/** Records every outgoing message, and provides the fake SMS sender and Notifier that write to it. */
export function createMessageLog(onMessage?: (message: LoggedMessage) => void) {
  const messages: LoggedMessage[] = [];

  function addMessage(message: LoggedMessage): void {
    messages.push(message);
    onMessage?.(message);
  }

  const smsSender: SmsSender = {
    send: async (recipient, body) => addMessage({ channel: 'sms', recipient, body }),
  };
  const notifier: Notifier = {
    async send(userIds, title, body) {
      for (const recipient of userIds) addMessage({ channel: 'push', recipient, body: `${title}\n${body}` });
    },
  };
  return { messages, addMessage, smsSender, notifier };
}

export function findVerificationCode(messages: LoggedMessage[], recipient: string): string {
  const body = messages.findLast((message) => message.recipient === recipient)?.body ?? '';
  const [code] = /\b\d{6}\b/.exec(body) ?? [];
  if (!code) throw new Error(`the last message to ${recipient} holds no verification code`);
  return code;
}
