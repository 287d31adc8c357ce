import { DAY_MS } from '../src/contract/myanmar-time.js';
import { completeOtp, getWrongCode, requestOtp } from './support/codes.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const countRows = async (table) => (await server.queryRows(`select from ${table}`)).length;

async function requestCode() {
  const { msisdn } = await server.createSubscriber();
  await server.anonymous.post('/auth/otp/request', { msisdn });
}

describe.each([
  { job: 'pruneOtpChallenges', table: 'otp_challenges' },
  { job: 'pruneLimits', table: 'quotas' },
])('$job', ({ job, table }) => {
  beforeEach(requestCode);

  test(`keeps the current rows of ${table}`, async () => {
    const rowCount = await countRows(table);

    await server.runJob(job);

    expect(await countRows(table)).toBe(rowCount);
  });

  test(`deletes the expired rows of ${table}`, async () => {
    expect(await countRows(table)).toBeGreaterThan(0);
    server.clock.advance(DAY_MS);

    await server.runJob(job);

    expect(await countRows(table)).toBe(0);
  });
});

describe('pruneLimits', () => {
  test('deletes an attempt counter that has no failure', async () => {
    const { msisdn } = await server.createSubscriber();
    await completeOtp(server, server.anonymous, { msisdn });

    await server.runJob('pruneLimits');

    expect(await countRows('attempt_counters')).toBe(0);
  });

  test('keeps the count of wrong codes', async () => {
    const { msisdn } = await server.createSubscriber();
    const code = getWrongCode(await requestOtp(server, server.anonymous, { msisdn }));
    await server.anonymous.post('/auth/otp/verify', { msisdn, code });

    await server.runJob('pruneLimits');

    const response = await server.anonymous.post('/auth/otp/verify', { msisdn, code });
    expect(response.body.attemptsLeft).toBe(3);
  });
});
