import { SEINPAN_PACKS } from '../../dev/data/packs.js';
import { buildBillPayment, createLinkedBroadbandAccount } from '../../dev/factories/broadband.js';
import { unlockGemLevels } from '../../dev/factories/games.js';
import { linkNumber } from '../../dev/factories/links.js';
import { createOffer } from '../../dev/factories/offers.js';
import { buyRenewingPack } from '../../dev/factories/renewals.js';
import {
  buildSimOrderRequest,
  createHeldNumber,
  createSimOrder,
} from '../../dev/factories/sim-orders.js';
import { buyPack, createSubscriber } from '../../dev/factories/subscribers.js';
import { TEST_WALLET_PIN } from '../../dev/factories/wallets.js';
import { createAltNumber } from '../../src/modules/alt-numbers/alt-numbers.service.js';
import { openPlay } from '../../src/modules/arcade/arcade.service.js';
import { openAttempt } from '../../src/modules/gem-hunt/attempts.service.js';
import { buildPackOrder } from './orders.js';

const PACK = SEINPAN_PACKS['weekly-3'];
const OFFER = { packId: PACK.id, priceMMK: 1000 };

const arrangeMsisdnQuery = (context, { msisdn }) => ({ query: { msisdn } });

async function arrangeLink(context, owner) {
  const { id } = await linkNumber(context, owner, await createSubscriber(context), 'Mum');
  return { params: { id } };
}

async function arrangeTransaction(context, owner) {
  const { id } = await buyPack(context, owner, PACK);
  return { params: { id } };
}

async function arrangeSimOrder(context, owner) {
  return { params: { id: await createSimOrder(context, owner) } };
}

/**
 * Inputs that name one subscriber's data, keyed as `METHOD path field`. Each value is
 * `(context, owner)`: it creates the owner's data and returns the request, `{params, query, body}`.
 */
export const PRIVATE_INPUTS = {
  'GET /home msisdn': arrangeMsisdnQuery,
  'GET /buckets msisdn': arrangeMsisdnQuery,
  'GET /usage msisdn': arrangeMsisdnQuery,
  'GET /transactions msisdn': arrangeMsisdnQuery,
  'GET /balance-protection msisdn': arrangeMsisdnQuery,
  'GET /packs/advice msisdn': arrangeMsisdnQuery,
  'POST /assistant/questions msisdn': (context, { msisdn }) => ({
    body: { msisdn, text: 'balance' },
  }),

  'GET /transactions/{id} id': arrangeTransaction,
  'POST /transactions/{id}/cancel id': arrangeTransaction,

  'POST /packs/purchase msisdn': (context, { msisdn }) => ({
    body: buildPackOrder(PACK.id, { msisdn }),
  }),
  async 'POST /packs/purchase offerId'(context, owner) {
    const { id } = await createOffer(context, owner.subscriptionId, OFFER);
    return { body: { offerId: id, paymentSource: 'main', expectedPriceMMK: OFFER.priceMMK } };
  },
  async 'GET /offers/{id} id'(context, owner) {
    const { id } = await createOffer(context, owner.subscriptionId, OFFER);
    return { params: { id } };
  },
  async 'DELETE /renewals/{id} id'(context, owner) {
    await buyRenewingPack(context, owner, PACK);
    const [{ id }] = (await owner.get('/renewals')).body.items;
    return { params: { id } };
  },

  'DELETE /linked-accounts/{id} id': arrangeLink,
  async 'PATCH /linked-accounts/{id} id'(context, owner) {
    return { ...(await arrangeLink(context, owner)), body: { nickname: 'Dad' } };
  },
  async 'DELETE /managers/{id} id'(context, owner) {
    const { id } = await linkNumber(context, await createSubscriber(context), owner, 'Mum');
    return { params: { id } };
  },
  async 'DELETE /me/alt-numbers/{id} id'(context, owner) {
    const { id } = await createAltNumber(context, owner, '+959421234567');
    return { params: { id } };
  },
  'DELETE /sessions/{id} id': (context, owner) => ({ params: { id: owner.sessionId } }),

  async 'POST /wallet/cash-outs/{id}/cancel id'(context, owner) {
    const order = { amountMMK: 5000, walletPin: TEST_WALLET_PIN };
    const { body } = await owner.pay('/wallet/cash-outs', order).expect(200);
    return { params: { id: body.id } };
  },
  async 'POST /broadband/payments accountNo'(context, owner) {
    const { accountNo } = await createLinkedBroadbandAccount(context, owner);
    return { body: buildBillPayment(accountNo) };
  },

  'GET /sim-orders/{id} id': arrangeSimOrder,
  'POST /sim-orders/{id}/cancel id': arrangeSimOrder,
  async 'POST /sim-orders reservedMsisdn'(context, owner) {
    return {
      body: buildSimOrderRequest({ reservedMsisdn: await createHeldNumber(context, owner) }),
    };
  },
  async 'DELETE /number-holds/{msisdn} msisdn'(context, owner) {
    return { params: { msisdn: await createHeldNumber(context, owner) } };
  },

  async 'POST /games/arcade/plays/{id}/settle id'(context, owner) {
    const { id } = await openPlay(context, owner.subscriptionId, 'stack');
    return { params: { id }, body: { score: 0 } };
  },
  async 'POST /games/gem-hunt/attempts/{id}/digs id'(context, owner) {
    await unlockGemLevels(context, owner, 1);
    const { id } = await openAttempt(context, owner.subscriptionId, 1);
    return { params: { id }, body: { cellIndex: 0 } };
  },
};

/** Inputs that any subscriber may set to any value, grouped by the reason. */
export const SHARED_INPUTS = {
  catalogEntries: [
    'POST /packs/purchase packId',
    'POST /games/arcade/plays gameId',
    'POST /rewards/claims rewardId',
    'POST /number-holds msisdn',
  ],
  recipients: [
    'GET /operators/lookup msisdn',
    'POST /topups msisdn',
    'POST /wallet/transfer-previews toMsisdn',
    'POST /wallet/transfers toMsisdn',
    'POST /sim-orders contactMsisdn',
  ],
  guardedByOneTimeCode: [
    'POST /auth/otp/request msisdn',
    'POST /auth/otp/verify msisdn',
    'POST /broadband/link-codes accountNo',
    'PUT /broadband/link accountNo',
  ],
  positionsInOwnList: ['POST /inbox/read lastEntryId'],
};
