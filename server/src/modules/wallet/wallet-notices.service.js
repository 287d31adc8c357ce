import { buildScreenLink } from '../../contract/links.js';
import { addInboxEntryWithSms } from '../inbox/inbox.service.js';

/** Tells the holder of `wallet` about a credit, by SMS and in the inbox. Texts are `{en, my}`. */
export async function announceCredit(context, { subscriptionId }, { transactionId, title, text }) {
  await addInboxEntryWithSms(context, {
    subscriptionId,
    type: 'moneyReceived',
    uniqueKey: transactionId,
    link: buildScreenLink('Receipt', { transactionId }),
    title,
    body: text,
  });
}
