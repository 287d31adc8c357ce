import { randomUUID } from 'node:crypto';
import { MAX_DEPOSIT_MMK, depositCash } from '../../src/modules/cash/deposits.service.js';
import { buildInternalPayment } from '../../src/modules/payments/payments.service.js';
import { sendMoney } from '../../src/modules/transfers/transfers.service.js';
import { openWallet } from '../../src/modules/wallet/wallet.service.js';
import { buildPayment } from './subscribers.js';

export const TEST_WALLET_PIN = '258036';
export const TEST_NRC_DIGITS = '204816';

/** Builds the payment of a store counter with a new API key id, so no daily limit accumulates. */
export const buildStaffPayment = () => buildInternalPayment(randomUUID(), randomUUID());

/** Pays cash in with as many deposits as `amountMMK` takes. */
export async function fundWallet(context, msisdn, amountMMK) {
  for (let remainingMMK = amountMMK; remainingMMK > 0; remainingMMK -= MAX_DEPOSIT_MMK) {
    const deposit = { msisdn, amountMMK: Math.min(remainingMMK, MAX_DEPOSIT_MMK) };
    await depositCash(context, buildStaffPayment(), deposit);
  }
}

/** Opens the actor's wallet with TEST_WALLET_PIN and TEST_NRC_DIGITS, and resolves to it. */
export async function createWallet(context, actor, { balanceMMK = 0, name = 'Aye Chan Moe' } = {}) {
  const wallet = await openWallet(context, actor, {
    name,
    nrcDigits: TEST_NRC_DIGITS,
    walletPin: TEST_WALLET_PIN,
  });
  await fundWallet(context, actor.msisdn, balanceMMK);
  return wallet;
}

/** Sends `{toMsisdn, amountMMK, note}` from a wallet that createWallet opened. */
export function transferMoney(context, actor, order) {
  return sendMoney(context, actor, buildPayment(actor), { ...order, walletPin: TEST_WALLET_PIN });
}
