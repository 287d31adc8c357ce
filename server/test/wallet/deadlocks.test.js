import { sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { countOutcomes, runConcurrently } from '../support/concurrency.js';
import { useTestServer } from '../support/test-server.js';
import { createWalletUser } from '../support/wallets.js';

const server = useTestServer();

const TIMEOUT_MS = 240_000;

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
