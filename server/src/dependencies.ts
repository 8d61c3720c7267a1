import type { Clock } from './clock';
import type { DoorGateway } from './credentials/DoorGateway';
import type { Database } from './database/connectDatabase';
import type { Secrets } from './secrets';

export interface EmailSender {
  send(recipient: string, subject: string, body: string): Promise<void>;
}

export interface SmsSender {
  /** `recipient` is an E.164 phone number. */
  send(recipient: string, body: string): Promise<void>;
}

export interface Notifier {
  send(userIds: string[], title: string, body: string): Promise<void>;
}

/** Everything that the server takes from outside. An entry point or a test passes it in. */
export interface Dependencies {
  database: Database;
  clock: Clock;
  secrets: Secrets;
  emailSender: EmailSender;
  /** Null where the operator has attached no SMS provider. */
  smsSender: SmsSender | null;
  notifier: Notifier;
  doorGateway: DoorGateway;
  /** The Standard Webhooks secret that signs reader events. */
  doorEventSecret: string;
  /** The origin at which tenants' browsers reach this server, without a trailing slash. */
  publicUrl: string;
  signInRequestsPerIpPerHour: number;
}
