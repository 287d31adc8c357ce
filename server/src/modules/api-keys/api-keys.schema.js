import { pgTable, text } from 'drizzle-orm/pg-core';
import { idColumn, timeColumn } from '../../shared/db/columns.js';

export const apiKeys = pgTable('api_keys', {
  id: idColumn(),
  name: text().notNull(),
  role: text().notNull(),
  tokenHash: text().notNull().unique('api_keys_token_hash_unique'),
  createdAt: timeColumn().notNull(),
  revokedAt: timeColumn(),
});
