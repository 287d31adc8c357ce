import { boolean, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { sequenceColumn } from '../../shared/db/columns.js';

/** A video or a track. Its paths are relative to MEDIA_DIRECTORY. */
export const mediaItems = pgTable(
  'media_items',
  {
    id: text().primaryKey(),
    sequence: sequenceColumn(),
    kind: text().notNull(),
    category: text().notNull(),
    title: text().notNull(),
    titleMy: text().notNull(),
    creator: text().notNull(),
    creatorMy: text().notNull(),
    // The titles and creators in the form of normalizeSearchText.
    searchText: text().notNull(),
    filePath: text().notNull(),
    artworkPath: text().notNull(),
    durationSec: integer().notNull(),
    isActive: boolean().notNull().default(true),
  },
  (table) => [
    index('media_items_kind_index').on(table.kind, table.sequence),
    index('media_items_category_index').on(table.category, table.sequence),
  ],
);
