import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import {
  matchesBatchKey,
  prepareBatchQuery,
  prepareBatchRowQuery,
} from '../../shared/db/queries.js';
import { wallets } from './wallet.schema.js';

export const selectWallet = prepareBatchRowQuery('subscriptionId', (db) =>
  db.select().from(wallets).where(matchesBatchKey(wallets.subscriptionId)),
);

/** Includes the wallets of the number's earlier holders. */
export const selectOpenWalletsByMsisdn = prepareBatchQuery('msisdn', (db) =>
  db
    .select()
    .from(wallets)
    .where(and(matchesBatchKey(wallets.msisdn), isNotNull(wallets.pinHash))),
);

/** Inserts a wallet or reopens a closed one. Resolves to undefined if it is already open. */
export async function upsertWallet(db, values) {
  const { name, nrcHash, pinHash } = values;
  const [row] = await db
    .insert(wallets)
    .values(values)
    .onConflictDoUpdate({
      target: wallets.subscriptionId,
      set: { name, nrcHash, pinHash },
      setWhere: isNull(wallets.pinHash),
    })
    .returning();
  return row;
}

export async function updateWallet(db, subscriptionId, values) {
  await db.update(wallets).set(values).where(eq(wallets.subscriptionId, subscriptionId));
}

/** Leaves a wallet alone that a concurrent account deletion has closed. */
export async function updateOpenWallet(db, subscriptionId, values) {
  await db
    .update(wallets)
    .set(values)
    .where(and(eq(wallets.subscriptionId, subscriptionId), isNotNull(wallets.pinHash)));
}
