import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

/** A subscriber's consent to buy one pack again. It is active until `skipReason` is set. */
export const renewals = pgTable(
  'renewals',
  {
    id: idColumn(),
    subscriptionId: uuid()
      .notNull()
      .references(() => subscriptions.id),
    // A catalog id, or the contents of a custom pack.
    packKey: text().notNull(),
    // The contents and price of the last purchase, and its transaction.
    pack: jsonb().notNull(),
    transactionId: uuid().notNull(),
    renewsAt: timeColumn().notNull(),
    isNoticeSent: boolean().notNull(),
    skipReason: text(),
  },
  (table) => [
    unique('renewals_pack_unique').on(table.subscriptionId, table.packKey),
    index('renewals_due_index')
      .on(table.isNoticeSent, table.renewsAt)
      .where(sql`skip_reason is null`),
  ],
);
