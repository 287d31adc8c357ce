import { parseArgs } from 'node:util';
import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { formatMsisdn } from '../src/contract/format.js';
import { migrateDatabase } from '../src/shared/db/migrate.js';
import { startHttpServer } from '../src/shared/http/listen.js';
import { startWorker } from '../src/shared/jobs/runner.js';
import { registerShutdown, runEntryPoint } from '../src/shared/process.js';
import { TEST_LOGINS } from './data/test-logins.js';
import { createDatabaseIfAbsent, dropDatabase, replaceDatabaseName } from './databases.js';
import { readDevEnv } from './env.js';
import { TEST_WALLET_PIN } from './factories/wallets.js';
import { seedOnce } from './seed.js';
import { createSimulator } from './simulator/simulator.js';
import { createStandInContext } from './stand-in-context.js';

const PREFLIGHT_MAX_AGE_SECONDS = 600;

/** `--scratch-database NAME` uses a new, empty database of that name on the same server. */
async function prepareDatabase(env) {
  const { values } = parseArgs({ options: { 'scratch-database': { type: 'string' } } });
  const scratchName = values['scratch-database'];
  const databaseUrl = scratchName
    ? replaceDatabaseName(env.DATABASE_URL, scratchName)
    : env.DATABASE_URL;
  if (scratchName) await dropDatabase(databaseUrl);
  await createDatabaseIfAbsent(databaseUrl);
  return databaseUrl;
}

function printSummary(api, simulator) {
  console.log(`API        ${api.url} (reference at /docs)`);
  console.log(`Simulator  ${simulator.url}`);
  console.log('Test logins (the code is printed here and shown in the simulator):');
  for (const { msisdn, note } of Object.values(TEST_LOGINS)) {
    console.log(`  ${formatMsisdn(msisdn)}  ${note}`);
  }
  console.log(`Wallet PIN of the seeded wallets: ${TEST_WALLET_PIN}`);
}

await runEntryPoint(async () => {
  const env = readDevEnv({ LOG_LEVEL: 'warn', SIMULATOR_PORT: '3001' });
  const { context, standIns } = await createStandInContext(
    { ...env, DATABASE_URL: await prepareDatabase(env) },
    { onMessage: ({ channel, to, text }) => console.log(`${channel} to ${to}: ${text}`) },
  );
  const { config } = context;
  await migrateDatabase(context.db);
  await seedOnce(context);

  // Only the browser preview needs CORS.
  const app = express().use(cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS }), createApp(context));
  const simulator = await startHttpServer(await createSimulator(context, standIns), {
    host: '127.0.0.1',
    port: Number(env.SIMULATOR_PORT),
  });
  const api = await startHttpServer(app, { host: config.HOST, port: config.PORT });
  const worker = await startWorker(context);
  registerShutdown(context, () => Promise.all([api.close(), simulator.close(), worker.stop()]));
  printSummary(api, simulator);
});
