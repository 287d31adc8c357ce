import { randomUUID } from 'node:crypto';
import { linkNumber } from '../dev/factories/links.js';
import { reportUsage } from '../dev/factories/usage.js';
import { createWallet, TEST_WALLET_PIN } from '../dev/factories/wallets.js';
import { emitEvent } from '../src/shared/modules.js';
import { countOutcomes, runConcurrently } from './support/concurrency.js';
import { createVoucherOrder } from './support/orders.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const requestLoan = (subscriber, amountMMK = 1000, key) =>
  subscriber.pay('/loans', { amountMMK }, key);
const getLoans = async (subscriber) => (await subscriber.get('/loans')).body;

async function topUpByCard(payer, valueMMK, overrides) {
  return (await payer.pay('/topups', await createVoucherOrder(server, valueMMK, overrides))).body;
}

async function createBorrower() {
  const subscriber = await server.createSubscriber();
  await requestLoan(subscriber);
  return subscriber;
}

async function createBorrowerWithoutBalance() {
  const subscriber = await createBorrower();
  await reportUsage(server.context, subscriber, { dataMB: 200 });
  return subscriber;
}

describe('borrowing', () => {
  test.each([
    [500, 50],
    [1000, 100],
  ])('a loan of %i MMK raises the balance and has a fee of %i MMK', async (amountMMK, feeMMK) => {
    const subscriber = await server.createSubscriber();

    const response = await requestLoan(subscriber, amountMMK);

    expect(response.body).toMatchObject({ kind: 'loan', feeMMK, owedMMK: amountMMK + feeMMK });
    expect((await subscriber.getBalance()).mainMMK).toBe(amountMMK);
  });

  test('an amount that is not offered is refused', async () => {
    const subscriber = await server.createSubscriber();

    expect((await requestLoan(subscriber, 700)).body.code).toBe('LOAN_AMOUNT_NOT_OFFERED');
  });

  test('a number that has been active for 89 days is refused with the date', async () => {
    const subscriber = await server.createSubscriber({ activeDays: 89 });

    const response = await requestLoan(subscriber);

    expect(response.body.message).toBe('You can use emergency credit from 12 Jan 2027.');
    expect(await getLoans(subscriber)).toMatchObject({
      eligibility: 'subscriptionTooNew',
      eligibleAt: '2027-01-12T03:00:00.000Z',
    });
  });

  test('a number that has been active for 90 days may borrow', async () => {
    const subscriber = await server.createSubscriber({ activeDays: 90 });

    expect((await requestLoan(subscriber)).status).toBe(200);
  });

  test('one of 20 concurrent requests gets a loan', async () => {
    const subscriber = await server.createSubscriber();

    const responses = await runConcurrently(20, () => requestLoan(subscriber));

    expect(countOutcomes(responses)).toEqual({ OK: 1, LOAN_OUTSTANDING: 19 });
  });

  test('a repeated Idempotency-Key gets the first loan', async () => {
    const subscriber = await server.createSubscriber();
    const key = randomUUID();
    const firstResponse = await requestLoan(subscriber, 1000, key);

    expect((await requestLoan(subscriber, 1000, key)).body).toEqual(firstResponse.body);
  });
});

describe('recovery', () => {
  test('the minimum top-up repays an unspent loan', async () => {
    const subscriber = await createBorrower();

    const receipt = await topUpByCard(subscriber, 1000);

    expect(receipt).toMatchObject({
      mainBalanceMMK: 900,
      loanRepayment: { amountMMK: 1100, owedMMK: 0 },
    });
    expect(await getLoans(subscriber)).toMatchObject({
      eligibility: 'eligible',
      items: [{ status: 'repaid' }],
    });
  });

  test('a subscriber who spent the loan and tops up 1,000 MMK still owes 100 MMK', async () => {
    const subscriber = await createBorrowerWithoutBalance();

    await topUpByCard(subscriber, 1000);

    expect(await getLoans(subscriber)).toMatchObject({
      eligibility: 'loanOutstanding',
      items: [{ status: 'active', owedMMK: 100 }],
    });
  });

  test('concurrent top-ups take the debt once', async () => {
    const subscriber = await createBorrowerWithoutBalance();

    await runConcurrently(5, () => topUpByCard(subscriber, 1000));

    expect((await subscriber.getBalance()).mainMMK).toBe(3900);
  });

  test('a top-up from the wallet repays the loan', async () => {
    const subscriber = await createBorrower();
    await createWallet(server.context, subscriber, { balanceMMK: 5000 });

    await subscriber.pay('/topups', {
      paymentSource: 'wallet',
      amountMMK: 2000,
      walletPin: TEST_WALLET_PIN,
    });

    expect((await getLoans(subscriber)).items[0].status).toBe('repaid');
  });

  test("another person's top-up repays the loan without revealing it", async () => {
    const borrower = await createBorrower();
    const payer = await server.createSubscriber();

    const receipt = await topUpByCard(payer, 1000, { msisdn: borrower.msisdn });

    expect(receipt).not.toHaveProperty('loanRepayment');
    expect((await getLoans(borrower)).items[0].status).toBe('repaid');
  });

  test('the repayment has its own row in the history', async () => {
    const subscriber = await createBorrower();

    await topUpByCard(subscriber, 1000);

    const response = await subscriber.get('/transactions', { kinds: 'loanRepay' });
    expect(response.body.items).toMatchObject([{ mainChangeMMK: -1100 }]);
  });
});

test('Home shows the debt to the borrower and not to a linked owner', async () => {
  const borrower = await createBorrower();
  const owner = await server.createSubscriber();
  await linkNumber(server.context, owner, borrower, 'Son');

  const ownHome = await borrower.get('/home');
  const linkedHome = await owner.get('/home', { msisdn: borrower.msisdn });

  expect([ownHome.body.loanOwedMMK, linkedHome.body.loanOwedMMK]).toEqual([1100, null]);
});

test('a debt prevents deleting the account', async () => {
  const actor = await createBorrower();

  await expect(emitEvent(server.context, 'user.deleting', { actor })).rejects.toMatchObject({
    code: 'LOAN_OUTSTANDING',
  });
});
