import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { ConfigError } from '../config.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../../drizzle', import.meta.url));
const UNDEFINED_TABLE = '42P01';

/** Applies the application's migrations and those of the job queue. */
export async function migrateDatabase(db) {
  await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
  await runMigrations({ pgPool: db.$client });
}

async function countAppliedMigrations(db) {
  try {
    const { rows } = await db.execute(sql`select count(*)::int from drizzle.__drizzle_migrations`);
    return rows[0].count;
  } catch (error) {
    if (error.cause?.code === UNDEFINED_TABLE) return 0;
    throw error;
  }
}

/** Accepts a database that is ahead, so that the previous release keeps running during a rollout. */
export async function assertMigrated(db) {
  const migrationCount = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length;
  const appliedCount = await countAppliedMigrations(db);
  if (appliedCount >= migrationCount) return;
  throw new ConfigError(
    `The database at DATABASE_URL has ${appliedCount} of ${migrationCount} migrations: run \`npm run db:migrate\`.`,
  );
}
