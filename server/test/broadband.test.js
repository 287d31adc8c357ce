import { randomUUID } from 'node:crypto';
import {
  buildBillPayment,
  createBroadbandAccount,
  createLinkedBroadbandAccount,
  payBroadbandBill,
} from '../dev/factories/broadband.js';
import { findLinkedAccount, saveLink } from '../src/modules/broadband/links.service.js';
import { terminateSubscription } from '../src/modules/subscriptions/subscriptions.service.js';
import { reverseTransaction } from '../src/modules/support/reversals.service.js';
import { deleteUser } from '../src/modules/users/deletion.service.js';
import { countOutcomes, runConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/test-server.js';
import { createWalletUser } from './support/wallets.js';

const server = useTestServer();

/** Creates a subscriber with a funded wallet and a linked account. */
async function createCustomer({ balanceMMK = 100_000, ...accountOptions } = {}) {
  const subscriber = await createWalletUser(server, { balanceMMK });
  const account = await createLinkedBroadbandAccount(server.context, subscriber, accountOptions);
  return {
    ...subscriber,
    account,
    getAccount: async () => (await subscriber.get('/broadband')).body.account,
    payBill: (overrides, key) =>
      subscriber.pay('/broadband/payments', buildBillPayment(account.accountNo, overrides), key),
  };
}

async function requestLinkCode(subscriber, { accountNo, contactMsisdn }) {
  await subscriber.post('/broadband/link-codes', { accountNo }).expect(200);
  return server.outbox.getLastCode(contactMsisdn);
}

describe('linking', () => {
  test("with the contact's code puts the account on Home", async () => {
    const subscriber = await server.createSubscriber();
    const account = await createBroadbandAccount(server.context);
    const code = await requestLinkCode(subscriber, account);

    await subscriber.put('/broadband/link', { accountNo: account.accountNo, code });

    expect((await subscriber.get('/home')).body.broadband).toMatchObject({
      plan: 'Home Fibre 30',
      dueDate: '2027-01-21',
      status: 'active',
    });
  });

  test("reveals only the contact's last three digits", async () => {
    const subscriber = await server.createSubscriber();
    await createBroadbandAccount(server.context, {
      accountNo: 'HB700123',
      contactMsisdn: '+959421234567',
    });

    const response = await subscriber.post('/broadband/link-codes', { accountNo: 'hb-၇၀၀ 123' });

    expect(response.body).toEqual({
      accountNo: 'HB700123',
      contactLastDigits: '567',
      resendAfterSeconds: 60,
    });
  });

  test("refuses another requester's code", async () => {
    const [requester, other] = await runConcurrently(2, () => server.createSubscriber());
    const account = await createBroadbandAccount(server.context);
    const code = await requestLinkCode(requester, account);

    const response = await other.put('/broadband/link', { accountNo: account.accountNo, code });

    expect(response.body.code).toBe('OTP_EXPIRED');
  });

  test("refuses the code of the same contact's other account", async () => {
    const subscriber = await server.createSubscriber();
    const account = await createBroadbandAccount(server.context);
    const { contactMsisdn } = account;
    const { accountNo } = await createBroadbandAccount(server.context, { contactMsisdn });
    const code = await requestLinkCode(subscriber, account);

    const response = await subscriber.put('/broadband/link', { accountNo, code });

    expect(response.body.code).toBe('OTP_EXPIRED');
  });

  test('answers an unknown account like one without a code', async () => {
    const subscriber = await server.createSubscriber();

    const response = await subscriber.put('/broadband/link', { accountNo: '1111', code: '123456' });

    expect(response.body.code).toBe('OTP_EXPIRED');
  });

  test('allows ten account look-ups a day', async () => {
    const subscriber = await server.createSubscriber();

    const responses = await runConcurrently(11, (index) =>
      subscriber.post('/broadband/link-codes', { accountNo: `100${index}` }),
    );

    expect(countOutcomes(responses)).toEqual({
      BROADBAND_ACCOUNT_NOT_FOUND: 10,
      TOO_MANY_REQUESTS: 1,
    });
  });

  test('ends when the subscriber unlinks', async () => {
    const customer = await createCustomer();

    await customer.delete('/broadband/link').expect(204);

    expect((await customer.get('/home')).body.broadband).toBeNull();
  });

  test.each([
    ['a termination', ({ msisdn }) => terminateSubscription(server.context, msisdn)],
    ['an account deletion', (customer) => deleteUser(server.context, customer)],
  ])('ends with %s', async (_, applyEvent) => {
    const customer = await createCustomer({ balanceMMK: 0 });

    await applyEvent(customer);

    expect(await findLinkedAccount(server.context, customer.subscriptionId)).toBeUndefined();
  });

  test('ends when the account gets another contact number', async () => {
    const customer = await createCustomer();

    await createBroadbandAccount(server.context, { accountNo: customer.account.accountNo });

    expect(await customer.getAccount()).toBeUndefined();
  });
});

test.each([
  ['2027-01-11T17:29:59Z', 'active'],
  ['2027-01-11T17:30:00Z', 'suspended'],
])('an account that is due on 11 January is, at %s, %s', async (time, expectedStatus) => {
  const network = await server.createStaffClient('network');
  const { accountNo } = await createBroadbandAccount(server.context, { dueDate: '2027-01-11' });
  server.clock.set(time);

  const response = await network.get(`/network/broadband-accounts/${accountNo}`);

  expect(response.body.status).toBe(expectedStatus);
});

describe('a payment', () => {
  test('adds 30 days to the due date', async () => {
    const customer = await createCustomer({ dueDate: '2027-01-21' });

    await customer.payBill();

    expect((await customer.getAccount()).dueDate).toBe('2027-02-20');
  });

  test('lifts a suspension and counts its days from today', async () => {
    const customer = await createCustomer({ dueDate: '2026-12-01', status: 'suspended' });

    await customer.payBill();

    expect(await customer.getAccount()).toMatchObject({ status: 'active', dueDate: '2027-02-10' });
  });

  test('debits the wallet once for a repeated key', async () => {
    const customer = await createCustomer();
    const key = randomUUID();

    await runConcurrently(3, () => customer.payBill({}, key));

    expect(await customer.getWalletBalance()).toBe(71_000);
  });

  test('by each of two subscribers at once adds 60 days', async () => {
    const customer = await createCustomer({ dueDate: '2027-01-21' });
    const relative = await createCustomer();
    await saveLink(server.context, relative.subscriptionId, customer.account);

    await Promise.all([
      customer.payBill(),
      relative.payBill({ accountNo: customer.account.accountNo }),
    ]);

    expect((await customer.getAccount()).dueDate).toBe('2027-03-22');
  });

  test.each([
    ['INSUFFICIENT_FUNDS', { balanceMMK: 28_000 }],
    ['PRICE_CHANGED', { priceMMK: 31_000 }],
  ])('refused with %s leaves the due date', async (expectedCode, options) => {
    const customer = await createCustomer({ dueDate: '2027-01-21', ...options });

    const response = await customer.payBill();

    expect(response.body.code).toBe(expectedCode);
    expect((await customer.getAccount()).dueDate).toBe('2027-01-21');
  });

  test('is refused for an account that is not the linked one', async () => {
    const customer = await createCustomer();
    const { accountNo } = await createBroadbandAccount(server.context);

    const response = await customer.payBill({ accountNo });

    expect(response.body.code).toBe('BROADBAND_NOT_LINKED');
  });

  test('is listed with its transaction id for the payer only', async () => {
    const customer = await createCustomer();
    const relative = await server.createSubscriber();
    await saveLink(server.context, relative.subscriptionId, customer.account);

    const { id } = await payBroadbandBill(server.context, customer, customer.account.accountNo);

    expect((await customer.get('/broadband/payments')).body.items[0].transactionId).toBe(id);
    expect((await relative.get('/broadband/payments')).body.items[0]).not.toHaveProperty(
      'transactionId',
    );
  });

  test('loses its 30 days when staff reverse it', async () => {
    const customer = await createCustomer({ dueDate: '2027-01-21' });
    const { id } = (await customer.payBill()).body;

    await reverseTransaction(server.context, id);

    expect((await customer.getAccount()).dueDate).toBe('2027-01-21');
  });

  test.each([
    ['by an import', { dueDate: '2027-01-21', status: 'suspended' }],
    ['by its due date', { dueDate: '2026-12-01' }],
  ])('that staff reverse restores a suspension %s', async (_, accountOptions) => {
    const customer = await createCustomer(accountOptions);
    const { id } = (await customer.payBill()).body;

    await reverseTransaction(server.context, id);

    expect((await customer.getAccount()).status).toBe('suspended');
  });

  test('that staff reverse restores no suspension after a later payment', async () => {
    const customer = await createCustomer({ status: 'suspended' });
    const { id } = (await customer.payBill()).body;
    await customer.payBill();

    await reverseTransaction(server.context, id);

    expect((await customer.getAccount()).status).toBe('active');
  });

  test('survives an import of an older row', async () => {
    const customer = await createCustomer({ dueDate: '2027-01-05', status: 'suspended' });
    await customer.payBill();

    await createBroadbandAccount(server.context, customer.account);

    expect(await customer.getAccount()).toMatchObject({ status: 'active', dueDate: '2027-02-10' });
  });
});
