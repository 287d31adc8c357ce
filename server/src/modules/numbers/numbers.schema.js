import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

const isOnSale = sql`is_active and order_id is null`;

/**
 * Numbers without a subscription. A hold lives in its number's row, so a number has one holder and
 * an expired hold needs no clean-up. A migration adds a trigram index on `digits`.
 */
export const numberInventory = pgTable(
  'number_inventory',
  {
    msisdn: text().primaryKey(),
    digits: text().generatedAlwaysAs(sql`substr(msisdn, 5)`),
    reversedDigits: text().generatedAlwaysAs(sql`reverse(substr(msisdn, 5))`),
    isActive: boolean().notNull().default(true),
    holderSubscriptionId: uuid().references(() => subscriptions.id),
    holdExpiresAt: timeColumn(),
    orderId: uuid(),
  },
  (table) => [
    index('number_inventory_digits_index').on(table.digits).where(isOnSale),
    index('number_inventory_reversed_digits_index').on(table.reversedDigits).where(isOnSale),
    index('number_inventory_holder_index')
      .on(table.holderSubscriptionId)
      .where(sql`holder_subscription_id is not null`),
  ],
);
