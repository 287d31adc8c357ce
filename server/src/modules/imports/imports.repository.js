import { sql } from 'drizzle-orm';

/** Waits for any other import of `kind`: two that write their rows in different orders deadlock. */
export async function lockImportKind(db, kind) {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext(${`import:${kind}`}))`);
}

/** Calls `operation` inside the current transaction, and undoes its writes. */
export async function runAndRollBack(db, operation) {
  await db.execute(sql`savepoint dry_run`);
  await operation();
  await db.execute(sql`rollback to savepoint dry_run`);
}
