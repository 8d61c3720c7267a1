import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';

import { expect, it } from 'vitest';

import { createWebhookSecret } from '../../test/door/support/startDoorBridge';
import { parseConfig } from './config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://database.example/lintel',
  SECRET_KEY: 'k'.repeat(32),
  PUBLIC_URL: 'https://lintel.example/',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Lintel <no-reply@lintel.example>',
  DOOR_BRIDGE_URL: 'https://bridge.example/commands',
  DOOR_BRIDGE_SECRET: createWebhookSecret(),
  DOOR_EVENT_SECRET: createWebhookSecret(),
};

it('listens on loopback, trusts no proxy and has no SMS webhook by default', () => {
  expect(parseConfig({ ...REQUIRED_SETTINGS, SMS_WEBHOOK_URL: '' })).toEqual({
    ...REQUIRED_SETTINGS,
    PUBLIC_URL: 'https://lintel.example',
    HOST: '127.0.0.1',
    PORT: 3000,
    LOG_LEVEL: 'info',
    SIGN_IN_REQUESTS_PER_IP_PER_HOUR: 60,
  });
});

it.each(Object.keys(REQUIRED_SETTINGS))('has no default for %s', (name) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: undefined })).toThrow(`${name} is not set`);
});

it.each([
  ['DATABASE_URL', 'mysql://user:hunter2@database.example'],
  ['SECRET_KEY', 'changeme'],
  ['PUBLIC_URL', 'https://lintel.example/api'],
  ['PUBLIC_URL', 'lintel.example'],
  ['SMTP_URL', 'mail.example:465'],
  ['MAIL_FROM', 'Lintel'],
  ['DOOR_BRIDGE_URL', 'http://bridge.example'],
  ['DOOR_BRIDGE_URL', 'https://user:hunter2@bridge.example'],
  ['DOOR_BRIDGE_SECRET', 'whsec_c2hvcnQ='],
  ['DOOR_EVENT_SECRET', `whsec_${'!'.repeat(44)}`],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '127.0.0.1, 0.0.0.0/0'],
  ['LOG_LEVEL', 'verbose'],
])('refuses %s=%s without quoting the value', (name, value) => {
  const parseSettings = () => parseConfig({ ...REQUIRED_SETTINGS, [name]: value });

  expect(parseSettings).toThrow(`${name} must be`);
  expect(parseSettings).not.toThrow(value);
});

it('refuses an SMS webhook without its secret', () => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, SMS_WEBHOOK_URL: 'https://sms.example' })).toThrow(
    'SMS_WEBHOOK_URL and SMS_WEBHOOK_SECRET must be set together',
  );
});

it('finds only the secrets missing from .env.example', async () => {
  const environment = parseEnv(await readFile(new URL('../../.env.example', import.meta.url), 'utf8'));

  expect(() => parseConfig(environment)).toThrow(
    'configuration: SECRET_KEY is not set; DOOR_BRIDGE_SECRET is not set; DOOR_EVENT_SECRET is not set. See',
  );
});
