import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { upsertRows } from '../../shared/db/upsert.js';
import { PAGE_SIZE } from '../../shared/http/paging.js';
import { mediaItems } from './media.schema.js';

/** Unlike LIKE, strpos reads `%` and `_` as plain text. */
const containsWord = (word) => sql`strpos(${mediaItems.searchText}, ${word}) > 0`;

export function selectMediaPage(db, { kind, category, searchWords, cursor }) {
  return db
    .select()
    .from(mediaItems)
    .where(
      and(
        eq(mediaItems.kind, kind),
        eq(mediaItems.isActive, true),
        category && eq(mediaItems.category, category),
        lt(mediaItems.sequence, cursor),
        ...searchWords.map(containsWord),
      ),
    )
    .orderBy(desc(mediaItems.sequence))
    .limit(PAGE_SIZE + 1);
}

export function upsertMediaItems(db, rows) {
  return upsertRows(db, mediaItems, mediaItems.id, rows);
}
