import { TEST_WALLET_PIN, createWallet } from '../../dev/factories/wallets.js';

export const WRONG_WALLET_PIN = '907153';

/** Resolves to a subscriber with an open wallet and a method for each wallet payment. */
export async function createWalletUser(server, { balanceMMK = 50_000, name, ...options } = {}) {
  const subscriber = await server.createSubscriber(options);
  const wallet = await createWallet(server.context, subscriber, { balanceMMK, name });
  const payFromWallet = (path, body, key) =>
    subscriber.pay(path, { walletPin: TEST_WALLET_PIN, ...body }, key);
  const getWallet = async () => (await subscriber.get('/wallet')).body;

  return {
    ...subscriber,
    walletId: wallet.id,
    payFromWallet,
    getWallet,
    getWalletBalance: async () => (await getWallet()).balanceMMK,
    sendMoney: (recipient, amountMMK, overrides) =>
      payFromWallet('/wallet/transfers', { toMsisdn: recipient.msisdn, amountMMK, ...overrides }),
    topUp: (amountMMK, overrides) =>
      payFromWallet('/topups', { paymentSource: 'wallet', amountMMK, ...overrides }),
    async startCashOut(amountMMK) {
      await payFromWallet('/wallet/cash-outs', { amountMMK }).expect(200);
      return (await subscriber.get('/wallet/cash-outs/current')).body.cashOut;
    },
  };
}

/** Requests the code for the operation at `path`, and resolves to the code that the holder received. */
export async function requestCode(server, user, path, body) {
  await user.post(`${path}/code`, body).expect(200);
  return server.outbox.getLastCode(user.msisdn);
}
