import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { TEST_WALLET_PIN } from '../../dev/factories/wallets.js';
import { MINUTE_MS } from '../../src/contract/myanmar-time.js';
import { runConcurrently } from '../support/concurrency.js';
import { buildPackOrder, createVoucherOrder } from '../support/orders.js';
import { useTestServer } from '../support/test-server.js';
import { createWalletUser } from '../support/wallets.js';

const server = useTestServer();

const USER_COUNT = 3;

const getCashOut = async (user) => (await user.get('/wallet/cash-outs/current')).body.cashOut;

function startRecharge(mode, { user, amountMMK }) {
  server.recharge.setMode(mode);
  return user.topUp(amountMMK, { msisdn: '09421234567' });
}

/** Each operation resolves to its response, or to undefined if it makes no request. */
const OPERATIONS = {
  deposit: ({ agent, user, amountMMK }) =>
    agent.pay('/admin/wallet-deposits', { msisdn: user.msisdn, amountMMK }),
  transfer: ({ user, other, amountMMK }) => user.sendMoney(other, amountMMK),
  walletTopup: ({ user, other, amountMMK }) => user.topUp(amountMMK, { msisdn: other.msisdn }),
  cardTopup: async ({ user, amountMMK }) =>
    user.pay('/topups', await createVoucherOrder(server, amountMMK)),
  mainPack: ({ user }) => user.pay('/packs/purchase', buildPackOrder('weekly-3')),
  walletPack: ({ user }) =>
    user.pay(
      '/packs/purchase',
      buildPackOrder('weekly-3', { paymentSource: 'wallet', walletPin: TEST_WALLET_PIN }),
    ),
  deliveredRecharge: (step) => startRecharge('timeout', step),
  refusedRecharge: (step) => startRecharge('fail', step),
  cashOut: ({ user, amountMMK }) => user.payFromWallet('/wallet/cash-outs', { amountMMK }),
  async redeemCashOut({ agent, user }) {
    const code = (await getCashOut(user))?.code;
    return code && agent.pay('/admin/cash-out-redemptions', { msisdn: user.msisdn, code });
  },
  async cancelCashOut({ user }) {
    const cashOut = await getCashOut(user);
    return cashOut && user.post(`/wallet/cash-outs/${cashOut.id}/cancel`);
  },
  async runJobs() {
    server.clock.advance(8 * MINUTE_MS);
    await server.runJob('refundExpiredCashOuts');
    await server.runQueuedJobs();
  },
};

const userIndex = fc.nat(USER_COUNT - 1);
const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Object.keys(OPERATIONS)),
  userIndex,
  otherIndex: userIndex,
  amountMMK: fc.integer({ min: 1000, max: 15_000 }),
});

/** Groups of up to 4 steps; the steps of a group run concurrently. */
const scheduleArbitrary = fc.array(fc.array(stepArbitrary, { minLength: 1, maxLength: 4 }), {
  minLength: 4,
  maxLength: 10,
});

async function measureLedger() {
  const [row] = await server.queryRows(sql`
    select
      (select sum(amount_mmk)::int from ledger_entries) as "totalMMK",
      (select count(*)::int from ledger_accounts
        where balance_mmk <> (select coalesce(sum(amount_mmk), 0) from ledger_entries where account_id = id)
      ) as "mismatchCount",
      (select count(*)::int from ledger_entries where balance_after_mmk < 0) as "negativeCount",
      (select coalesce(sum(amount_mmk), 0)::int from ledger_entries where system_account like '%Reserve')
        - (select coalesce(sum(amount_mmk), 0)::int from transactions where status = 'pending'
      ) as "unexplainedReserveMMK"`);
  return row;
}

test('after any operations the ledger sums to zero and every balance equals its entries', async () => {
  const agent = await server.createStaffClient('agent');

  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    const users = await runConcurrently(USER_COUNT, () =>
      createWalletUser(server, { balanceMMK: 20_000 }),
    );
    const runStep = ({ operation, userIndex, otherIndex, amountMMK }) =>
      OPERATIONS[operation]({ agent, user: users[userIndex], other: users[otherIndex], amountMMK });

    for (const steps of schedule) {
      const responses = await Promise.all(steps.map(runStep));
      expect(responses.filter((response) => response?.status >= 500)).toEqual([]);
    }

    expect(await measureLedger()).toEqual({
      totalMMK: 0,
      mismatchCount: 0,
      negativeCount: 0,
      unexplainedReserveMMK: 0,
    });
  });

  await fc.assert(property, { seed: 1, numRuns: 15, endOnFailure: true });
});
