import { enqueueJob } from '../../shared/jobs/queue.js';
import { getSubscription } from '../subscriptions/subscriptions.service.js';

/** Queues an SMS, which is sent only if the caller's transaction commits. `text` holds no secret. */
export function queueSms(context, { to, text }) {
  return enqueueJob(context, 'sendSms', { to, text });
}

/** Queues one of `texts` (`{en, my}`) in the holder's language, unless the subscription has ended. */
export async function queueSubscriberSms(context, subscriptionId, texts) {
  const { msisdn, language, terminatedAt } = await getSubscription(context, subscriptionId);
  if (!terminatedAt) await queueSms(context, { to: msisdn, text: texts[language] });
}
