import fc from 'fast-check';
import { SEINPAN_PACKS } from '../../dev/data/packs.js';
import { TEST_WALLET_PIN as walletPin } from '../../dev/factories/wallets.js';
import { VOUCHER_VALUE_MMK } from './environment.js';

const PACK = SEINPAN_PACKS['daily-1'];
const AMOUNT_MMK = 1000;

/** A timeout holds a job slot for 10 s, so these modes are the rare ones. */
const GATEWAY_MODES = [
  ...Array(14).fill('succeed'),
  'fail',
  'fail',
  'delay',
  'delay',
  'timeout',
  'timeoutThenFail',
];

/**
 * Each `build` returns a request with `changes`: the `[accountId, changeMMK]` pairs that its success
 * must cause. These are the harness's own model of the balances.
 */
const PAYMENT_TYPES = {
  'pack from the main balance': {
    weight: 48,
    build: ({ payer }) => ({
      path: '/packs/purchase',
      body: { packId: PACK.id, paymentSource: 'main', expectedPriceMMK: PACK.priceMMK },
      changes: [[payer.subscriptionId, -PACK.priceMMK]],
    }),
  },
  'top-up by card': {
    weight: 20,
    build: ({ recipient, environment }) => ({
      path: '/topups',
      body: {
        msisdn: recipient.msisdn,
        paymentSource: 'voucher',
        voucherPin: environment.takeVoucherPin(),
      },
      changes: [[recipient.subscriptionId, VOUCHER_VALUE_MMK]],
    }),
  },
  'top-up from the wallet': {
    weight: 6,
    build: ({ payer, recipient }) => ({
      path: '/topups',
      body: { msisdn: recipient.msisdn, paymentSource: 'wallet', amountMMK: AMOUNT_MMK, walletPin },
      changes: [
        [payer.walletId, -AMOUNT_MMK],
        [recipient.subscriptionId, AMOUNT_MMK],
      ],
    }),
  },
  'wallet transfer': {
    weight: 12,
    build: ({ payer, recipient }) => ({
      path: '/wallet/transfers',
      body: { toMsisdn: recipient.msisdn, amountMMK: AMOUNT_MMK, walletPin },
      changes: [
        [payer.walletId, -AMOUNT_MMK],
        [recipient.walletId, AMOUNT_MMK],
      ],
    }),
  },
  'cash deposit': {
    weight: 10,
    build: ({ recipient, environment }) => ({
      path: '/admin/wallet-deposits',
      token: environment.agentToken,
      body: { msisdn: recipient.msisdn, amountMMK: AMOUNT_MMK },
      changes: [[recipient.walletId, AMOUNT_MMK]],
    }),
  },
  'recharge for another operator': {
    weight: 4,
    build({ payer, environment, index, gatewayMode }) {
      const msisdn = `+959421${String(index).padStart(6, '0')}`;
      environment.recharge.setMode(gatewayMode, msisdn);
      return {
        path: '/topups',
        body: { msisdn, paymentSource: 'wallet', amountMMK: AMOUNT_MMK, walletPin },
        changes: [[payer.walletId, -AMOUNT_MMK]],
        isRecharge: true,
        expectedStatus: /fail/i.test(gatewayMode) ? 'failed' : 'success',
      };
    },
  },
};

/** Returns payment number `index` of a fixed random sequence. */
export function buildPayment(environment, index) {
  const weightedTypes = Object.entries(PAYMENT_TYPES).map(([type, { weight }]) => ({
    arbitrary: fc.constant(type),
    weight,
  }));
  const choices = fc.record({
    type: fc.oneof(...weightedTypes),
    parties: fc.shuffledSubarray(environment.subscribers, { minLength: 2, maxLength: 2 }),
    gatewayMode: fc.constantFrom(...GATEWAY_MODES),
  });
  const [{ type, parties, gatewayMode }] = fc.sample(choices, {
    seed: index,
    numRuns: 1,
    unbiased: true,
  });
  const [payer, recipient] = parties;
  const request = PAYMENT_TYPES[type].build({ environment, index, payer, recipient, gatewayMode });
  return { type, token: payer.token, expectedStatus: 'success', ...request };
}
