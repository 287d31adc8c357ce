import { sql } from 'drizzle-orm';
import { runCli } from './support/cli.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();
let subscriber;

const setBalance = (balanceMMK) =>
  server.queryRows(
    sql`update ledger_accounts set balance_mmk = ${balanceMMK} where id = ${subscriber.subscriptionId}`,
  );

beforeAll(async () => {
  subscriber = await server.createSubscriber({ mainMMK: 5000 });
});

afterEach(() => setBalance(5000));

test('reconcile-ledger prints the trial balance and exits with code 0', async () => {
  expect(await runCli(server.env, ['reconcile-ledger'])).toMatchObject({
    exitCode: 0,
    stdout: 'main\t5000\nvoucherSales\t-5000\nEvery balance matches the ledger.\n',
  });
});

test('reconcile-ledger names an altered balance and exits with code 1', async () => {
  await setBalance(5001);

  expect(await runCli(server.env, ['reconcile-ledger'])).toMatchObject({
    exitCode: 1,
    stderr: `The main account ${subscriber.subscriptionId} has balance_mmk 5001, but its entries sum to 5000\n`,
  });
});

test('the nightly job counts an altered balance in its metric', async () => {
  await setBalance(4000);

  await server.runJob('reconcileLedger');

  const { values } = await server.context.metrics.ledgerDifferences.get();
  expect(values).toMatchObject([{ value: 1 }]);
});

test('reconcile-ledger names a transaction whose entries were altered', async () => {
  const alterEntry = (changeMMK) =>
    server.queryRows(`
      alter table ledger_entries disable trigger ledger_entries_append_only;
      update ledger_entries set amount_mmk = amount_mmk + ${changeMMK} where account_id is null;
      alter table ledger_entries enable trigger ledger_entries_append_only`);
  await alterEntry(7);

  const { stderr } = await runCli(server.env, ['reconcile-ledger']);
  await alterEntry(-7);

  expect(stderr).toMatch(/^The entries of transaction \S+ sum to 7, not to 0/);
});
