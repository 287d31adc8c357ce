import { randomUUID } from 'node:crypto';
import { createVoucherPin } from '../dev/factories/subscribers.js';
import { borrowCredit } from '../dev/factories/usage.js';
import { runConcurrently } from './support/concurrency.js';
import { buildPackOrder } from './support/orders.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let network;

beforeAll(async () => {
  network = await server.createStaffClient('network');
});

async function dialCode({ msisdn }, dialedCode, fields) {
  const request = { sessionId: randomUUID(), msisdn, dialedCode, ...fields };
  return (await network.post('/network/ussd', request)).body;
}

const createTopupCode = async (valueMMK) =>
  `*123*${await createVoucherPin(server.context, valueMMK)}#`;

test('the balance code lists the main balance and what the packs have left', async () => {
  const subscriber = await server.createSubscriber({ mainMMK: 5000 });
  await subscriber.pay('/packs/purchase', buildPackOrder('combo-week'));

  expect(await dialCode(subscriber, '*124#')).toEqual({
    text: 'Balance 2,900 MMK\n2,000 MB, 60 min, 30 SMS',
    isFinal: true,
  });
});

test("a reply is in the subscriber's language", async () => {
  const subscriber = await server.createSubscriber({ mainMMK: 5000, language: 'my' });

  expect((await dialCode(subscriber, '*124#')).text).toContain('လက်ကျန် 5,000 ကျပ်');
});

test('the top-up code redeems a card and repays a loan', async () => {
  const subscriber = await server.createSubscriber();
  await borrowCredit(server.context, subscriber, 500);

  const reply = await dialCode(subscriber, await createTopupCode(3000));

  expect(reply.text).toBe('Topped up 3,000 MMK\nCredit repaid 550 MMK\nBalance 2,950 MMK');
});

test('a repeated top-up request of one session gets the first reply', async () => {
  const subscriber = await server.createSubscriber();
  const dialedCode = await createTopupCode(3000);
  const session = { sessionId: randomUUID() };

  const replies = await runConcurrently(5, () => dialCode(subscriber, dialedCode, session));

  expect(replies.map((reply) => reply.text)).toEqual(
    Array(5).fill('Topped up 3,000 MMK\nBalance 3,000 MMK'),
  );
});

test('wrong card PINs count toward the same lock as in the app', async () => {
  const subscriber = await server.createSubscriber();
  await runConcurrently(5, () => dialCode(subscriber, '*123*1111222233334444#'));

  const response = await subscriber.pay('/topups', {
    paymentSource: 'voucher',
    voucherPin: '1111222233334444',
  });

  expect(response.status).toBe(423);
});

test('a card PIN of the wrong length is explained', async () => {
  const subscriber = await server.createSubscriber();

  expect((await dialCode(subscriber, '*123*1234#')).text).toContain('16');
});

test('the credit code shows the fees and lends nothing yet', async () => {
  const subscriber = await server.createSubscriber();

  const reply = await dialCode(subscriber, '*500#');

  expect(reply).toEqual({
    text: expect.stringContaining('2. 1,000 MMK (fee 100)'),
    isFinal: false,
  });
  expect((await subscriber.getBalance()).mainMMK).toBe(0);
});

test('a choice from the credit menu lends once per session', async () => {
  const subscriber = await server.createSubscriber();
  const choice = { sessionId: randomUUID(), input: '2' };
  await dialCode(subscriber, '*500#', choice);

  const reply = await dialCode(subscriber, '*500#', choice);

  expect(reply.text).toBe('Borrowed 1,000 MMK\nBalance 1,000 MMK\nYou owe 1,100 MMK');
});

test.each(['0', '3', 'yes', ''])('the menu input %j lends nothing', async (input) => {
  const subscriber = await server.createSubscriber();

  expect((await dialCode(subscriber, '*500#', { input })).text).toBe('Nothing was borrowed.');
});

test('an ineligible number gets the reason instead of the credit menu', async () => {
  const subscriber = await server.createSubscriber({ activeDays: 80 });

  expect(await dialCode(subscriber, '*500#')).toEqual({
    text: 'You can use emergency credit from 21 Jan 2027.',
    isFinal: true,
  });
});

test('an unknown code is explained', async () => {
  const subscriber = await server.createSubscriber();

  expect((await dialCode(subscriber, '*999#')).text).toContain('That code is not right');
});

test('a number without a subscription is an error for the gateway', async () => {
  expect((await dialCode({ msisdn: '+959650000001' }, '*124#')).code).toBe(
    'SUBSCRIPTION_NOT_FOUND',
  );
});
