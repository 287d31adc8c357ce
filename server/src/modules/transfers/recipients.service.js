import { MINUTE_MS, getStartOfNextDay } from '../../contract/myanmar-time.js';
import { consumeQuota } from '../limits/quotas.service.js';
import { findWallet, getWallet, getWalletByMsisdn } from '../wallet/wallet.service.js';
import { maskName } from './mask-name.js';
import { transferErrors } from './transfers.errors.js';
import * as repository from './transfers.repository.js';

const DUPLICATE_WINDOW_MS = 5 * MINUTE_MS;
const MAX_LOOKUPS_PER_DAY = 20;
const SCANNED_TRANSFER_COUNT = 50;
const MAX_RECENT_RECIPIENTS = 8;

const presentRecipient = ({ msisdn, name }) => ({ msisdn, maskedName: maskName(name) });

/** Lists the sender's latest transfers, newest first, whose `recipient` wallet still receives. */
async function listLatestTransfers(context, senderId) {
  const rows = await repository.selectLatestTransfers(context.db, {
    senderId,
    limit: SCANNED_TRANSFER_COUNT,
  });
  const transfers = await Promise.all(
    rows.map(async (row) => ({ ...row, recipient: await findWallet(context, row.recipientId) })),
  );
  return transfers.filter(({ recipient }) => recipient && !recipient.terminatedAt);
}

export function assertNotSelf(actor, toMsisdn) {
  if (toMsisdn === actor.msisdn) throw transferErrors.TRANSFER_TO_SELF();
}

export async function listRecentRecipients(context, senderId) {
  const transfers = await listLatestTransfers(context, senderId);
  const walletById = new Map(transfers.map(({ recipient }) => [recipient.id, recipient]));
  return [...walletById.values()].slice(0, MAX_RECENT_RECIPIENTS).map(presentRecipient);
}

/** Names the recipient before a transfer. Only a number not paid recently counts as a look-up. */
export async function previewTransfer(context, actor, { toMsisdn, amountMMK }) {
  const now = context.clock.now();
  await getWallet(context, actor.subscriptionId);
  assertNotSelf(actor, toMsisdn);

  const transfers = await listLatestTransfers(context, actor.subscriptionId);
  const earlierTransfers = transfers.filter(({ recipient }) => recipient.msisdn === toMsisdn);
  if (earlierTransfers.length === 0) {
    await consumeQuota(context, {
      key: `recipient-lookups:${actor.subscriptionId}`,
      limit: MAX_LOOKUPS_PER_DAY,
      resetsAt: getStartOfNextDay(now),
      createError: transferErrors.RECIPIENT_LOOKUP_LIMIT,
    });
  }
  const isDuplicate = earlierTransfers.some(
    (transfer) =>
      transfer.amountMMK === amountMMK && now - transfer.createdAt < DUPLICATE_WINDOW_MS,
  );
  return { ...presentRecipient(await getWalletByMsisdn(context, toMsisdn)), isDuplicate };
}

export function eraseRecipients(context, senderId) {
  return repository.deleteSenderTransfers(context.db, senderId);
}
