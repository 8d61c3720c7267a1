import { z } from 'zod';

import { StartupError } from './StartupError';

const MIN_SECRET_KEY_LENGTH = 32;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** `expected` completes the sentence "NAME must be". No message quotes the value, which may be a secret. */
function defineSetting(expected: string, isValid: (text: string) => boolean) {
  return z.string('is not set').refine(isValid, `must be ${expected}`);
}

function defineInteger(minimum: number, maximum: number) {
  const isInRange = (text: string) => /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum;
  return defineSetting(`an integer from ${minimum} to ${maximum}`, isInRange).transform(Number);
}

function hasProtocol(text: string, ...protocols: string[]): boolean {
  return URL.canParse(text) && protocols.includes(new URL(text).protocol);
}

function isSecureUrl(text: string): boolean {
  if (!hasProtocol(text, 'http:', 'https:')) return false;
  const { protocol, hostname, username, password } = new URL(text);
  // fetch refuses a URL with credentials, and quotes it in the error.
  return !username && !password && (protocol === 'https:' || LOOPBACK_HOSTNAMES.includes(hostname));
}

function isSecureOrigin(text: string): boolean {
  return isSecureUrl(text) && new URL(text).href === `${new URL(text).origin}/`;
}

function splitList(text: string): string[] {
  return text.split(',').map((item) => item.trim());
}

const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

/** A range with the prefix length 0 would let every client choose its own address. */
function isProxyList(text: string): boolean {
  return splitList(text).every((range) => addressRangeSchema.safeParse(range).success && !range.endsWith('/0'));
}

const webhookUrlSchema = defineSetting('an https:// URL without credentials (http:// on loopback)', isSecureUrl);
const webhookSecretSchema = defineSetting('whsec_ followed by at least 24 bytes in base64', (text) =>
  /^whsec_([A-Za-z\d+/]{4}){8,}([A-Za-z\d+/]{2}==|[A-Za-z\d+/]{3}=)?$/.test(text),
);

const configSchema = z
  .object({
    DATABASE_URL: defineSetting('a postgres:// URL', (text) => hasProtocol(text, 'postgres:', 'postgresql:')),
    SECRET_KEY: defineSetting(
      `at least ${MIN_SECRET_KEY_LENGTH} characters long`,
      (text) => text.length >= MIN_SECRET_KEY_LENGTH,
    ),
    PUBLIC_URL: defineSetting('an https:// origin without a path (http:// on loopback)', isSecureOrigin).transform(
      (text) => new URL(text).origin,
    ),
    SMTP_URL: defineSetting('an smtp:// or smtps:// URL', (text) => hasProtocol(text, 'smtp:', 'smtps:')),
    MAIL_FROM: defineSetting('an e-mail address', (text) => /\S@\S/.test(text)),
    DOOR_BRIDGE_URL: webhookUrlSchema,
    DOOR_BRIDGE_SECRET: webhookSecretSchema,
    DOOR_EVENT_SECRET: webhookSecretSchema,
    SMS_WEBHOOK_URL: webhookUrlSchema.optional(),
    SMS_WEBHOOK_SECRET: webhookSecretSchema.optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: defineInteger(0, 65_535).default(3000),
    TRUSTED_PROXIES: defineSetting('comma-separated IP addresses or CIDR ranges other than /0', isProxyList)
      .transform(splitList)
      .optional(),
    LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
    SIGN_IN_REQUESTS_PER_IP_PER_HOUR: defineInteger(1, 1_000_000).default(60),
  })
  .refine((config) => Boolean(config.SMS_WEBHOOK_URL) === Boolean(config.SMS_WEBHOOK_SECRET), {
    path: ['SMS_WEBHOOK_URL'],
    error: 'and SMS_WEBHOOK_SECRET must be set together',
  });

export type Config = z.output<typeof configSchema>;

/** An empty variable counts as not set. Throws one StartupError that names every invalid setting. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const result = configSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (result.success) return result.data;
  const descriptions = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new StartupError(`Invalid configuration: ${descriptions.join('; ')}. See docs/deployment.md.`);
}
