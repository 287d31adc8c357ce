import { sql } from 'drizzle-orm';
import { linkNumber } from '../dev/factories/links.js';
import { recordSimSwap } from '../src/modules/subscriptions/subscriptions.service.js';
import { runTransaction } from '../src/shared/db/database.js';
import { completeOtp, requestOtp } from './support/codes.js';
import { useTestServer } from './support/test-server.js';
import { waitUntil } from './support/wait-until.js';

const server = useTestServer();
let network;

beforeAll(async () => {
  network = await server.createStaffClient('network');
});

const swapSim = (msisdn) => network.post(`/network/subscribers/${msisdn}/sim-swaps`);
const terminate = (msisdn) => network.delete(`/network/subscribers/${msisdn}`);

function provision(msisdn) {
  const activatedAt = server.clock.now();
  return network.put(`/network/subscribers/${msisdn}`, { activatedAt }).expect(200);
}

async function signIn(msisdn) {
  const { body } = await completeOtp(server, server.anonymous, { msisdn });
  return server.createClient(body.token);
}

async function hasBlockedStatement() {
  const rows = await server.queryRows(sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
  return rows.length > 0;
}

/** Starts `request` while a SIM swap is uncommitted, and resolves to its response. */
async function sendDuringSimSwap(msisdn, request) {
  let response;
  await runTransaction(server.context, async (context) => {
    await recordSimSwap(context, msisdn);
    response = Promise.resolve(request);
    await waitUntil(hasBlockedStatement);
  });
  return response;
}

describe.each([
  ['a SIM swap', swapSim],
  ['a termination', terminate],
])('%s', (_, reportEvent) => {
  test('revokes the sessions of that number only', async () => {
    const subscriber = await server.createSubscriber();
    const stranger = await server.createSubscriber();

    await reportEvent(subscriber.msisdn).expect(204);

    expect((await subscriber.get('/home')).status).toBe(401);
    expect((await stranger.get('/home')).status).toBe(200);
  });

  test('revokes the links to the number', async () => {
    const owner = await server.createSubscriber();
    const holder = await server.createSubscriber();
    await linkNumber(server.context, owner, holder, 'Mum');

    await reportEvent(holder.msisdn);

    expect((await owner.get('/home', { msisdn: holder.msisdn })).status).toBe(403);
  });

  test('invalidates a code that the old SIM received', async () => {
    const { msisdn } = await server.createSubscriber();
    const code = await requestOtp(server, server.anonymous, { msisdn });

    await reportEvent(msisdn);

    await provision(msisdn);
    const response = await server.anonymous.post('/auth/otp/verify', { msisdn, code });
    expect(response.body.code).toBe('OTP_EXPIRED');
  });

  test('is refused for a number without a subscription', async () => {
    const response = await reportEvent('+959659000001');

    expect(response.body.code).toBe('SUBSCRIPTION_NOT_FOUND');
  });
});

test.each(['signIn', 'linkAccount'])(
  "the old SIM's %s code is refused while the swap is being recorded",
  async (purpose) => {
    const requester = await server.createSubscriber();
    const { msisdn } = await server.createSubscriber();
    const code = await requestOtp(server, requester, { msisdn, purpose });

    const response = await sendDuringSimSwap(
      msisdn,
      requester.post('/auth/otp/verify', { msisdn, purpose, code }),
    );

    expect(response.body.code).toBe('OTP_EXPIRED');
  },
);

test('after a SIM swap, the holder signs in to the same balance', async () => {
  const { msisdn } = await server.createSubscriber({ mainMMK: 5000 });
  await swapSim(msisdn);

  const client = await signIn(msisdn);

  expect((await client.get('/home')).body.balance.mainMMK).toBe(5000);
});

describe('after a termination', () => {
  test('the number does not sign in', async () => {
    const { msisdn } = await server.createSubscriber();
    await terminate(msisdn);

    const response = await server.anonymous.post('/auth/otp/request', { msisdn });

    expect(response.body.code).toBe('SUBSCRIPTION_NOT_FOUND');
  });

  test('the next holder starts empty', async () => {
    const { msisdn } = await server.createSubscriber({ name: 'Thiri', mainMMK: 5000 });
    await terminate(msisdn);
    await provision(msisdn);

    const client = await signIn(msisdn);

    const { body } = await client.get('/home');
    expect(body).toMatchObject({ userName: null, balance: { mainMMK: 0 } });
  });

  test('the number manages no other number', async () => {
    const owner = await server.createSubscriber();
    const holder = await server.createSubscriber();
    await linkNumber(server.context, owner, holder, 'Mum');

    await terminate(owner.msisdn);

    expect((await holder.get('/managers')).body.items).toEqual([]);
  });

  test('the number is no longer an alternate number', async () => {
    const subscriber = await server.createSubscriber();
    const { msisdn } = await server.createSubscriber();
    await completeOtp(server, subscriber, { msisdn, purpose: 'altNumber' });

    await terminate(msisdn);

    expect((await subscriber.get('/me')).body.altNumbers).toEqual([]);
  });
});
