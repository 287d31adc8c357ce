import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sequenceColumn, timeColumn } from '../../shared/db/columns.js';

/** One staff write. A trigger allows no change except setting a missing `outcome`. */
export const auditEntries = pgTable(
  'audit_entries',
  {
    sequence: sequenceColumn().primaryKey(),
    // Both are null for a CLI command.
    apiKeyId: uuid(),
    apiKeyName: text(),
    action: text().notNull(),
    input: jsonb().notNull(),
    requestId: text(),
    outcome: text(),
    createdAt: timeColumn().notNull(),
  },
  (table) => [index('audit_entries_api_key_index').on(table.apiKeyId, table.sequence)],
);
