import { executePayment } from '../payments/payments.service.js';
import { consumeDailyLimit } from '../wallet/daily-limit.service.js';
import {
  authorizeWalletDebit,
  creditWallet,
  toWalletParty,
} from '../wallet/wallet-debit.service.js';
import { announceCredit } from '../wallet/wallet-notices.service.js';
import { getWalletByMsisdn } from '../wallet/wallet.service.js';
import { maskName } from './mask-name.js';
import { assertNotSelf } from './recipients.service.js';
import * as repository from './transfers.repository.js';
import { buildTransferReceivedText, transferReceivedTitle } from './transfers.texts.js';

async function performTransfer(context, transactionId, sender, { toMsisdn, amountMMK, note }) {
  const recipient = await getWalletByMsisdn(context, toMsisdn);
  await consumeDailyLimit(context, sender.subscriptionId, amountMMK);
  const { fromBalanceMMK } = await creditWallet(context, recipient, {
    transactionId,
    from: toWalletParty(sender),
    amountMMK,
  });
  await repository.insertTransfer(context.db, {
    senderId: sender.subscriptionId,
    recipientId: recipient.subscriptionId,
    amountMMK,
    createdAt: context.clock.now(),
  });
  await announceCredit(context, recipient, {
    transactionId,
    title: transferReceivedTitle,
    text: buildTransferReceivedText(sender.msisdn, amountMMK),
  });
  return {
    kind: 'wallet',
    subtype: 'transfer',
    amountMMK,
    msisdn: toMsisdn,
    paymentSource: 'wallet',
    details: {
      senderMsisdn: sender.msisdn,
      senderName: maskName(sender.name),
      recipientName: maskName(recipient.name),
      note: note || undefined,
    },
    payerDetails: { walletBalanceMMK: fromBalanceMMK },
  };
}

export async function sendMoney(context, actor, payment, order) {
  assertNotSelf(actor, order.toMsisdn);
  return executePayment(context, payment, {
    authorize: (context) => authorizeWalletDebit(context, actor, order.walletPin),
    perform: (context, sender) => performTransfer(context, payment.id, sender, order),
  });
}
