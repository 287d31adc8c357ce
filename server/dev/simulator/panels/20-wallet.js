import { z } from 'zod';
import { redeemCashOut } from '../../../src/modules/cash/cash-outs.service.js';
import { depositBody, redemptionBody } from '../../../src/modules/cash/cash.dto.js';
import { depositCash } from '../../../src/modules/cash/deposits.service.js';
import { msisdnField } from '../../../src/modules/operators/operators.dto.js';
import { getActiveSubscription } from '../../../src/modules/subscriptions/subscriptions.service.js';
import { integerField } from '../../../src/shared/http/fields.js';
import { TEST_LOGINS } from '../../data/test-logins.js';
import {
  TEST_NRC_DIGITS,
  TEST_WALLET_PIN,
  buildStaffPayment,
  createWallet,
} from '../../factories/wallets.js';
import { RECHARGE_MODES } from '../../stand-ins/recharge.js';

const summarizePayment = ({ amountMMK, ref }) => ({ amountMMK, ref });

export default {
  title: `Wallet and store counter (seeded wallets: PIN ${TEST_WALLET_PIN}, NRC ${TEST_NRC_DIGITS})`,
  actions: {
    depositCash: {
      label: 'Take cash in',
      fields: { msisdn: TEST_LOGINS.regular.msisdn, amountMMK: 50_000 },
      schema: depositBody,
      run: async (context, deposit) =>
        summarizePayment(await depositCash(context, buildStaffPayment(), deposit)),
    },
    redeemCashOut: {
      label: 'Redeem a cash-out code',
      fields: { msisdn: TEST_LOGINS.regular.msisdn, code: '' },
      schema: redemptionBody,
      run: async (context, redemption) =>
        summarizePayment(await redeemCashOut(context, buildStaffPayment(), redemption)),
    },
    createWallet: {
      label: 'Open a wallet',
      fields: { msisdn: '', name: 'Aye Chan Moe', balanceMMK: 50_000 },
      schema: z.object({
        msisdn: msisdnField(),
        name: z.string().optional(),
        balanceMMK: integerField({ min: 0, max: 10_000_000 }).optional(),
      }),
      async run(context, { msisdn, ...options }) {
        const { id: subscriptionId } = await getActiveSubscription(context, msisdn);
        await createWallet(context, { subscriptionId, msisdn }, options);
        return { walletPin: TEST_WALLET_PIN, nrcDigits: TEST_NRC_DIGITS };
      },
    },
    setRechargeMode: {
      label: `Set the recharge gateway's mode (${RECHARGE_MODES.join(', ')})`,
      fields: { mode: 'succeed', msisdn: '' },
      schema: z.object({ mode: z.enum(RECHARGE_MODES), msisdn: msisdnField().optional() }),
      run(context, { mode, msisdn }, standIns) {
        standIns.recharge.setMode(mode, msisdn);
        return { mode };
      },
    },
  },
};
