import { randomBytes } from 'node:crypto';
import { replaceDatabaseName } from '../../dev/databases.js';
import { readDevEnv } from '../../dev/env.js';

export function generateDatabaseUrl() {
  return replaceDatabaseName(
    readDevEnv().DATABASE_URL,
    `seinpan_test_${randomBytes(6).toString('hex')}`,
  );
}
