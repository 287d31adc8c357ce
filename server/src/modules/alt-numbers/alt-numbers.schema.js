import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timeColumn } from '../../shared/db/columns.js';
import { users } from '../users/users.schema.js';

/** A contact number on any operator, stored once it is verified. It never signs in. */
export const altNumbers = pgTable(
  'alt_numbers',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    msisdn: text().notNull(),
    verifiedAt: timeColumn().notNull(),
  },
  (table) => [
    unique('alt_numbers_user_msisdn_unique').on(table.userId, table.msisdn),
    index('alt_numbers_msisdn_index').on(table.msisdn),
  ],
);
