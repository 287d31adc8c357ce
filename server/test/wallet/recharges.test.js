import { DAY_MS } from '../../src/contract/myanmar-time.js';
import { reverseTransaction } from '../../src/modules/support/reversals.service.js';
import { runConcurrently } from '../support/concurrency.js';
import { useTestServer } from '../support/test-server.js';
import { createWalletUser } from '../support/wallets.js';

const server = useTestServer();

const MPT_MSISDN = '+959421234567';

let user;

async function startRecharge(mode) {
  server.recharge.setMode(mode);
  return (await user.topUp(3000, { msisdn: MPT_MSISDN })).body;
}

const checkRecharge = ({ id }) => server.runJob('checkRecharge', { id });

async function getOutcome({ id }) {
  const { status } = (await user.get(`/transactions/${id}`)).body;
  return { status, balanceMMK: await user.getWalletBalance() };
}

beforeEach(async () => {
  user = await createWalletUser(server, { balanceMMK: 10_000 });
});

test("a top-up of another operator's number is pending, with its money reserved", async () => {
  const transaction = await startRecharge('succeed');

  expect(transaction).toMatchObject({ status: 'pending', operator: 'MPT', walletBalanceMMK: 7000 });
});

test("the worker submits the order under the transaction's id", async () => {
  const { id } = await startRecharge('succeed');

  await server.runQueuedJobs();

  expect(server.recharge.recharges.get(id)).toMatchObject({ msisdn: MPT_MSISDN, amountMMK: 3000 });
});

test('a gateway timeout refunds nothing', async () => {
  const transaction = await startRecharge('timeout');

  await server.runQueuedJobs();

  expect(await getOutcome(transaction)).toEqual({ status: 'pending', balanceMMK: 7000 });
});

test.each([
  ['timeout', { status: 'success', balanceMMK: 7000 }],
  ['delay', { status: 'success', balanceMMK: 7000 }],
  ['timeoutThenFail', { status: 'failed', balanceMMK: 10_000 }],
])('in the gateway mode %s, later checks end with %j', async (mode, expectedOutcome) => {
  const transaction = await startRecharge(mode);

  for (let round = 0; round < 5; round += 1) await server.runQueuedJobs();

  expect(await getOutcome(transaction)).toEqual(expectedOutcome);
});

test('concurrent checks of a confirmed failure refund once', async () => {
  const transaction = await startRecharge('fail');

  await runConcurrently(8, () => checkRecharge(transaction));

  expect(await getOutcome(transaction)).toEqual({ status: 'failed', balanceMMK: 10_000 });
});

test('the payer gets an SMS about a refund', async () => {
  await checkRecharge(await startRecharge('fail'));

  await server.runQueuedJobs();

  expect(server.outbox.listMessagesTo(user.msisdn)).toContainEqual(
    expect.objectContaining({ text: expect.stringContaining('3,000 MMK is back') }),
  );
});

test('a delivered recharge cannot be reversed', async () => {
  const transaction = await startRecharge('succeed');
  await checkRecharge(transaction);

  const reversal = reverseTransaction(server.context, transaction.id);

  await expect(reversal).rejects.toMatchObject({ code: 'RECHARGE_IRREVERSIBLE' });
});

describe('an unresolved recharge', () => {
  let admin;
  let transaction;

  const settle = (status) =>
    admin.post(`/admin/stuck-recharges/${transaction.id}/settlement`, { status });

  async function checkAfter(durationMs) {
    server.clock.advance(durationMs);
    await checkRecharge(transaction);
  }

  async function listStuckIds() {
    return (await admin.get('/admin/stuck-recharges')).body.items.map(({ id }) => id);
  }

  beforeEach(async () => {
    admin = await server.createStaffClient('admin');
    transaction = await startRecharge('stall');
  });

  test('is not listed for staff before 24 hours', async () => {
    await checkAfter(DAY_MS - 1);

    expect(await listStuckIds()).not.toContain(transaction.id);
  });

  test('is listed for staff after 24 hours', async () => {
    await checkAfter(DAY_MS);

    expect(await listStuckIds()).toContain(transaction.id);
  });

  test('cannot be settled by staff before it is listed', async () => {
    expect((await settle('failed')).body.code).toBe('STUCK_RECHARGE_NOT_FOUND');
  });

  test.each([
    ['success', 7000],
    ['failed', 10_000],
  ])('is settled once by staff as %s', async (status, balanceMMK) => {
    await checkAfter(DAY_MS);

    await runConcurrently(3, () => settle(status));

    expect(await getOutcome(transaction)).toEqual({ status, balanceMMK });
  });
});
