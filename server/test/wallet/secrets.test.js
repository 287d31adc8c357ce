import { sql } from 'drizzle-orm';
import { TEST_NRC_DIGITS, TEST_WALLET_PIN } from '../../dev/factories/wallets.js';
import { runConcurrently } from '../support/concurrency.js';
import { createVoucherOrder } from '../support/orders.js';
import { useTestServer } from '../support/test-server.js';
import { WRONG_WALLET_PIN, createWalletUser, requestCode } from '../support/wallets.js';

const server = useTestServer({ LOG_LEVEL: 'debug' });

const NEW_PIN = '471902';

/** Sends each kind of secret to the API, and resolves to those secrets. */
async function useEverySecret() {
  const [user, recipient] = await runConcurrently(2, () => createWalletUser(server));
  const agent = await server.createStaffClient('agent');
  const voucherOrder = await createVoucherOrder(server, 1000);

  await user.pay('/topups', voucherOrder).expect(200);
  await user.sendMoney(recipient, 1000).expect(200);
  await user.sendMoney(recipient, 1000, { walletPin: WRONG_WALLET_PIN }).expect(400);
  await user.topUp(1000, { msisdn: '09421234567' }).expect(200);
  const cashOut = await user.startCashOut(1000);
  await agent
    .pay('/admin/cash-out-redemptions', { msisdn: user.msisdn, code: cashOut.code })
    .expect(200);
  await agent.put(`/admin/wallets/${user.msisdn}/nrc`, { nrcDigits: TEST_NRC_DIGITS }).expect(204);
  const code = await requestCode(server, user, '/wallet/pin-reset');
  await user
    .post('/wallet/pin-reset', { code, nrcDigits: TEST_NRC_DIGITS, newWalletPin: NEW_PIN })
    .expect(200);

  const pins = [TEST_WALLET_PIN, WRONG_WALLET_PIN, NEW_PIN, voucherOrder.voucherPin];
  return [...pins, TEST_NRC_DIGITS, code, cashOut.code, user.token];
}

async function dumpTables() {
  const tables = await server.queryRows(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'graphile_worker')`);
  const tableRows = await Promise.all(
    tables.map(({ name }) => server.queryRows(sql.raw(`select * from ${name}`))),
  );
  return JSON.stringify(tableRows);
}

/** Ignores digits that are by chance part of a longer number, a hash or a fraction of a second. */
function findSecrets(text, secrets) {
  return secrets.filter((secret) => new RegExp(`(?<![\\w.])${secret}(?!\\w)`).test(text));
}

test('no secret appears in the log', async () => {
  const secrets = await useEverySecret();

  const log = server.logLines.join('\n');

  expect(log).toContain('/wallet/transfers');
  expect(findSecrets(log, secrets)).toEqual([]);
});

test('no secret appears in a table, including job payloads, replays and the audit log', async () => {
  const secrets = await useEverySecret();

  const dump = await dumpTables();

  expect(dump).toContain('You received 1,000 MMK');
  expect(findSecrets(dump, secrets)).toEqual([]);
});
