import { buildScreenLink } from '../../contract/links.js';
import { grantBucket } from '../balances/buckets.service.js';
import { addInboxEntry } from '../inbox/inbox.service.js';
import { buildPrizeMessage } from './prizes.texts.js';

/**
 * Credits a game's prize, announces it in the inbox, and returns the draft of its transaction.
 * An empty prize credits nothing and stays out of the airtime history.
 * @param {{subtype: string, name: string, nameMy: string, screenName: string}} source The game.
 */
export async function awardPrize(
  context,
  { subscriptionId, msisdn, transactionId },
  source,
  prize,
) {
  const draft = { kind: 'game', subtype: source.subtype, amountMMK: 0, msisdn };
  if (prize.dataMB === 0 && prize.voiceMin === 0) return { ...draft, details: { prize } };

  const { expiresAt } = await grantBucket(
    context,
    { subscriptionId, transactionId },
    { ...prize, name: source.name, nameMy: source.nameMy },
  );
  await addInboxEntry(context, {
    subscriptionId,
    type: 'prize',
    uniqueKey: `prize:${transactionId}`,
    link: buildScreenLink(source.screenName),
    ...buildPrizeMessage(source, prize),
  });
  return { ...draft, subscriptionId, details: { prize, prizeExpiresAt: expiresAt } };
}
