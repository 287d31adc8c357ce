/**
 * Two API processes and two workers make mixed payments on loopback, while processes are killed,
 * database connections are dropped and the recharge gateway times out. Exits with code 1 unless
 * every acknowledged payment was made exactly once.
 *
 *   npm run test:faults
 *   npm run test:faults -- --payments 1000
 */
import assert from 'node:assert';
import { Command } from 'commander';
import { sql } from 'drizzle-orm';
import { runEntryPoint } from '../../src/shared/process.js';
import { runCli } from '../support/cli.js';
import { waitUntil } from '../support/wait-until.js';
import { startCluster } from './cluster.js';
import { createEnvironment } from './environment.js';
import { injectFaults } from './fault-injection.js';
import { makePayments } from './payment-load.js';
import { countPendingTransactions, listViolations } from './verification.js';

const LOAD_TIMEOUT_MS = 600_000;
const SETTLEMENT_TIMEOUT_MS = 240_000;

const options = new Command('npm run test:faults --')
  .option('--payments <count>', 'payments to be acknowledged', Number, 10_000)
  .parse()
  .opts();

function printCounts(title, names) {
  const counts = new Map();
  for (const name of names) counts.set(name, (counts.get(name) ?? 0) + 1);
  console.log(`${title}: ${names.length}`);
  for (const [name, count] of [...counts].sort()) console.log(`  ${name}: ${count}`);
}

async function runLoadUnderFaults(environment, cluster) {
  const faults = injectFaults(environment.context, cluster);
  try {
    return await makePayments(environment, cluster, {
      paymentCount: options.payments,
      signal: AbortSignal.timeout(LOAD_TIMEOUT_MS),
    });
  } finally {
    printCounts('Injected faults', await faults.stop());
  }
}

function printLoad({ recharge }, payments) {
  const acknowledged = payments.filter(({ errorCode }) => !errorCode);
  const refused = payments.filter(({ errorCode }) => errorCode);
  printCounts(
    'Acknowledged payments',
    acknowledged.map(({ type }) => type),
  );
  printCounts(
    'Refused payments',
    refused.map(({ errorCode }) => errorCode),
  );
  printCounts(
    'Retried requests',
    payments.flatMap(({ retryCauses }) => retryCauses),
  );
  printCounts(
    'Gateway behavior',
    [...recharge.recharges.values()].map(({ mode }) => mode),
  );
}

async function verifyRun(environment, payments) {
  const { context, env, subscribers } = environment;
  assert.deepEqual(await listViolations(environment, payments), []);
  console.log('No acknowledged payment is lost or doubled, and every balance is as expected.');

  const reconciliation = await runCli(env, ['reconcile-ledger']);
  assert.equal(reconciliation.exitCode, 0, reconciliation.stderr);
  console.log('reconcile-ledger passes.');

  await context.db.execute(sql`
    update ledger_accounts set balance_mmk = balance_mmk + 1 where id = ${subscribers[0].walletId}`);
  assert.equal((await listViolations(environment, payments)).length, 1);
  assert.equal((await runCli(env, ['reconcile-ledger'])).exitCode, 1);
  console.log('Both checks fail once a balance is altered by 1 MMK.');
}

await runEntryPoint(async () => {
  const environment = await createEnvironment();
  let cluster;
  try {
    cluster = await startCluster(environment.env);
    const payments = await runLoadUnderFaults(environment, cluster);
    const isSettled = async () => (await countPendingTransactions(environment.context)) === 0;
    await waitUntil(isSettled, SETTLEMENT_TIMEOUT_MS);
    printLoad(environment, payments);
    await verifyRun(environment, payments);
  } finally {
    await cluster?.stop();
    await environment.close();
  }
});
