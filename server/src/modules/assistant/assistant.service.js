import { getManagedSubscription } from '../linked-accounts/access.service.js';
import * as balanceAnswers from './balance-answers.service.js';
import * as featureAnswers from './feature-answers.service.js';
import { FALLBACK_MESSAGE, GUIDES } from './guides.texts.js';
import { answerOffers, listOpeningMessages } from './suggestions.service.js';
import { findTopic, hasMyanmarText } from './topic-matcher.js';

/** Each function is `(context, {actor, subscription})`, only reads, and resolves to a message. */
const LIVE_ANSWERS = {
  balance: balanceAnswers.answerBalance,
  data: balanceAnswers.answerData,
  voice: balanceAnswers.answerVoice,
  sms: balanceAnswers.answerSms,
  expiry: balanceAnswers.answerExpiry,
  spending: balanceAnswers.answerSpending,
  usage: balanceAnswers.answerUsage,
  advice: featureAnswers.answerAdvice,
  renewals: featureAnswers.answerRenewals,
  loan: featureAnswers.answerLoan,
  wallet: featureAnswers.answerWallet,
  vip: featureAnswers.answerVip,
  games: featureAnswers.answerGames,
  number: featureAnswers.answerNumber,
  offers: answerOffers,
};

export const TOPICS = [...Object.keys(LIVE_ANSWERS), ...Object.keys(GUIDES)];

/** Replaces each `{en, my}` of a message with its text in `language`. */
function localizeMessage({ text, facts = [], cards = [], chips = [] }, language) {
  return {
    text: text[language],
    facts: facts.map(({ label, value }) => ({ label: label[language], value: value[language] })),
    cards: cards.map((card) => ({
      ...card,
      title: card.title[language],
      body: card.body[language],
    })),
    chips: chips.map((chip) => ({ ...chip, label: chip.label[language] })),
  };
}

export async function getOpeningMessages(context, actor, language) {
  const messages = await listOpeningMessages(context, actor);
  return messages.map((message) => localizeMessage(message, language));
}

/** Answers a chip's `topic` or a typed `text`. Burmese text is answered in Burmese. Stores nothing. */
export async function answerQuestion(context, actor, { msisdn, text = '', ...question }, language) {
  const subscription = await getManagedSubscription(context, actor, msisdn);
  const topic = question.topic ?? findTopic(text);
  const message =
    (await LIVE_ANSWERS[topic]?.(context, { actor, subscription })) ??
    GUIDES[topic] ??
    FALLBACK_MESSAGE;
  return localizeMessage(message, hasMyanmarText(text) ? 'my' : language);
}
