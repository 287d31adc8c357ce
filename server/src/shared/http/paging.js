import { z } from 'zod';
import { integerField, listOf } from './fields.js';

export const PAGE_SIZE = 30;

/** The last sequence value of the previous page. The default precedes every row, newest first. */
export const cursorField = () =>
  integerField({ min: 0, max: Number.MAX_SAFE_INTEGER }).default(Number.MAX_SAFE_INTEGER);

export const pageOf = (itemSchema) =>
  listOf(itemSchema).extend({ nextCursor: z.string().optional() });

/** Builds a page from the rows of a query that has `limit(PAGE_SIZE + 1)` and a `sequence` column. */
export function buildPage(rows, presentRow) {
  const pageRows = rows.slice(0, PAGE_SIZE);
  const nextCursor = rows.length > PAGE_SIZE ? String(pageRows.at(-1).sequence) : undefined;
  return { items: pageRows.map(presentRow), nextCursor };
}
