import { addDays, toMyanmarDate } from '../../src/contract/myanmar-time.js';
import { saveAccounts } from '../../src/modules/broadband/accounts.service.js';
import { payBill } from '../../src/modules/broadband/bills.service.js';
import { saveLink } from '../../src/modules/broadband/links.service.js';
import { runTransaction } from '../../src/shared/db/database.js';
import { generateDigits } from '../../src/shared/secrets.js';
import { buildPayment } from './subscribers.js';
import { TEST_WALLET_PIN } from './wallets.js';

export const BROADBAND_PRICE_MMK = 29_000;

/** Creates or overwrites an account, and resolves to its import row. */
export async function createBroadbandAccount(context, { dueInDays = 10, ...overrides } = {}) {
  const account = {
    accountNo: `7${generateDigits(9)}`,
    plan: 'Home Fibre 30',
    planMy: 'အိမ်သုံး ဖိုက်ဘာ 30',
    speedMbps: 30,
    priceMMK: BROADBAND_PRICE_MMK,
    contactMsisdn: `+959421${generateDigits(6)}`,
    dueDate: toMyanmarDate(addDays(context.clock.now(), dueInDays)),
    status: 'active',
    ...overrides,
  };
  await runTransaction(context, (context) => saveAccounts(context, [account]));
  return account;
}

export async function createLinkedBroadbandAccount(context, { subscriptionId }, options) {
  const account = await createBroadbandAccount(context, options);
  await saveLink(context, subscriptionId, account);
  return account;
}

/** Builds a `POST /broadband/payments` body. */
export function buildBillPayment(accountNo, overrides) {
  return {
    accountNo,
    expectedPriceMMK: BROADBAND_PRICE_MMK,
    walletPin: TEST_WALLET_PIN,
    ...overrides,
  };
}

export function payBroadbandBill(context, actor, accountNo) {
  return payBill(context, actor, buildPayment(actor), buildBillPayment(accountNo));
}
