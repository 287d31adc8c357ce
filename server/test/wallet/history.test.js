import { fundWallet } from '../../dev/factories/wallets.js';
import { runConcurrently } from '../support/concurrency.js';
import { useTestServer } from '../support/test-server.js';
import { createWalletUser } from '../support/wallets.js';

const server = useTestServer();

const getHistory = async (user, query) => (await user.get('/wallet/history', query)).body;

test('entries are listed newest first with the running balance', async () => {
  const user = await createWalletUser(server, { balanceMMK: 50_000 });
  await user.topUp(3000);

  const { items } = await getHistory(user);

  expect(items).toMatchObject([
    { changeMMK: -3000, balanceAfterMMK: 47_000, transaction: { kind: 'topup' } },
    { changeMMK: 50_000, balanceAfterMMK: 50_000, transaction: { subtype: 'deposit' } },
  ]);
});

test.each([
  ['credit', 50_000],
  ['debit', -3000],
])('the direction %s selects its entries', async (direction, changeMMK) => {
  const user = await createWalletUser(server, { balanceMMK: 50_000 });
  await user.topUp(3000);

  const { items } = await getHistory(user, { direction });

  expect(items).toMatchObject([{ changeMMK }]);
});

test('the second page continues where the first ended', async () => {
  const user = await createWalletUser(server, { balanceMMK: 0 });
  await runConcurrently(32, () => fundWallet(server.context, user.msisdn, 1));
  const { nextCursor } = await getHistory(user);

  const page = await getHistory(user, { cursor: nextCursor });

  expect(page.items.map(({ balanceAfterMMK }) => balanceAfterMMK)).toEqual([2, 1]);
  expect(page.nextCursor).toBeUndefined();
});

test("a recipient sees the sender and the note, but not the sender's balance", async () => {
  const [sender, recipient] = await runConcurrently(2, () => createWalletUser(server));
  await sender.sendMoney(recipient, 1000, { note: 'ဆေးဖိုး' });

  const [{ transaction }] = (await getHistory(recipient)).items;

  expect(transaction).toMatchObject({ senderMsisdn: sender.msisdn, note: 'ဆေးဖိုး' });
  expect(transaction).not.toHaveProperty('walletBalanceMMK');
});

test("a top-up of another number does not show that number's balance", async () => {
  const user = await createWalletUser(server);
  await user.topUp(1000, { msisdn: (await server.createSubscriber()).msisdn });

  const [{ transaction }] = (await getHistory(user)).items;

  expect(transaction).not.toHaveProperty('mainBalanceMMK');
});

describe("a transfer's receipt", () => {
  let recipient;
  let path;

  beforeEach(async () => {
    recipient = await createWalletUser(server);
    const sender = await createWalletUser(server);
    path = `/transactions/${(await sender.sendMoney(recipient, 1000)).body.id}`;
  });

  test("opens for the recipient, without the sender's balance", async () => {
    const response = await recipient.get(path).expect(200);

    expect(response.body).not.toHaveProperty('walletBalanceMMK');
  });

  test('does not open for the holder of another wallet', async () => {
    const stranger = await createWalletUser(server);

    expect((await stranger.get(path)).status).toBe(404);
  });
});
