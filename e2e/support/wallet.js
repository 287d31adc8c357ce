import { enterPin, getField, tap } from './app';
import { callApi, createSubscriber, runAction } from './simulator';

export const WRONG_PIN = '907153';

/** Resolves to a new signed-in number with a wallet, as `{msisdn, token, walletPin, nrcDigits}`. */
export async function createWalletUser({ balanceMMK = 50_000, name } = {}) {
  const subscriber = await createSubscriber();
  const secrets = await runAction('createWallet', { msisdn: subscriber.msisdn, balanceMMK, name });
  return { ...subscriber, ...secrets };
}

export const getWalletBalance = async (user) => (await callApi(user, 'GET', '/wallet')).balanceMMK;

export function sendMoney(sender, recipient, amountMMK, note) {
  const order = { toMsisdn: recipient.msisdn, amountMMK, note, walletPin: sender.walletPin };
  return callApi(sender, 'POST', '/wallet/transfers', order);
}

/** Fills the open Send form and goes on to its confirmation. */
export async function startTransfer(page, t, { msisdn }, amountText) {
  await getField(page, t('wallet.send.recipient')).fill(msisdn);
  await getField(page, t('wallet.amount')).fill(amountText);
  await tap(page, t('common.continue'));
}

export async function confirmWithPin(page, t, pin) {
  await tap(page, t('common.confirm'));
  await enterPin(page, pin);
}
