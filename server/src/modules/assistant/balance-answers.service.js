import { addDays } from '../../contract/myanmar-time.js';
import { getPackAdvice } from '../advice/advice.service.js';
import { getBalance } from '../balances/balances.service.js';
import { listActiveBuckets } from '../balances/buckets.service.js';
import { listMainChanges } from '../transactions/history.service.js';
import { HOLDER_ONLY_KINDS } from '../transactions/transactions.service.js';
import { listUsageDays } from '../usage/usage-days.service.js';
import * as texts from './balance-answers.texts.js';
import { LINKS, QUESTIONS } from './chips.js';

/** Answers about the selected number, which may be a linked one. */

const PERIOD_DAY_COUNT = 30;
const MAX_LISTED_BUCKET_COUNT = 5;
const DEBIT_KINDS = ['pack', 'usage', 'loanRepay'];

const sumField = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

export async function answerBalance(context, { subscription }) {
  const balance = await getBalance(context, subscription);
  return {
    text: texts.describeMainBalance(balance),
    facts: texts.listAmountFacts(balance),
    chips: [LINKS.topup, QUESTIONS.spending],
  };
}

export async function answerData(context, { subscription }) {
  const [{ dataMB }, advice] = await Promise.all([
    getBalance(context, subscription),
    getPackAdvice(context, subscription),
  ]);
  return {
    text: texts.describeDataLeft(dataMB, advice?.dataEnd, context.clock.now()),
    chips: [LINKS.packs, dataMB > 0 ? QUESTIONS.advice : LINKS.protection, LINKS.usage],
  };
}

export async function answerVoice(context, { subscription }) {
  const { voiceMin } = await getBalance(context, subscription);
  return { text: texts.describeMinutesLeft(voiceMin), chips: [LINKS.packs, LINKS.usage] };
}

export async function answerSms(context, { subscription }) {
  const { sms } = await getBalance(context, subscription);
  return { text: texts.describeSmsLeft(sms), chips: [LINKS.packs, LINKS.usage] };
}

export async function answerExpiry(context, { subscription }) {
  const [balance, buckets] = await Promise.all([
    getBalance(context, subscription),
    listActiveBuckets(context, subscription.id),
  ]);
  const listedBuckets = buckets
    .filter(({ dataMB, voiceMin, sms }) => dataMB + voiceMin + sms > 0)
    .slice(0, MAX_LISTED_BUCKET_COUNT);
  const facts = texts.listExpiryFacts(balance, listedBuckets, context.clock.now());
  return { text: texts.describeExpiry(facts.length), facts, chips: [LINKS.packs, LINKS.topup] };
}

async function sumDebits(context, subscriptionId, kind) {
  const startTime = addDays(context.clock.now(), -PERIOD_DAY_COUNT);
  const changes = await listMainChanges(context, { subscriptionId, kind, startTime });
  return { kind, amountMMK: -sumField(changes, 'mainChangeMMK') };
}

export async function answerSpending(context, { subscription }) {
  const kinds = DEBIT_KINDS.filter(
    (kind) => subscription.isOwn || !HOLDER_ONLY_KINDS.includes(kind),
  );
  const totals = await Promise.all(kinds.map((kind) => sumDebits(context, subscription.id, kind)));
  const debits = totals.filter(({ amountMMK }) => amountMMK > 0);
  const hasUsageCharges = debits.some(({ kind }) => kind === 'usage');
  return {
    text: texts.describeSpending(sumField(debits, 'amountMMK'), PERIOD_DAY_COUNT),
    facts: debits.map(texts.buildDebitFact),
    chips: [LINKS.usage, hasUsageCharges ? LINKS.protection : QUESTIONS.advice, LINKS.renewals],
  };
}

export async function answerUsage(context, { subscription }) {
  const days = await listUsageDays(context, subscription.id, PERIOD_DAY_COUNT);
  return {
    text: texts.describeUsagePeriod(PERIOD_DAY_COUNT),
    facts: texts.listAmountFacts({
      dataMB: sumField(days, 'dataMB'),
      voiceMin: sumField(days, 'voiceMin'),
      sms: sumField(days, 'sms'),
    }),
    chips: [LINKS.usage, QUESTIONS.advice],
  };
}
