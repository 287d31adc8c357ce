import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** A column that orders rows by insertion, for keyset paging. */
export const sequenceColumn = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

export const moneyColumn = (name) => bigint(name, { mode: 'number' });

/** Has no database default: every time comes from the injected clock. */
export const timeColumn = () => timestamp({ withTimezone: true });

/** Returns the name of a column in SQL, without its table. */
export function toColumnIdentifier({ name, keyAsName }) {
  return sql.identifier(keyAsName ? toSnakeCase(name) : name);
}
