import { createTransport } from 'nodemailer';

import type { EmailSender } from '../dependencies';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpEmailSender(smtpUrl: string, fromAddress: string): EmailSender {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(recipient, subject, body) {
      await transport.sendMail({ from: fromAddress, to: recipient, subject, text: body });
    },
  };
}
