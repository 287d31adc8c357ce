import { buildScreenLink } from '../../contract/links.js';
import { addInboxEntry } from '../inbox/inbox.service.js';
import { queueSubscriberSms } from '../sms/sms.service.js';

/** Tells the holder of `wallet` about a credit, by SMS and in the inbox. Texts are `{en, my}`. */
export async function announceCredit(context, { subscriptionId }, { transactionId, title, text }) {
  await queueSubscriberSms(context, subscriptionId, text);
  await addInboxEntry(context, {
    subscriptionId,
    type: 'moneyReceived',
    uniqueKey: transactionId,
    link: buildScreenLink('Receipt', { transactionId }),
    title,
    body: text,
  });
}
