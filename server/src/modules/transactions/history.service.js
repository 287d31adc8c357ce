import { buildPage, PAGE_SIZE } from '../../shared/http/paging.js';
import { getManagedSubscription } from '../linked-accounts/access.service.js';
import { toReceipt, TRANSACTION_KINDS } from './transactions.dto.js';
import * as repository from './transactions.repository.js';
import { HOLDER_ONLY_KINDS } from './transactions.service.js';

/** Kinds that the payer's history also shows when another number received them. */
const PAYER_HISTORY_KINDS = ['topup', 'pack'];

async function listOwnRows(context, page) {
  const payerKinds = page.kinds.filter((kind) => PAYER_HISTORY_KINDS.includes(kind));
  const rowLists = await Promise.all([
    repository.selectSubscriptionPage(context.db, page),
    repository.selectOtherNumberPage(context.db, { ...page, kinds: payerKinds }),
  ]);
  return rowLists.flat().sort((left, right) => right.sequence - left.sequence);
}

function listLinkedRows(context, page) {
  const kinds = page.kinds.filter((kind) => !HOLDER_ONLY_KINDS.includes(kind));
  return repository.selectSubscriptionPage(context.db, { ...page, kinds });
}

/** Only the rows of the listed number carry its balance fields. */
export async function getHistoryPage(
  context,
  actor,
  { msisdn, kinds = TRANSACTION_KINDS, cursor },
) {
  const subscription = await getManagedSubscription(context, actor, msisdn);
  const listRows = subscription.isOwn ? listOwnRows : listLinkedRows;
  const page = { subscriptionId: subscription.id, kinds, cursor, limit: PAGE_SIZE + 1 };
  return buildPage(await listRows(context, page), (transaction) =>
    toReceipt(transaction, {
      isPayer: transaction.creatorId === actor.subscriptionId,
      isHolder: transaction.subscriptionId === actor.subscriptionId,
      isManager: transaction.subscriptionId === subscription.id,
    }),
  );
}

/** Lists `{createdAt, mainChangeMMK}` of a subscription's unreversed transactions of one kind. */
export function listMainChanges(context, { subscriptionId, kind, startTime }) {
  return repository.selectMainChanges(context.db, { subscriptionId, kind, startTime });
}

/** Lists a subscription's newest stored transactions of every kind, for staff. */
export function listRecentTransactions(context, subscriptionId, limit) {
  const page = { subscriptionId, kinds: TRANSACTION_KINDS, cursor: Number.MAX_SAFE_INTEGER, limit };
  return repository.selectSubscriptionPage(context.db, page);
}
