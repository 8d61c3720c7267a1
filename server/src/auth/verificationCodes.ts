import { randomInt } from 'node:crypto';

import { addSeconds, DomainError, type Language, LIMITS } from '@lintel/domain';
import type { FastifyBaseLogger } from 'fastify';

import { SECONDS_PER_DAY } from '../clock';
import type { Dependencies } from '../dependencies';
import { consumeRateLimit, type RateLimit, resetRateLimit } from '../http/rateLimit';
import { describeError } from '../http/sendError';
import { assertAddressReachable, type Message, sendMessage } from '../sendMessage';

const LIFETIME_MINUTES = 10;
const MAX_WRONG_TRIES = 5;
const MAX_CODES_PER_DAY = 10;

const MESSAGE_BUILDERS: Record<Language, (code: string) => Message> = {
  en: (code) => ({
    subject: 'Your Lintel sign-in code',
    body: `${code} is your Lintel sign-in code. It works for ${LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
  }),
  zh: (code) => ({
    subject: '门楣登录验证码',
    body: `【门楣】您的登录验证码是 ${code}，${LIFETIME_MINUTES} 分钟内有效。请勿告诉他人。`,
  }),
};

function getResendLimit(address: string): RateLimit {
  const windowSeconds = LIMITS.verificationCodeResendSeconds;
  return { name: 'sign-in code', subject: address, maxRequestCount: 1, windowSeconds };
}

function getDailyLimit(address: string): RateLimit {
  return {
    name: 'sign-in codes',
    subject: address,
    maxRequestCount: MAX_CODES_PER_DAY,
    windowSeconds: SECONDS_PER_DAY,
  };
}

/** Replaces any earlier code of `address`. */
export async function sendVerificationCode(
  dependencies: Dependencies,
  address: string,
  language: Language,
  logger: FastifyBaseLogger,
): Promise<void> {
  const { database, clock, secrets } = dependencies;
  const now = clock.getNow();
  assertAddressReachable(dependencies, address);
  await consumeRateLimit(database, getResendLimit(address), now);
  await consumeRateLimit(database, getDailyLimit(address), now);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fields = {
    codeHash: secrets.hashText(`${address}:${code}`),
    wrongTryCount: 0,
    expiresAt: addSeconds(now, LIFETIME_MINUTES * 60),
  };
  await database
    .insertInto('verificationCodes')
    .values({ address, ...fields })
    .onConflict((conflict) => conflict.column('address').doUpdateSet(fields))
    .execute();
  try {
    await sendMessage(dependencies, address, MESSAGE_BUILDERS[language](code));
  } catch (error) {
    logger.error({ error: describeError(error) }, 'sign-in code delivery failed');
    await resetRateLimit(database, getResendLimit(address));
    throw new DomainError('delivery_failed', 'the sign-in code could not be delivered');
  }
}

/** Uses up the code of `address`, or throws `wrong_code` or `code_expired`. */
export async function consumeVerificationCode(
  { database, clock, secrets }: Dependencies,
  address: string,
  code: string,
): Promise<void> {
  // The transaction returns the error instead of throwing it, so that a wrong try is committed.
  const error = await database.transaction().execute(async (transaction) => {
    const storedCode = await transaction
      .selectFrom('verificationCodes')
      .selectAll()
      .where('address', '=', address)
      .forUpdate()
      .executeTakeFirst();
    if (!storedCode || storedCode.expiresAt <= clock.getNow() || storedCode.wrongTryCount >= MAX_WRONG_TRIES) {
      return new DomainError(
        'code_expired',
        `no usable code: one lasts ${LIFETIME_MINUTES} minutes, one sign-in or ${MAX_WRONG_TRIES} wrong tries`,
      );
    }
    if (storedCode.codeHash !== secrets.hashText(`${address}:${code}`)) {
      await transaction
        .updateTable('verificationCodes')
        .set({ wrongTryCount: storedCode.wrongTryCount + 1 })
        .where('address', '=', address)
        .execute();
      return new DomainError('wrong_code', 'verificationCode does not match the code that was sent');
    }
    await transaction.deleteFrom('verificationCodes').where('address', '=', address).execute();
    await resetRateLimit(transaction, getResendLimit(address));
    return null;
  });
  if (error) throw error;
}
