import { checkRecharge } from '../../src/modules/recharges/recharge-checks.service.js';
import { topUpFromWallet } from '../../src/modules/topups/topups.service.js';
import { buildPayment } from '../factories/subscribers.js';
import { TEST_WALLET_PIN, createWallet, fundWallet, transferMoney } from '../factories/wallets.js';

const WALLETS = {
  regular: { name: 'Thiri Aung', balanceMMK: 200_000 },
  family: { name: 'ဒေါ်ခင်မြ', balanceMMK: 15_000 },
  heavy: { name: 'Min Thant Kyaw', balanceMMK: 900_000 },
};

const TRANSFERS = [
  // daysAgo, time, sender, recipient, amount in MMK, note
  [21, '18:20', 'regular', 'heavy', 12_000, 'Dinner'],
  [12, '09:05', 'heavy', 'family', 20_000],
  [2, '14:32', 'regular', 'family', 50_000, 'Medicine'],
  [0, '08:02', 'heavy', 'regular', 30_000, 'Bus tickets'],
];

export default [
  ...Object.entries(WALLETS).map(([login, options]) => ({
    daysAgo: 60,
    time: '10:15',
    run: (context, actors) => createWallet(context, actors[login], options),
  })),
  ...TRANSFERS.map(([daysAgo, time, sender, recipient, amountMMK, note]) => ({
    daysAgo,
    time,
    run: (context, actors) =>
      transferMoney(context, actors[sender], {
        toMsisdn: actors[recipient].msisdn,
        amountMMK,
        note,
      }),
  })),
  {
    daysAgo: 8,
    time: '11:40',
    run: (context, { regular }) => fundWallet(context, regular.msisdn, 100_000),
  },
  {
    daysAgo: 1,
    time: '19:12',
    async run(context, { regular }) {
      const order = { msisdn: '+959421234567', amountMMK: 3000, walletPin: TEST_WALLET_PIN };
      await checkRecharge(
        context,
        await topUpFromWallet(context, regular, buildPayment(regular), order),
      );
    },
  },
];
