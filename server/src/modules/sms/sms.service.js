import { enqueueJob } from '../../shared/jobs/queue.js';
import { getSubscription } from '../subscriptions/subscriptions.service.js';

/**
 * Queues one of `texts` (`{en, my}`) in the holder's language, unless the subscription has ended.
 * It is sent only if the caller's transaction commits. The job stores the text, so it holds no secret.
 */
export async function queueSubscriberSms(context, subscriptionId, texts) {
  const { msisdn, language, terminatedAt } = await getSubscription(context, subscriptionId);
  if (!terminatedAt) await enqueueJob(context, 'sendSms', { to: msisdn, text: texts[language] });
}
