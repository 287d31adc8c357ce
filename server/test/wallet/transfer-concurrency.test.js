import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { lockAccounts } from '../../src/modules/ledger/ledger.service.js';
import { runTransaction } from '../../src/shared/db/database.js';
import { countOutcomes, runConcurrently } from '../support/concurrency.js';
import { useTestServer } from '../support/test-server.js';
import { waitUntil } from '../support/wait-until.js';
import { createWalletUser } from '../support/wallets.js';

const server = useTestServer();

const TIMEOUT_MS = 240_000;

async function countLockWaits() {
  const [{ waitCount }] = await server.queryRows(sql`
    select count(*)::int as "waitCount" from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);
  return waitCount;
}

/**
 * PIN comparisons run one at a time, which spaces requests out. This holds the wallets of `users`
 * locked until every request is inside its transaction, and resolves to the responses.
 */
async function runOverlapping(users, requestCount, send) {
  const { responses } = await runTransaction(server.context, async (context) => {
    await lockAccounts(
      context,
      users.map(({ walletId }) => walletId),
    );
    const responses = runConcurrently(requestCount, send);
    await waitUntil(async () => (await countLockWaits()) === requestCount);
    return { responses };
  });
  return responses;
}

test('overlapping transfers cannot pass 1,000,000 MMK a day', async () => {
  const users = await runConcurrently(2, () => createWalletUser(server, { balanceMMK: 2_000_000 }));
  const [sender, recipient] = users;

  const responses = await runOverlapping(users, 6, () => sender.sendMoney(recipient, 300_000));

  expect(countOutcomes(responses)).toEqual({ OK: 3, WALLET_DAILY_LIMIT: 3 });
  expect(await sender.getWalletBalance()).toBe(1_100_000);
});

test('overlapping opposite transfers all succeed', async () => {
  const users = await runConcurrently(2, () => createWalletUser(server));

  const responses = await runOverlapping(users, 6, (index) =>
    users[index % 2].sendMoney(users[(index + 1) % 2], 100),
  );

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
