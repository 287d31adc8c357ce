import { jest } from '@jest/globals';
import { DAY_MS, MINUTE_MS } from '../src/contract/myanmar-time.js';
import { completeOtp, getWrongCode } from './support/codes.js';
import { countOutcomes, runConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const requestCode = (msisdn) => server.anonymous.post('/auth/otp/request', { msisdn });
const verifyCode = (msisdn, code) => server.anonymous.post('/auth/otp/verify', { msisdn, code });

async function startSignIn() {
  const { msisdn } = await server.createSubscriber();
  await requestCode(msisdn).expect(200);
  const code = server.outbox.getLastCode(msisdn);
  return { msisdn, code, wrongCode: getWrongCode(code) };
}

describe('requesting a code', () => {
  test("names the operator of another operator's number", async () => {
    const response = await requestCode('09791230456');

    expect(response.body).toMatchObject({
      code: 'NUMBER_OFF_NET',
      message: expect.stringContaining('ATOM'),
    });
  });

  test('refuses a Seinpan number without a subscription', async () => {
    const response = await requestCode('09659000001');

    expect(response.body.code).toBe('SUBSCRIPTION_NOT_FOUND');
  });

  test('writes the SMS in the language of the request', async () => {
    const { msisdn } = await server.createSubscriber();

    await requestCode(msisdn).set('Accept-Language', 'my');

    expect(server.outbox.listMessagesTo(msisdn).at(-1).text).toContain('အကောင့်ဝင်ရန်');
  });

  test('refuses a resend within 60 seconds', async () => {
    const { msisdn } = await startSignIn();
    server.clock.advance(45_000);

    const response = await requestCode(msisdn);

    expect([response.status, response.body.retryAfter]).toEqual([429, 15]);
  });

  test('refuses the sixth code in an hour', async () => {
    const { msisdn } = await server.createSubscriber();
    const statuses = [];

    for (let index = 0; index < 6; index += 1) {
      statuses.push((await requestCode(msisdn)).status);
      server.clock.advance(MINUTE_MS);
    }

    expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  });

  test('allows an immediate retry after the SMS gateway failed', async () => {
    const { msisdn } = await server.createSubscriber();
    jest.spyOn(server.gateways.sms, 'sendSms').mockRejectedValueOnce(new Error('gateway down'));

    const statuses = [(await requestCode(msisdn)).status, (await requestCode(msisdn)).status];

    expect(statuses).toEqual([503, 200]);
  });
});

describe('verifying a code', () => {
  test('returns a token for that number', async () => {
    const { msisdn, code } = await startSignIn();

    const { body } = await verifyCode(msisdn, code);

    const home = await server.createClient(body.token).get('/home');
    expect(home.body.msisdn).toBe(msisdn);
  });

  test('ignores the token of a session that has ended', async () => {
    const subscriber = await server.createSubscriber();
    await subscriber.post('/auth/sign-out').expect(204);

    const response = await completeOtp(server, subscriber, { msisdn: subscriber.msisdn });

    expect(response.status).toBe(200);
  });

  test('accepts a code once', async () => {
    const { msisdn, code } = await startSignIn();

    const responses = await runConcurrently(5, () => verifyCode(msisdn, code));

    expect(countOutcomes(responses)).toEqual({ OK: 1, OTP_EXPIRED: 4 });
  });

  test('refuses a code after 5 minutes', async () => {
    const { msisdn, code } = await startSignIn();
    server.clock.advance(5 * MINUTE_MS);

    const response = await verifyCode(msisdn, code);

    expect(response.body.code).toBe('OTP_EXPIRED');
  });

  test('compares 5 of 50 concurrent wrong codes', async () => {
    const { msisdn, wrongCode } = await startSignIn();

    const responses = await runConcurrently(50, () => verifyCode(msisdn, wrongCode));

    expect(countOutcomes(responses)).toEqual({ OTP_INCORRECT: 4, OTP_LOCKED: 46 });
    expect(await server.queryRows('select max(failure_count) from attempt_counters')).toEqual([
      { max: 5 },
    ]);
  });

  test('refuses the correct code for 15 minutes after 5 wrong ones', async () => {
    const { msisdn, code, wrongCode } = await startSignIn();
    await runConcurrently(5, () => verifyCode(msisdn, wrongCode));

    const response = await verifyCode(msisdn, code);

    expect([response.status, response.body.retryAfter]).toEqual([423, 900]);
  });

  test('keeps the failure count across a resend', async () => {
    const { msisdn, wrongCode } = await startSignIn();
    await runConcurrently(4, () => verifyCode(msisdn, wrongCode));
    server.clock.advance(MINUTE_MS);
    await requestCode(msisdn);

    const response = await verifyCode(msisdn, wrongCode);

    expect(response.status).toBe(423);
  });

  test('restarts the failure count when the lock ends', async () => {
    const { msisdn, wrongCode } = await startSignIn();
    await runConcurrently(5, () => verifyCode(msisdn, wrongCode));
    server.clock.advance(15 * MINUTE_MS);
    await requestCode(msisdn);

    const response = await verifyCode(msisdn, wrongCode);

    expect(response.body.attemptsLeft).toBe(4);
  });
});

describe('a session', () => {
  test('ends at sign-out', async () => {
    const subscriber = await server.createSubscriber();

    await subscriber.post('/auth/sign-out');

    expect((await subscriber.get('/home')).status).toBe(401);
  });

  test('ends after 90 days', async () => {
    const subscriber = await server.createSubscriber();

    server.clock.advance(90 * DAY_MS);

    expect((await subscriber.get('/home')).status).toBe(401);
  });
});
