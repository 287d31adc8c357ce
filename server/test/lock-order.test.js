import { buildBillPayment, createLinkedBroadbandAccount } from '../dev/factories/broadband.js';
import { countOutcomes } from './support/concurrency.js';
import { runOverlapping } from './support/locks.js';
import { buildWalletPackOrder } from './support/orders.js';
import { useTestServer } from './support/test-server.js';
import { createWalletUser } from './support/wallets.js';

const server = useTestServer();
let admin;

const requestReversal = ({ id }) =>
  admin.post(`/admin/transactions/${id}/reversal`, { reason: 'Case 1042' });

/** Accounts are locked in id order, so this user's top-up locks the main account before the wallet. */
async function createUserWithLowerMainId() {
  const user = await createWalletUser(server);
  return user.subscriptionId < user.walletId ? user : createUserWithLowerMainId();
}

beforeAll(async () => {
  admin = await server.createStaffClient('admin');
});

test("reversing a wallet's pack does not deadlock with that wallet's top-up", async () => {
  const user = await createUserWithLowerMainId();
  const { body: receipt } = await user.pay('/packs/purchase', buildWalletPackOrder('weekly-3'));

  const responses = await runOverlapping(
    server,
    [user],
    [() => requestReversal(receipt), () => user.topUp(1000)],
  );

  expect(countOutcomes(responses)).toEqual({ OK: 2 });
});

test('reversing a broadband payment does not deadlock with the next payment', async () => {
  const user = await createWalletUser(server, { balanceMMK: 100_000 });
  const { accountNo } = await createLinkedBroadbandAccount(server.context, user);
  const payBill = () => user.pay('/broadband/payments', buildBillPayment(accountNo));
  const { body: receipt } = await payBill();

  const responses = await runOverlapping(server, [user], [() => requestReversal(receipt), payBill]);

  expect(countOutcomes(responses)).toEqual({ OK: 2 });
});
