import pg from 'pg';
import { ConfigError } from '../src/shared/config.js';

const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
const quoteDatabaseName = (databaseUrl) => pg.escapeIdentifier(getDatabaseName(databaseUrl));

/** Returns the address of the database `name` on the same PostgreSQL server. */
export function replaceDatabaseName(databaseUrl, name) {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

async function queryServer(databaseUrl, text, values) {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error) => {
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}): start it, or set DATABASE_URL in the environment or in server/.env.`,
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(databaseUrl, templateUrl) {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryServer(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount > 0) return;

  const template = templateUrl ? quoteDatabaseName(templateUrl) : "template0 encoding 'UTF8'";
  await queryServer(
    databaseUrl,
    `create database ${quoteDatabaseName(databaseUrl)} template ${template}`,
  );
}

export async function dropDatabase(databaseUrl) {
  await queryServer(
    databaseUrl,
    `drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`,
  );
}
