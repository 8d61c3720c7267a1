import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { LoggedMessage } from './messageLog';

/** Starts an SMTP server on loopback that delivers nothing and reports each message. */
export async function startSmtpSink(addMessage: (message: LoggedMessage) => void) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      buffer(stream)
        .then((rawMessage) => PostalMime.parse(rawMessage))
        .then(({ text = '' }) => {
          for (const { address } of session.envelope.rcptTo) {
            addMessage({ channel: 'email', recipient: address, body: text.trim() });
          }
          callback();
        }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
