import { useTestServer } from './support/test-server.js';

const server = useTestServer();

beforeAll(() => server.createSubscriber({ mainMMK: 5000 }));

const getDatabaseError = (statement) =>
  server.queryRows(statement).catch((error) => error.cause.message);

test.each([
  'update ledger_entries set amount_mmk = 1',
  'delete from ledger_entries',
  'truncate ledger_entries',
])('the database refuses "%s"', async (statement) => {
  expect(await getDatabaseError(statement)).toContain('append-only');
});

test('the database refuses a negative balance', async () => {
  const message = await getDatabaseError('update ledger_accounts set balance_mmk = -1');

  expect(message).toContain('ledger_accounts_balance_check');
});

test('the database refuses entries that do not sum to zero', async () => {
  const message = await getDatabaseError(`
    insert into ledger_entries (transaction_id, system_account, amount_mmk, created_at)
    select id, 'packSales', 100, now() from transactions`);

  expect(message).toContain('does not sum to 0');
});
