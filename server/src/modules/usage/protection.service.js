import * as repository from './usage.repository.js';

/** Resolves to the Set of those `subscriptionIds` that have balance protection enabled. */
export async function findProtectedBalances(context, subscriptionIds) {
  const rows = await repository.selectProtections(context.db, { keys: subscriptionIds });
  return new Set(rows.map((row) => row.subscriptionId));
}

export async function isBalanceProtected(context, subscriptionId) {
  return (await findProtectedBalances(context, [subscriptionId])).has(subscriptionId);
}

export function setBalanceProtection(context, subscriptionId, isEnabled) {
  const changeRow = isEnabled ? repository.insertProtection : repository.deleteProtection;
  return changeRow(context.db, subscriptionId);
}
