import { PARTNER_REWARDS } from '../dev/data/rewards.js';
import { addSpending } from '../dev/factories/loyalty.js';
import { DAY_MS } from '../src/contract/myanmar-time.js';
import { rewardImportRow } from '../src/modules/rewards/rewards.dto.js';
import { saveRewards } from '../src/modules/rewards/rewards.service.js';
import { countOutcomes, runConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const TEA_SHOP = PARTNER_REWARDS.find((reward) => reward.id === 'tea-shop');

beforeEach(() =>
  saveRewards(
    server.context,
    PARTNER_REWARDS.map((reward) => ({ ...reward, isActive: true })),
  ),
);

async function createSilverSubscriber() {
  const subscriber = await server.createSubscriber();
  await addSpending(server.context, subscriber, 30_000);
  return subscriber;
}

const sendClaim = (subscriber, rewardId = TEA_SHOP.id) =>
  subscriber.post('/rewards/claims', { rewardId });

async function createClaim() {
  const subscriber = await createSilverSubscriber();
  return { subscriber, code: (await sendClaim(subscriber)).body.code };
}

async function sendRedemption(code) {
  const agent = await server.createStaffClient('agent');
  return agent.post('/admin/reward-redemptions', { code });
}

describe('the reward list', () => {
  test("unlocks only the rewards of the subscriber's tier", async () => {
    const subscriber = await createSilverSubscriber();

    const { items } = (await subscriber.get('/rewards')).body;

    const unlockedIds = items.filter((reward) => reward.isUnlocked).map((reward) => reward.id);
    expect(unlockedIds).toEqual(['pharmacy', 'tea-shop', 'bookshop']);
  });

  test("shows this month's claim on its reward", async () => {
    const { subscriber, code } = await createClaim();

    const { items } = (await subscriber.get('/rewards')).body;

    expect(items.filter((reward) => reward.claim)).toMatchObject([
      { id: TEA_SHOP.id, claim: { code, status: 'active' } },
    ]);
  });
});

describe('a claim', () => {
  test('above the own tier is refused', async () => {
    const response = await sendClaim(await createSilverSubscriber(), 'cinema');

    expect([response.status, response.body.code]).toEqual([403, 'REWARD_TIER_TOO_LOW']);
  });

  test('of a withdrawn reward is refused', async () => {
    await saveRewards(server.context, [{ ...TEA_SHOP, isActive: false }]);

    const response = await sendClaim(await createSilverSubscriber());

    expect([response.status, response.body.code]).toEqual([404, 'REWARD_NOT_FOUND']);
  });

  test('sent 50 times at once yields one code', async () => {
    const subscriber = await createSilverSubscriber();

    const responses = await runConcurrently(50, () => sendClaim(subscriber));

    const { items } = (await subscriber.get('/rewards/claims')).body;
    expect(items).toHaveLength(1);
    expect(new Set(responses.map(({ body }) => body.code))).toEqual(new Set([items[0].code]));
  });

  test.each([
    ['2027-01-31T17:29:59Z', 1],
    ['2027-01-31T17:30:00Z', 2],
  ])('repeated at %s leaves %i claims', async (time, expectedCount) => {
    const { subscriber } = await createClaim();
    server.clock.set(time);

    await sendClaim(subscriber);

    expect((await subscriber.get('/rewards/claims')).body.items).toHaveLength(expectedCount);
  });

  test('keeps its discount when the reward changes', async () => {
    const { code } = await createClaim();
    await saveRewards(server.context, [{ ...TEA_SHOP, discountPercent: 2, isActive: false }]);

    const response = await sendRedemption(code);

    expect(response.body.discountPercent).toBe(TEA_SHOP.discountPercent);
  });

  test('is pruned 90 days after it expires', async () => {
    const { code } = await createClaim();
    server.clock.advance(120 * DAY_MS);

    await server.runJob('pruneRewardClaims');

    expect((await sendRedemption(code)).body.code).toBe('CLAIM_NOT_FOUND');
  });
});

describe('a redemption', () => {
  test('marks the claim as redeemed for the subscriber', async () => {
    const { subscriber, code } = await createClaim();

    await sendRedemption(code);

    expect((await subscriber.get('/rewards/claims')).body.items[0].status).toBe('redeemed');
  });

  test('accepts the code in lower case and in groups', async () => {
    const { code } = await createClaim();

    const response = await sendRedemption(`${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase());

    expect(response.body).toMatchObject({ code, partnerName: TEA_SHOP.partnerName });
  });

  test('sent 50 times at once succeeds once', async () => {
    const { code } = await createClaim();
    const agent = await server.createStaffClient('agent');

    const responses = await runConcurrently(50, () =>
      agent.post('/admin/reward-redemptions', { code }),
    );

    expect(countOutcomes(responses)).toEqual({ OK: 1, CLAIM_REDEEMED: 49 });
  });

  test('is refused 30 days after the claim', async () => {
    const { code } = await createClaim();
    server.clock.advance(30 * DAY_MS);

    expect((await sendRedemption(code)).body.code).toBe('CLAIM_EXPIRED');
  });
});

describe('an import row', () => {
  const cells = { ...TEA_SHOP, discountPercent: '10' };

  test('takes a percent sign, Myanmar digits and any letter case', () => {
    const row = rewardImportRow.parse({ ...cells, discountPercent: '၁၅%', tierRequired: 'Gold' });

    expect(row).toMatchObject({ discountPercent: 15, tierRequired: 'gold', isActive: true });
  });

  test.each([
    ['discountPercent', '101'],
    ['tierRequired', 'none'],
    ['category', 'cars'],
  ])('is refused if %s is %s', (column, text) => {
    const { error } = rewardImportRow.safeParse({ ...cells, [column]: text });

    expect(error.issues).toMatchObject([{ path: [column] }]);
  });
});
