import { STARTING_BALANCE_MMK } from './environment.js';

async function selectById(context, query) {
  const { rows } = await context.db.execute(query);
  return new Map(rows.map((row) => [row.id, row]));
}

export async function countPendingTransactions(context) {
  return (await selectById(context, `select id from transactions where status = 'pending'`)).size;
}

function findPaymentViolation(payment, transaction, gatewayRecharges) {
  if (!transaction) return 'is lost';
  if (payment.receipts.some(({ ref }) => ref !== transaction.ref)) return 'has two references';
  if (transaction.status !== payment.expectedStatus) return `has status ${transaction.status}`;
  if (payment.isRecharge && !gatewayRecharges.has(payment.id)) return 'never reached the gateway';
  const expectedBucketCount = payment.body.packId ? 1 : 0;
  return (
    transaction.bucketCount !== expectedBucketCount && `has ${transaction.bucketCount} buckets`
  );
}

function computeExpectedBalances(subscribers, payments) {
  const accountIds = subscribers.flatMap(({ subscriptionId, walletId }) => [
    subscriptionId,
    walletId,
  ]);
  const balances = new Map(accountIds.map((id) => [id, STARTING_BALANCE_MMK]));
  const successes = payments.filter(({ expectedStatus }) => expectedStatus === 'success');
  for (const [id, changeMMK] of successes.flatMap(({ changes }) => changes)) {
    balances.set(id, balances.get(id) + changeMMK);
  }
  return balances;
}

/** Compares the database and the gateway with what the clients were told. */
export async function listViolations(environment, payments) {
  const { context, subscribers, recharge, setupTransactionIds } = environment;
  const accounts = await selectById(
    context,
    'select id, balance_mmk::int as "balanceMMK" from ledger_accounts',
  );
  const transactions = await selectById(
    context,
    `
    select transactions.id, ref, status, count(buckets.id)::int as "bucketCount"
    from transactions left join buckets on buckets.transaction_id = transactions.id
    group by transactions.id`,
  );
  const acknowledged = payments.filter(({ errorCode }) => !errorCode);
  const knownIds = new Set([...setupTransactionIds, ...acknowledged.map(({ id }) => id)]);

  return [
    ...acknowledged.flatMap((payment) => {
      const violation = findPaymentViolation(
        payment,
        transactions.get(payment.id),
        recharge.recharges,
      );
      return violation ? `The acknowledged ${payment.type} ${payment.id} ${violation}` : [];
    }),
    ...[...transactions.keys(), ...recharge.recharges.keys()]
      .filter((id) => !knownIds.has(id))
      .map((id) => `Payment ${id} was made but not acknowledged`),
    ...[...computeExpectedBalances(subscribers, acknowledged)]
      .filter(([id, expectedMMK]) => accounts.get(id).balanceMMK !== expectedMMK)
      .map(
        ([id, expectedMMK]) =>
          `Account ${id} has ${accounts.get(id).balanceMMK} MMK, not ${expectedMMK}`,
      ),
  ];
}
