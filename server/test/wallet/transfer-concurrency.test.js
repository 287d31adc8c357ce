import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { countOutcomes, runConcurrently } from '../support/concurrency.js';
import { runOverlapping } from '../support/locks.js';
import { useTestServer } from '../support/test-server.js';
import { createWalletUser } from '../support/wallets.js';

const server = useTestServer();

const TIMEOUT_MS = 240_000;

test('overlapping transfers cannot pass 1,000,000 MMK a day', async () => {
  const users = await runConcurrently(2, () => createWalletUser(server, { balanceMMK: 2_000_000 }));
  const [sender, recipient] = users;
  const sendTransfer = () => sender.sendMoney(recipient, 300_000);

  const responses = await runOverlapping(server, users, Array(6).fill(sendTransfer));

  expect(countOutcomes(responses)).toEqual({ OK: 3, WALLET_DAILY_LIMIT: 3 });
  expect(await sender.getWalletBalance()).toBe(1_100_000);
});

test('overlapping opposite transfers all succeed', async () => {
  const users = await runConcurrently(2, () => createWalletUser(server));
  const requestSenders = Array.from(
    { length: 6 },
    (_, index) => () => users[index % 2].sendMoney(users[(index + 1) % 2], 100),
  );

  const responses = await runOverlapping(server, users, requestSenders);

  expect(countOutcomes(responses)).toEqual({ OK: 6 });
});

test(
  '1,000 opposite transfers finish with no deadlock',
  async () => {
    const users = await runConcurrently(2, () => createWalletUser(server, { balanceMMK: 50_000 }));
    const limitRequests = pLimit(50);

    const responses = await runConcurrently(1000, (index) =>
      limitRequests(() => users[index % 2].sendMoney(users[(index + 1) % 2], 100)),
    );

    expect(countOutcomes(responses)).toEqual({ OK: 1000 });
    expect(await Promise.all(users.map((user) => user.getWalletBalance()))).toEqual([
      50_000, 50_000,
    ]);
    expect(
      await server.queryRows(
        sql`select deadlocks::int from pg_stat_database where datname = current_database()`,
      ),
    ).toEqual([{ deadlocks: 0 }]);
  },
  TIMEOUT_MS,
);
