import { generateCode } from '../../shared/secrets.js';
import { canManageSubscription } from '../linked-accounts/access.service.js';
import { isInWalletHistory } from '../wallet/wallet.service.js';
import { toReceipt } from './transactions.dto.js';
import { transactionErrors } from './transactions.errors.js';
import * as repository from './transactions.repository.js';

const REF_GROUP_LENGTH = 5;

/** Kinds that a linked owner does not see. */
export const HOLDER_ONLY_KINDS = ['loan', 'loanRepay', 'game'];

const TRANSACTION_DEFAULTS = {
  subtype: null,
  status: 'success',
  paymentSource: null,
  creatorId: null,
  requestHash: null,
  msisdn: null,
  subscriptionId: null,
  mainChangeMMK: 0,
  mainBalanceMMK: null,
  details: {},
  payerDetails: {},
  holderDetails: {},
};

function completeDraft(context, draft) {
  return {
    ...TRANSACTION_DEFAULTS,
    ref: `${generateCode(REF_GROUP_LENGTH)}-${generateCode(REF_GROUP_LENGTH)}`,
    createdAt: context.clock.now(),
    ...draft,
  };
}

/** Stores a transaction. `draft` has `id`, `kind`, `amountMMK` and any key of TRANSACTION_DEFAULTS. */
export async function recordTransaction(context, draft) {
  const transaction = completeDraft(context, draft);
  await repository.insertTransaction(context.db, transaction);
  return transaction;
}

/** Stores many drafts, in order, with one statement. */
export function recordTransactions(context, drafts) {
  const rows = drafts.map((draft) => completeDraft(context, draft));
  return repository.insertTransactions(context.db, rows);
}

/** Ends a pending transaction. Resolves to undefined if it has already ended, so it ends once. */
export function settleTransaction(context, id, status) {
  return repository.updatePendingStatus(context.db, id, status);
}

/** Concurrent calls share one query. */
export function findTransaction(context, id) {
  return repository.selectTransaction(context.db, id);
}

export function findTransactionsByRef(context, ref) {
  return repository.selectTransactionsByRef(context.db, ref);
}

function isWalletParty(context, { subscriptionId }, transaction) {
  return Boolean(subscriptionId) && isInWalletHistory(context, subscriptionId, transaction.id);
}

/** Resolves to the receipt that `actor` may see, or throws as if the transaction did not exist. */
export async function presentTransaction(context, actor, transaction) {
  const isPayer = transaction.creatorId === (actor.subscriptionId ?? actor.apiKeyId);
  const isHolder = transaction.subscriptionId === actor.subscriptionId;
  const isManager = await canManageSubscription(context, actor, transaction.subscriptionId);
  const isVisible =
    isPayer ||
    isHolder ||
    (isManager && !HOLDER_ONLY_KINDS.includes(transaction.kind)) ||
    (await isWalletParty(context, actor, transaction));
  if (!isVisible) throw transactionErrors.TRANSACTION_NOT_FOUND({ id: transaction.id });
  return toReceipt(transaction, { isPayer, isHolder, isManager });
}

export async function getReceipt(context, actor, id) {
  const transaction = await findTransaction(context, id);
  if (!transaction) throw transactionErrors.TRANSACTION_NOT_FOUND({ id });
  return presentTransaction(context, actor, transaction);
}
