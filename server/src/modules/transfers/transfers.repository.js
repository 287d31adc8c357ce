import { desc, eq } from 'drizzle-orm';
import { param, prepareQuery, toParams } from '../../shared/db/queries.js';
import { walletTransfers } from './transfers.schema.js';

export const insertTransfer = prepareQuery((db) =>
  db.insert(walletTransfers).values(toParams('senderId', 'recipientId', 'amountMMK', 'createdAt')),
);

export const selectLatestTransfers = prepareQuery((db) =>
  db
    .select()
    .from(walletTransfers)
    .where(eq(walletTransfers.senderId, param('senderId')))
    .orderBy(desc(walletTransfers.sequence))
    .limit(param('limit')),
);

export async function deleteSenderTransfers(db, senderId) {
  await db.delete(walletTransfers).where(eq(walletTransfers.senderId, senderId));
}
