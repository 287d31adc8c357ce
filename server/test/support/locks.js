import { sql } from 'drizzle-orm';
import { lockAccounts } from '../../src/modules/ledger/ledger.service.js';
import { runTransaction } from '../../src/shared/db/database.js';
import { waitUntil } from './wait-until.js';

async function countLockWaits(server) {
  const [{ waitCount }] = await server.queryRows(sql`
    select count(*)::int as "waitCount" from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);
  return waitCount;
}

/**
 * Makes requests overlap in a fixed order. It keeps the wallets of `users` locked while it calls each
 * of `requestSenders` and waits until that request blocks on a lock. Resolves to the responses.
 */
export async function runOverlapping(server, users, requestSenders) {
  const walletIds = users.map(({ walletId }) => walletId);
  const responses = [];
  await runTransaction(server.context, async (context) => {
    await lockAccounts(context, walletIds);
    for (const sendRequest of requestSenders) {
      responses.push(Promise.resolve(sendRequest()));
      await waitUntil(async () => (await countLockWaits(server)) === responses.length);
    }
  });
  return Promise.all(responses);
}
