import { addDays } from '../../contract/myanmar-time.js';
import { getAccountBalance, openAccount, postTransfer } from '../ledger/ledger.service.js';
import { balanceErrors } from './balances.errors.js';
import * as repository from './balances.repository.js';

const MAIN_VALIDITY_DAYS = 180;

export function openMainBalance(context, subscriptionId) {
  return openAccount(context, { id: subscriptionId, type: 'main' });
}

const hasExpired = (context, validity) => validity.expiresAt <= context.clock.now();

/** Resolves to `{expiresAt, isExpired}`; `expiresAt` is null before the first credit. */
export async function getMainValidity(context, subscriptionId) {
  const validity = await repository.selectMainValidity(context.db, subscriptionId);
  if (!validity) return { expiresAt: null, isExpired: false };
  return { expiresAt: validity.expiresAt, isExpired: hasExpired(context, validity) };
}

/** Resolves to the Set of those `subscriptionIds` whose main balance has expired. */
export async function findExpiredMainBalances(context, subscriptionIds) {
  const validities = await repository.selectMainValidities(context.db, { keys: subscriptionIds });
  const expiredValidities = validities.filter((validity) => hasExpired(context, validity));
  return new Set(expiredValidities.map((validity) => validity.subscriptionId));
}

export async function getMainBalance(context, subscriptionId) {
  const [mainMMK, validity] = await Promise.all([
    getAccountBalance(context, subscriptionId),
    getMainValidity(context, subscriptionId),
  ]);
  return { mainMMK, ...validity };
}

/** Credits from the ledger party `from` and renews the validity. Resolves as postTransfer does. */
export async function creditMainBalance(
  context,
  { transactionId, subscriptionId, from, amountMMK },
) {
  const to = { accountId: subscriptionId };
  const balances = await postTransfer(context, { transactionId, from, to, amountMMK });
  const expiresAt = addDays(context.clock.now(), MAIN_VALIDITY_DAYS);
  await repository.upsertMainValidity(context.db, { subscriptionId, expiresAt });
  return balances;
}

/** Pays the ledger party `to` from an unexpired balance. Resolves as postTransfer does. */
export async function debitMainBalance(context, { transactionId, subscriptionId, to, amountMMK }) {
  const { isExpired } = await getMainValidity(context, subscriptionId);
  if (isExpired) throw balanceErrors.BALANCE_EXPIRED();
  return postTransfer(context, {
    transactionId,
    from: { accountId: subscriptionId },
    to,
    amountMMK,
  });
}
