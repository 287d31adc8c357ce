import { SEINPAN_PACKS } from '../dev/data/packs.js';
import { linkNumber } from '../dev/factories/links.js';
import { createOffer } from '../dev/factories/offers.js';
import { createWallet, TEST_WALLET_PIN } from '../dev/factories/wallets.js';
import { savePacks } from '../src/modules/packs/catalog.service.js';
import { countOutcomes, runConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
const OFFERED_PACK = { ...SEINPAN_PACKS['monthly-5'], isActive: true };

beforeEach(() => savePacks(server.context, [OFFERED_PACK]));

async function createOfferHolder({ mainMMK = 20_000 } = {}) {
  const holder = await server.createSubscriber({ mainMMK });
  const draft = { packId: OFFERED_PACK.id, priceMMK: 3900 };
  const offer = await createOffer(server.context, holder.subscriptionId, draft);
  const order = { offerId: offer.id, paymentSource: 'main', expectedPriceMMK: 3900 };
  return { holder, offer, order };
}

const listHomeOffers = async (client, query) => (await client.get('/home', query)).body.offers;

describe('Home', () => {
  test('shows the offer with its regular price and an expiry at midnight in Myanmar', async () => {
    const { holder } = await createOfferHolder();

    expect(await listHomeOffers(holder)).toMatchObject([
      { priceMMK: 3900, pack: { priceMMK: 5500 }, expiresAt: '2027-01-13T17:30:00.000Z' },
    ]);
  });

  test("hides a linked number's offers", async () => {
    const { holder } = await createOfferHolder();
    const owner = await server.createSubscriber();
    await linkNumber(server.context, owner, holder, 'Mother');

    expect(await listHomeOffers(owner, { msisdn: holder.msisdn })).toEqual([]);
  });

  test.each([
    ['is withdrawn', { isActive: false }],
    ['moves to another operator', { operator: 'MPT' }],
    ['costs no more than the offer', { priceMMK: 3900 }],
  ])('hides an offer whose pack %s', async (_, packChange) => {
    const { holder } = await createOfferHolder();

    await savePacks(server.context, [{ ...OFFERED_PACK, ...packChange }]);

    expect(await listHomeOffers(holder)).toEqual([]);
  });
});

describe('an offer', () => {
  test('sells its pack at the offer price', async () => {
    const { holder, order } = await createOfferHolder();

    await holder.pay('/packs/purchase', order).expect(200);

    expect(await holder.getBalance()).toMatchObject({ mainMMK: 16_100, dataMB: 5000 });
  });

  test('can be paid from the wallet', async () => {
    const { holder, order } = await createOfferHolder();
    await createWallet(server.context, holder, { balanceMMK: 5000 });

    const response = await holder.pay('/packs/purchase', {
      ...order,
      paymentSource: 'wallet',
      walletPin: TEST_WALLET_PIN,
    });

    expect(response.body.walletBalanceMMK).toBe(1100);
  });

  test('is used once under concurrency', async () => {
    const { holder, order } = await createOfferHolder();

    const responses = await runConcurrently(20, () => holder.pay('/packs/purchase', order));

    expect(countOutcomes(responses)).toEqual({ OK: 1, OFFER_NOT_FOUND: 19 });
  });

  test('stays available after a refused payment', async () => {
    const { holder, order } = await createOfferHolder({ mainMMK: 1000 });

    const response = await holder.pay('/packs/purchase', order);

    expect(response.body.code).toBe('INSUFFICIENT_FUNDS');
    expect(await listHomeOffers(holder)).toHaveLength(1);
  });

  test('is refused from its expiry time', async () => {
    const { holder, offer, order } = await createOfferHolder();
    server.clock.set(offer.expiresAt);

    const response = await holder.pay('/packs/purchase', order);

    expect(response.body.code).toBe('OFFER_NOT_FOUND');
  });

  test('cannot be read or bought by another user', async () => {
    const { offer, order } = await createOfferHolder();
    const stranger = await server.createSubscriber({ mainMMK: 20_000 });

    const responses = [
      await stranger.get(`/offers/${offer.id}`),
      await stranger.pay('/packs/purchase', order),
    ];

    expect(countOutcomes(responses)).toEqual({ OFFER_NOT_FOUND: 2 });
  });

  test.each([
    [{ msisdn: '+959421234567' }, 'OFFER_OWN_NUMBER_ONLY'],
    [{ autoRenew: true }, 'RENEWAL_NOT_ALLOWED'],
    [{ packId: 'monthly-25' }, 'INVALID_REQUEST'],
  ])('with %j is refused with %s', async (overrides, expectedCode) => {
    const { holder, order } = await createOfferHolder();

    const response = await holder.pay('/packs/purchase', { ...order, ...overrides });

    expect(response.body.code).toBe(expectedCode);
  });
});
