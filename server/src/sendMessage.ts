import { DomainError, isEmailAddress } from '@lintel/domain';

import type { Dependencies } from './dependencies';

export interface Message {
  /** Used by e-mail only. */
  subject: string;
  body: string;
}

type Senders = Pick<Dependencies, 'emailSender' | 'smsSender'>;

export function assertAddressReachable({ smsSender }: Senders, address: string): void {
  if (!isEmailAddress(address) && !smsSender) {
    throw new DomainError('sms_unavailable', 'this server has no SMS provider; use email');
  }
}

/** Sends by e-mail or SMS, whichever `address` is. */
export async function sendMessage(senders: Senders, address: string, { subject, body }: Message): Promise<void> {
  assertAddressReachable(senders, address);
  if (isEmailAddress(address)) await senders.emailSender.send(address, subject, body);
  else await senders.smsSender?.send(address, body);
}
