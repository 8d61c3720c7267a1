import { hash } from 'node:crypto';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { findVerificationCode } from '../../../dev/server/messageLog';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { createEmailAddress, createTestClient, signIn } from '../../../test/support/testClient';
import { SECONDS_PER_HOUR } from '../clock';
import { createServer } from '../createServer';

const server = setUpTestServer();

function requestCode(body) {
  return createTestClient(server.url).http.post('/auth/code', body);
}

function verifyCode(email, verificationCode) {
  return createTestClient(server.url).http.post('/auth/verify', { email, verificationCode });
}

async function sendCode(email = createEmailAddress()) {
  await requestCode({ email });
  const code = findVerificationCode(server.messages, email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function runConcurrently(requestCount, sendRequest) {
  return Promise.all(Array.from({ length: requestCount }, sendRequest));
}

/** A second server on the same database. */
function createServerWith(overrides) {
  const app = createServer({ ...server.dependencies, ...overrides });
  onTestFinished(() => app.close());
  return app;
}

describe('POST /auth/code', () => {
  it.each([
    ['en', /^\d{6} is your Lintel sign-in code/],
    ['zh', /登录验证码是 \d{6}/],
  ])('delivers a code in %s over SMTP', async (language, expectedBody) => {
    const email = createEmailAddress();

    await requestCode({ email, language });

    expect(server.messages.at(-1)).toEqual({
      channel: 'email',
      recipient: email,
      body: expect.stringMatching(expectedBody),
    });
  });

  it('sends an SMS to the E.164 form of a phone number', async () => {
    await requestCode({ phone: '138-0013-8000' });

    expect(server.messages.at(-1)).toMatchObject({ channel: 'sms', recipient: '+8613800138000' });
  });

  it('answers 204 whether or not the account exists', async () => {
    const { session } = await signIn(server.url);

    const responses = [
      await requestCode({ email: session.address }),
      await requestCode({ email: createEmailAddress() }),
    ];

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  });

  it.each([{}, { email: 'lin@example.com', phone: '13800138000' }, { email: 'lin' }, { phone: '138' }])(
    'refuses %o',
    async (body) => {
      expect((await requestCode(body)).status).toBe(400);
    },
  );

  it('refuses a resend within 60 s and says when to retry', async () => {
    const { email } = await sendCode();
    server.advanceTime(59);

    expect((await requestCode({ email })).data).toMatchObject({ errorCode: 'rate_limited', retryAfterSeconds: 1 });
  });

  it('sends one code for concurrent requests', async () => {
    const email = createEmailAddress();

    await runConcurrently(20, () => requestCode({ email }));

    expect(server.messages.filter(({ recipient }) => recipient === email)).toHaveLength(1);
  });

  it('refuses the 11th code of a day for one address', async () => {
    const email = createEmailAddress();
    const statuses = [];

    for (let count = 0; count < 11; count += 1) {
      statuses.push((await requestCode({ email })).status);
      server.advanceTime(60);
    }

    expect(statuses).toEqual([...Array(10).fill(204), 429]);
  });

  it('allows an immediate retry after a failed delivery', async () => {
    const email = createEmailAddress();
    vi.spyOn(server.dependencies.emailSender, 'send').mockRejectedValueOnce(new Error('SMTP connection refused'));

    expect((await requestCode({ email })).data.errorCode).toBe('delivery_failed');
    expect((await requestCode({ email })).status).toBe(204);
  });

  it('refuses a phone number when the server has no SMS provider', async () => {
    const app = createServerWith({ smsSender: null });

    const response = await app.inject({ method: 'POST', url: '/auth/code', body: { phone: '13900139000' } });

    expect(response.json().errorCode).toBe('sms_unavailable');
  });

  it('stores neither the code nor its unkeyed hash', async () => {
    const { email, code } = await sendCode();

    const row = await server.database
      .selectFrom('verificationCodes')
      .selectAll()
      .where('address', '=', email)
      .executeTakeFirstOrThrow();

    expect([code, hash('sha256', code, 'base64url'), hash('sha256', `${email}:${code}`, 'base64url')]).not.toContain(
      row.codeHash,
    );
  });
});

describe('POST /auth/verify', () => {
  it('answers 401 for a wrong code', async () => {
    const { email, wrongCode } = await sendCode();

    expect(await verifyCode(email, wrongCode)).toMatchObject({ status: 401, data: { errorCode: 'wrong_code' } });
  });

  it('refuses the code of another address', async () => {
    const { code } = await sendCode();

    expect((await verifyCode(createEmailAddress(), code)).status).toBe(401);
  });

  it('compares e-mail addresses without case', async () => {
    const { email, code } = await sendCode();

    expect((await verifyCode(email.toUpperCase(), code)).data.address).toBe(email);
  });

  it.each([
    [599, 200],
    [600, 401],
  ])('answers a code that is %i s old with %i', async (secondCount, expectedStatus) => {
    const { email, code } = await sendCode();
    server.advanceTime(secondCount);

    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('answers the right code after %i wrong tries with %i', async (tryCount, expectedStatus) => {
    const { email, code, wrongCode } = await sendCode();
    await runConcurrently(tryCount, () => verifyCode(email, wrongCode));

    expect((await verifyCode(email, code)).status).toBe(expectedStatus);
  });

  it('compares only 5 of 50 concurrent guesses', async () => {
    const { email, wrongCode } = await sendCode();

    const responses = await runConcurrently(50, () => verifyCode(email, wrongCode));

    expect(responses.filter(({ data }) => data.errorCode === 'wrong_code')).toHaveLength(5);
    expect(responses.filter(({ data }) => data.errorCode === 'code_expired')).toHaveLength(45);
  });

  it('issues one token for concurrent uses of one code', async () => {
    const { email, code } = await sendCode();

    const responses = await runConcurrently(10, () => verifyCode(email, code));

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(1);
  });
});

describe('the sign-in limit per IP', () => {
  function guessCode(app, remoteAddress, headers = {}) {
    const body = { email: createEmailAddress(), verificationCode: '000000' };
    return app.inject({ method: 'POST', url: '/auth/verify', remoteAddress, headers, body });
  }

  async function exhaustLimit(remoteAddress) {
    const app = createServerWith({ signInRequestsPerIpPerHour: 3 });
    const responses = await runConcurrently(10, () => guessCode(app, remoteAddress));
    return { app, responses };
  }

  it('holds under concurrent requests', async () => {
    const { responses } = await exhaustLimit('192.0.2.1');

    expect(responses.filter(({ statusCode }) => statusCode === 429)).toHaveLength(7);
  });

  it('covers requests for a code', async () => {
    const { app } = await exhaustLimit('192.0.2.2');

    const response = await app.inject({
      method: 'POST',
      url: '/auth/code',
      remoteAddress: '192.0.2.2',
      body: { email: createEmailAddress() },
    });

    expect(response.statusCode).toBe(429);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const { app } = await exhaustLimit('192.0.2.3');

    expect((await guessCode(app, '192.0.2.3', { 'x-forwarded-for': '192.0.2.99' })).statusCode).toBe(429);
  });

  it('does not affect another IP', async () => {
    const { app } = await exhaustLimit('192.0.2.4');

    expect((await guessCode(app, '192.0.2.5')).statusCode).toBe(401);
  });

  it('ends after an hour', async () => {
    const { app } = await exhaustLimit('192.0.2.6');
    server.advanceTime(SECONDS_PER_HOUR);

    expect((await guessCode(app, '192.0.2.6')).statusCode).toBe(401);
  });
});
