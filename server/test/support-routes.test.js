import { randomUUID } from 'node:crypto';
import { createWallet, TEST_WALLET_PIN } from '../dev/factories/wallets.js';
import { reconcileLedger } from '../src/modules/ledger/reconciliation.service.js';
import { deleteUser } from '../src/modules/users/deletion.service.js';
import { runConcurrently } from './support/concurrency.js';
import { buildPackOrder, createVoucherOrder } from './support/orders.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let admin;

const reverse = ({ id }) =>
  admin.post(`/admin/transactions/${id}/reversal`, { reason: 'Case 1042' });
const findByRef = async (ref) => (await admin.get('/admin/transactions', { ref })).body.items;
const getWalletBalance = async (subscriber) => (await subscriber.get('/wallet')).body.balanceMMK;

async function arrangePurchase() {
  const subscriber = await server.createSubscriber({ mainMMK: 5000 });
  const { body: receipt } = await subscriber.pay('/packs/purchase', buildPackOrder('weekly-3'));
  return { subscriber, receipt };
}

async function arrangeTransfer() {
  const [sender, recipient] = [await server.createSubscriber(), await server.createSubscriber()];
  await createWallet(server.context, sender, { balanceMMK: 10_000 });
  await createWallet(server.context, recipient, { balanceMMK: 0 });
  const { body: receipt } = await sender.pay('/wallet/transfers', {
    toMsisdn: recipient.msisdn,
    amountMMK: 4000,
    note: 'Hospital bill',
    walletPin: TEST_WALLET_PIN,
  });
  return { sender, recipient, receipt };
}

beforeAll(async () => {
  admin = await server.createStaffClient('admin');
});

describe('subscriber look-up', () => {
  test('shows the balance and the newest transactions', async () => {
    const { subscriber } = await arrangePurchase();

    const { body } = await admin.get(`/admin/subscribers/${subscriber.msisdn}`);

    expect(body).toMatchObject({
      hasAppAccount: true,
      balance: { mainMMK: 3500, dataMB: 3000 },
      loanOwedMMK: 0,
      transactions: [{ kind: 'pack' }, { kind: 'topup' }],
      walletTransactions: [],
    });
  });

  test('shows the wallet and its transactions', async () => {
    const { sender, receipt } = await arrangeTransfer();

    const { body } = await admin.get(`/admin/subscribers/${sender.msisdn}`);

    expect(body).toMatchObject({
      wallet: { balanceMMK: 6000, status: 'active' },
      walletTransactions: [{ id: receipt.id }, { amountMMK: 10_000 }],
    });
  });

  test('answers 404 for a number that is not in use', async () => {
    expect((await admin.get('/admin/subscribers/09659999999')).status).toBe(404);
  });
});

describe('reference look-up', () => {
  test('shows the payer and the ledger entries', async () => {
    const { subscriber, receipt } = await arrangePurchase();

    expect(await findByRef(receipt.ref)).toMatchObject([
      {
        transaction: { id: receipt.id },
        payerMsisdn: subscriber.msisdn,
        entries: [
          { account: subscriber.subscriptionId, amountMMK: -1500 },
          { account: 'packSales', amountMMK: 1500 },
        ],
      },
    ]);
  });

  test('accepts a reference in lower case with a space for its hyphen', async () => {
    const { receipt } = await arrangePurchase();

    expect(await findByRef(receipt.ref.toLowerCase().replace('-', ' '))).toHaveLength(1);
  });

  test("hides a transfer's note", async () => {
    const { receipt } = await arrangeTransfer();

    const [{ transaction }] = await findByRef(receipt.ref);

    expect(JSON.stringify(transaction)).not.toContain('Hospital bill');
  });

  test('shows a reversal', async () => {
    const { receipt } = await arrangePurchase();
    const { body: reversal } = await reverse(receipt);

    expect(await findByRef(receipt.ref)).toMatchObject([{ reversal: { id: reversal.id } }]);
  });
});

describe('reversal', () => {
  test('refunds a pack and takes its data back', async () => {
    const { subscriber, receipt } = await arrangePurchase();

    const { body } = await reverse(receipt);

    expect(body).toMatchObject({ kind: 'reversal', reversedRef: receipt.ref, mainChangeMMK: 1500 });
    expect(await subscriber.getBalance()).toMatchObject({ mainMMK: 5000, dataMB: 0 });
  });

  test('returns a transfer to its sender', async () => {
    const { sender, recipient, receipt } = await arrangeTransfer();

    await reverse(receipt);

    expect([await getWalletBalance(sender), await getWalletBalance(recipient)]).toEqual([
      10_000, 0,
    ]);
  });

  test('sends an SMS to both parties', async () => {
    const { sender, recipient, receipt } = await arrangeTransfer();

    await reverse(receipt);
    await server.runQueuedJobs();

    const messages = server.outbox.messages.filter(({ text }) =>
      text.includes(`reversed payment ${receipt.ref}`),
    );
    expect(messages.map(({ to }) => to).sort()).toEqual([sender.msisdn, recipient.msisdn].sort());
  });

  test('refunds once when 20 requests arrive together', async () => {
    const { subscriber, receipt } = await arrangePurchase();

    const responses = await runConcurrently(20, () => reverse(receipt));

    expect(new Set(responses.map(({ body }) => body.ref))).toEqual(new Set([expect.any(String)]));
    expect((await subscriber.getBalance()).mainMMK).toBe(5000);
  });

  test('refuses a top-up that has been spent, and changes nothing', async () => {
    const subscriber = await server.createSubscriber();
    const { body: topup } = await subscriber.pay('/topups', await createVoucherOrder(server, 2000));
    await subscriber.pay('/packs/purchase', buildPackOrder('weekly-3'));

    const response = await reverse(topup);

    expect(response.body.code).toBe('INSUFFICIENT_FUNDS');
    expect((await subscriber.getBalance()).mainMMK).toBe(500);
  });

  test('refuses a refund to a wallet that has been closed', async () => {
    const payer = await server.createSubscriber();
    await createWallet(server.context, payer, { balanceMMK: 1000 });
    const order = { paymentSource: 'wallet', amountMMK: 1000, walletPin: TEST_WALLET_PIN };
    const { body: receipt } = await payer.pay('/topups', order).expect(200);
    await deleteUser(server.context, payer);

    const response = await reverse(receipt);

    expect(response.body.code).toBe('TRANSACTION_NOT_REVERSIBLE');
  });

  test('refuses a pending payment', async () => {
    const { sender } = await arrangeTransfer();
    const cashOut = { amountMMK: 2000, walletPin: TEST_WALLET_PIN };
    const { body: receipt } = await sender.pay('/wallet/cash-outs', cashOut);

    expect((await reverse(receipt)).body.message).toContain('its status is pending');
  });

  test('refuses to reverse a reversal', async () => {
    const { body: reversal } = await reverse((await arrangePurchase()).receipt);

    expect((await reverse(reversal)).body.message).toContain('its kind is reversal');
  });

  test('answers 404 for an unknown id', async () => {
    expect((await reverse({ id: randomUUID() })).status).toBe(404);
  });

  test('leaves the ledger reconciled', async () => {
    await reverse((await arrangeTransfer()).receipt);

    const totals = await reconcileLedger(server.context);

    expect(totals.reduce((sum, { totalMMK }) => sum + totalMMK, 0)).toBe(0);
  });
});
