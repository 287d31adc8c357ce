import { sql } from 'drizzle-orm';
import { TEST_NRC_DIGITS, TEST_WALLET_PIN } from '../../dev/factories/wallets.js';
import { countOutcomes, runConcurrently } from '../support/concurrency.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

const APPLICATION = { name: 'Thiri Aung', nrcDigits: TEST_NRC_DIGITS, walletPin: TEST_WALLET_PIN };

test('a subscriber has no wallet before opening one', async () => {
  const subscriber = await server.createSubscriber();

  const response = await subscriber.get('/wallet');

  expect([response.status, response.body.code]).toEqual([404, 'WALLET_NOT_FOUND']);
});

test('a new wallet is active and empty', async () => {
  const subscriber = await server.createSubscriber();

  const response = await subscriber.post('/wallet', APPLICATION);

  expect(response.body).toMatchObject({ status: 'active', balanceMMK: 0, attemptsLeft: 3 });
});

test('one of 10 concurrent applications opens the wallet', async () => {
  const subscriber = await server.createSubscriber();

  const responses = await runConcurrently(10, () => subscriber.post('/wallet', APPLICATION));

  expect(countOutcomes(responses)).toEqual({ OK: 1, WALLET_ALREADY_OPEN: 9 });
});

test.each(['111111', '123456', '654321', '567890', '၁၂၃၄၅၆'])(
  'the PIN %s is refused as weak',
  async (walletPin) => {
    const subscriber = await server.createSubscriber();

    const response = await subscriber.post('/wallet', { ...APPLICATION, walletPin });

    expect(response.body).toMatchObject({ code: 'WALLET_PIN_WEAK', field: 'walletPin' });
  },
);

test('the PIN is stored as an argon2id hash', async () => {
  const subscriber = await server.createSubscriber();

  const { body } = await subscriber.post('/wallet', APPLICATION);

  const [row] = await server.queryRows(sql`select pin_hash from wallets where id = ${body.id}`);
  expect(row.pin_hash).toMatch(/^\$argon2id\$/);
});
