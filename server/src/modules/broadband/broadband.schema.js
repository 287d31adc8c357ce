import { boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { moneyColumn, sequenceColumn, timeColumn } from '../../shared/db/columns.js';
import { subscriptions } from '../subscriptions/subscriptions.schema.js';

export const broadbandAccounts = pgTable('broadband_accounts', {
  accountNo: text().primaryKey(),
  plan: text().notNull(),
  planMy: text().notNull(),
  speedMbps: integer().notNull(),
  priceMMK: moneyColumn('price_mmk').notNull(),
  contactMsisdn: text().notNull(),
  // The last day of service, in Myanmar.
  dueDate: date().notNull(),
  isSuspended: boolean().notNull(),
});

/** A link is valid only while the account keeps the contact number that confirmed it. */
export const broadbandLinks = pgTable('broadband_links', {
  subscriptionId: uuid()
    .primaryKey()
    .references(() => subscriptions.id),
  accountNo: text()
    .notNull()
    .references(() => broadbandAccounts.accountNo),
  verifiedMsisdn: text().notNull(),
});

export const broadbandPayments = pgTable(
  'broadband_payments',
  {
    transactionId: uuid().primaryKey(),
    sequence: sequenceColumn(),
    accountNo: text()
      .notNull()
      .references(() => broadbandAccounts.accountNo),
    payerSubscriptionId: uuid()
      .notNull()
      .references(() => subscriptions.id),
    amountMMK: moneyColumn('amount_mmk').notNull(),
    // The due date that the payment set.
    dueDate: date().notNull(),
    // The account's status before the payment.
    wasSuspended: boolean().notNull().default(false),
    isReversed: boolean().notNull().default(false),
    createdAt: timeColumn().notNull(),
  },
  (table) => [index('broadband_payments_account_index').on(table.accountNo, table.sequence)],
);
