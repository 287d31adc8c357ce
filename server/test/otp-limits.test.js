import { getWrongCode, requestOtp } from './support/codes.js';
import { countOutcomes, runConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/test-server.js';

const IP_LIMIT = { OTP_REQUESTS_PER_IP_PER_HOUR: '2' };

/** Requests codes for three numbers, each with another address in X-Forwarded-For. */
function requestForwardedCodes(server) {
  return runConcurrently(3, async (index) => {
    const { msisdn } = await server.createSubscriber();
    return server.anonymous
      .post('/auth/otp/request', { msisdn })
      .set('X-Forwarded-For', `203.0.113.${index + 1}`);
  });
}

describe('without TRUSTED_PROXIES', () => {
  const server = useTestServer(IP_LIMIT);

  test('X-Forwarded-For does not escape the limit per IP address', async () => {
    const responses = await requestForwardedCodes(server);

    expect(countOutcomes(responses)).toEqual({ OK: 2, TOO_MANY_REQUESTS: 1 });
  });
});

describe('behind a proxy in TRUSTED_PROXIES', () => {
  const server = useTestServer({ ...IP_LIMIT, TRUSTED_PROXIES: '127.0.0.1' });

  test('each forwarded address has its own limit', async () => {
    const responses = await requestForwardedCodes(server);

    expect(countOutcomes(responses)).toEqual({ OK: 3 });
  });
});

describe("a stranger's five wrong codes", () => {
  const server = useTestServer();

  async function lockCodeEntry(client, target) {
    const code = getWrongCode(await requestOtp(server, client, target));
    await runConcurrently(4, () => client.post('/auth/otp/verify', { ...target, code }));
    await client.post('/auth/otp/verify', { ...target, code }).expect(423);
  }

  test('do not lock another purpose', async () => {
    const holder = await server.createSubscriber();
    await lockCodeEntry(server.anonymous, { msisdn: holder.msisdn });

    const response = await holder.post('/me/deletion/code');

    expect(response.status).toBe(200);
  });

  test('do not lock another requester', async () => {
    const { msisdn } = await server.createSubscriber();
    const target = { msisdn, purpose: 'linkAccount' };
    await lockCodeEntry(await server.createSubscriber(), target);
    const relative = await server.createSubscriber();

    const response = await relative.post('/auth/otp/request', target);

    expect(response.status).toBe(200);
  });
});
