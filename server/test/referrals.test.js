import { addSpending, createReferee } from '../dev/factories/loyalty.js';
import { DAY_MS } from '../src/contract/myanmar-time.js';
import { terminateSubscription } from '../src/modules/subscriptions/subscriptions.service.js';
import { completeOtp } from './support/codes.js';
import { countOutcomes, runConcurrently } from './support/concurrency.js';
import { buildPackOrder } from './support/orders.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const getCode = async (subscriber) => (await subscriber.get('/me')).body.referralCode;
const getSummary = async (subscriber) => (await subscriber.get('/referrals/summary')).body;
const getDataMB = async (subscriber) => (await subscriber.getBalance()).dataMB;
const enterCode = async (referee, referrer) =>
  referee.post('/referrals', { code: await getCode(referrer) });

async function createSubscribers(refereeOptions) {
  return {
    referrer: await server.createSubscriber(),
    referee: await server.createSubscriber(refereeOptions),
  };
}

async function createReferral(refereeOptions) {
  const { referrer, referee } = await createSubscribers(refereeOptions);
  await enterCode(referee, referrer);
  return { referrer, referee };
}

async function spendAndSettle(subscriber, amountMMK) {
  await addSpending(server.context, subscriber, amountMMK);
  await server.runQueuedJobs();
}

describe('entering a code', () => {
  test('lists the friend as pending, with a masked number', async () => {
    const { referrer } = await createReferral({ msisdn: '+959650246813' });

    const { items } = (await referrer.get('/referrals')).body;

    expect(items).toMatchObject([{ refereeMsisdn: '09 ••• ••• 813', status: 'pending' }]);
  });

  test('ignores letter case and spaces', async () => {
    const { referrer, referee } = await createSubscribers();
    const code = ` ${(await getCode(referrer)).toLowerCase()} `;

    const response = await referee.post('/referrals', { code });

    expect(response.body.ownReferral).toEqual({ status: 'pending', spentMMK: 0 });
  });

  test('succeeds again with the same code', async () => {
    const { referrer, referee } = await createReferral();

    const response = await enterCode(referee, referrer);

    expect([response.status, (await getSummary(referrer)).friendCount]).toEqual([200, 1]);
  });

  test('succeeds for one of 10 codes sent at once', async () => {
    const referee = await server.createSubscriber();
    const referrers = await runConcurrently(10, () => server.createSubscriber());

    const responses = await runConcurrently(10, (index) => enterCode(referee, referrers[index]));

    expect(countOutcomes(responses)).toEqual({ OK: 1, REFERRAL_ALREADY_ENTERED: 9 });
  });

  test('is refused for the own code', async () => {
    const subscriber = await server.createSubscriber();

    expect((await enterCode(subscriber, subscriber)).body.code).toBe('REFERRAL_CODE_OWN');
  });

  test('is refused for an unknown code', async () => {
    const subscriber = await server.createSubscriber();

    const response = await subscriber.post('/referrals', { code: '0000000' });

    expect(response.body.code).toBe('REFERRAL_CODE_NOT_FOUND');
  });

  test('is refused for the code of a terminated number', async () => {
    const { referrer, referee } = await createSubscribers();
    const code = await getCode(referrer);
    await terminateSubscription(server.context, referrer.msisdn);

    const response = await referee.post('/referrals', { code });

    expect(response.body.code).toBe('REFERRAL_CODE_NOT_FOUND');
  });

  test('is refused 7 days after the first sign-in', async () => {
    const { referrer, referee } = await createSubscribers();
    server.clock.advance(7 * DAY_MS);

    expect((await enterCode(referee, referrer)).body.code).toBe('REFERRAL_ENTRY_CLOSED');
  });

  test('is not reopened by a new account on the same subscription', async () => {
    const subscriber = await server.createSubscriber();
    server.clock.advance(7 * DAY_MS);
    const { msisdn } = subscriber;
    await subscriber.post('/me/deletion/code').expect(200);
    await subscriber.post('/me/deletion', { code: server.outbox.getLastCode(msisdn) }).expect(204);

    const { body } = await completeOtp(server, server.anonymous, { msisdn });

    expect((await getSummary(server.createClient(body.token))).entryDeadline).toBeNull();
  });
});

describe('the reward', () => {
  test('is not granted below 3,000 MMK', async () => {
    const { referrer, referee } = await createReferral();

    await spendAndSettle(referee, 2999);

    expect([await getDataMB(referrer), await getDataMB(referee)]).toEqual([0, 0]);
  });

  test('gives both 500 MB when packs reach 3,000 MMK', async () => {
    const { referrer, referee } = await createReferral({ mainMMK: 7000 });

    await referee.pay('/packs/purchase', buildPackOrder('talk-120'));
    await referee.pay('/packs/purchase', buildPackOrder('talk-120'));
    await server.runQueuedJobs();

    expect([await getDataMB(referrer), await getDataMB(referee)]).toEqual([500, 500]);
  });

  test('counts spending from before the code was entered', async () => {
    const { referrer, referee } = await createSubscribers();
    await addSpending(server.context, referee, 3000);

    await enterCode(referee, referrer);
    await server.runQueuedJobs();

    expect((await getSummary(referee)).ownReferral.status).toBe('rewarded');
  });

  test('is granted once when several jobs are queued', async () => {
    const { referrer, referee } = await createReferral();
    await addSpending(server.context, referee, 3000);

    await spendAndSettle(referee, 3000);

    expect(await getDataMB(referrer)).toBe(500);
  });

  test('is announced in the inbox', async () => {
    const { referrer, referee } = await createReferral();

    await spendAndSettle(referee, 3000);

    const { items } = (await referrer.get('/inbox')).body;
    expect(items).toMatchObject([{ type: 'prize', link: 'seinpan://invite' }]);
  });

  test("reaches the referee although the referrer's number has ended", async () => {
    const { referrer, referee } = await createReferral();
    await terminateSubscription(server.context, referrer.msisdn);

    await spendAndSettle(referee, 3000);

    expect(await getDataMB(referee)).toBe(500);
  });
});

describe('the monthly limit', () => {
  async function rewardFriendsAtOnce(referrer, friendCount) {
    await runConcurrently(friendCount, async () =>
      addSpending(server.context, await createReferee(server.context, referrer), 3000),
    );
    const { items } = (await referrer.get('/referrals')).body;
    await Promise.all(items.map(({ id }) => server.runJob('rewardReferral', { referralId: id })));
  }

  test('stops the referrer at 10 rewards', async () => {
    const referrer = await server.createSubscriber();

    await rewardFriendsAtOnce(referrer, 13);

    expect(await getDataMB(referrer)).toBe(5000);
  });

  test('does not stop the referee', async () => {
    const { referrer, referee } = await createReferral();
    await rewardFriendsAtOnce(referrer, 10);

    await spendAndSettle(referee, 3000);

    expect(await getDataMB(referee)).toBe(500);
  });

  test('starts again in the next month', async () => {
    const referrer = await server.createSubscriber();
    await rewardFriendsAtOnce(referrer, 10);
    server.clock.set('2027-01-31T17:30:00Z');

    await rewardFriendsAtOnce(referrer, 1);

    expect(await getSummary(referrer)).toMatchObject({ earnedDataMB: 5500, monthRewardCount: 1 });
  });
});
