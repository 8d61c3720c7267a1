import { systemClock } from '../clock';
import type { Config } from '../config';
import type { Database } from '../database/connectDatabase';
import type { Dependencies, SmsSender } from '../dependencies';
import { createSecrets } from '../secrets';
import { createHttpDoorGateway } from './httpDoorGateway';
import { createMessageNotifier } from './messageNotifier';
import { createSmtpEmailSender } from './smtpEmailSender';
import { createWebhookSmsSender } from './webhookSmsSender';

function createSmsSender({ SMS_WEBHOOK_URL: url, SMS_WEBHOOK_SECRET: secret }: Config): SmsSender | null {
  return url && secret ? createWebhookSmsSender({ url, secret }) : null;
}

export function createProductionDependencies(config: Config, database: Database): Dependencies {
  const emailSender = createSmtpEmailSender(config.SMTP_URL, config.MAIL_FROM);
  const smsSender = createSmsSender(config);
  return {
    database,
    clock: systemClock,
    secrets: createSecrets(config.SECRET_KEY),
    emailSender,
    smsSender,
    notifier: createMessageNotifier({ database, emailSender, smsSender }),
    doorGateway: createHttpDoorGateway({ url: config.DOOR_BRIDGE_URL, secret: config.DOOR_BRIDGE_SECRET }),
    doorEventSecret: config.DOOR_EVENT_SECRET,
    publicUrl: config.PUBLIC_URL,
    signInRequestsPerIpPerHour: config.SIGN_IN_REQUESTS_PER_IP_PER_HOUR,
  };
}
