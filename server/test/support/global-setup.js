import { execFileSync } from 'node:child_process';
import { createDatabaseIfAbsent } from '../../dev/databases.js';
import { generateDatabaseUrl } from './databases.js';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase() {
  const templateUrl = generateDatabaseUrl();
  await createDatabaseIfAbsent(templateUrl);
  execFileSync(process.execPath, ['src/cli.js', 'migrate'], {
    env: { ...process.env, DATABASE_URL: templateUrl },
  });
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
}
