import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { moneyColumn, sequenceColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

const subscriptionColumn = () =>
  uuid()
    .notNull()
    .references(() => subscriptions.id);

/** Who paid whom, for recent recipients and the duplicate warning. The ledger holds the money. */
export const walletTransfers = pgTable(
  'wallet_transfers',
  {
    senderId: subscriptionColumn(),
    recipientId: subscriptionColumn(),
    sequence: sequenceColumn().primaryKey(),
    amountMMK: moneyColumn('amount_mmk').notNull(),
    createdAt: timeColumn().notNull(),
  },
  (table) => [index('wallet_transfers_sender_index').on(table.senderId, table.sequence)],
);
