import { sendExpiryNotices } from '../../src/modules/balances/expiry-notices.service.js';
import { markEntriesRead } from '../../src/modules/inbox/inbox.service.js';
import { ingestUsageRecords } from '../../src/modules/usage/usage-records.service.js';
import { topUp } from '../factories/subscribers.js';
import { borrowCredit, buildUsageRecord, reportUsage } from '../factories/usage.js';

/** Each day's usage relative to the average, today first. */
const DAY_FACTORS = [
  0.9, 1.6, 1.3, 0.7, 0.9, 0.6, 1, 0.8, 1.8, 1.4, 0.7, 0.5, 1.1, 0.8, 0.9, 1.5, 1.2, 0.6, 0.9, 1,
  0.4, 0.8, 1.7, 1.3, 0.9, 0.7, 1.1, 0.6, 0.8, 1.4, 1,
];

const DAILY_AVERAGES = [
  // login, from daysAgo, to daysAgo, MB, minutes, SMS
  ['regular', 30, 18, 540, 13, 4],
  ['regular', 17, 0, 495, 9, 3],
  ['family', 25, 12, 0, 8, 0],
  ['family', 11, 7, 0, 6, 1],
  ['family', 5, 0, 325, 7, 1],
  ['heavy', 27, 0, 2100, 34, 9],
];

/** The times at which the network reports, each with its share of the day. */
const REPORT_SHARES = { '12:20': 0.35, '21:30': 0.65 };

function buildRecords(context, actors, daysAgo, share) {
  // Calls and SMS peak on other days than data does.
  const scale = (average, dayOffset) =>
    Math.round(average * share * DAY_FACTORS[(daysAgo + dayOffset) % DAY_FACTORS.length]);
  return DAILY_AVERAGES.filter(([, from, to]) => daysAgo <= from && daysAgo >= to).map(
    ([login, , , dataMB, voiceMin, sms]) =>
      buildUsageRecord(context, actors[login].msisdn, {
        dataMB: scale(dataMB, 0),
        voiceMin: scale(voiceMin, 3),
        sms: scale(sms, 11),
      }),
  );
}

const buildDaySteps = (daysAgo) => [
  { daysAgo, time: '09:00', run: sendExpiryNotices },
  ...Object.entries(REPORT_SHARES).map(([time, share]) => ({
    daysAgo,
    time,
    run: (context, actors) =>
      ingestUsageRecords(context, buildRecords(context, actors, daysAgo, share)),
  })),
];

export default [
  {
    daysAgo: 31,
    time: '18:05',
    async run(context, { regular }) {
      await borrowCredit(context, regular, 500);
      await reportUsage(context, regular, { dataMB: 40 });
    },
  },
  { daysAgo: 18, time: '17:45', run: (context, { regular }) => topUp(context, regular, 1000) },
  ...DAY_FACTORS.flatMap((_, daysAgo) => buildDaySteps(daysAgo)),
  {
    daysAgo: 3,
    async run(context, actors) {
      for (const { subscriptionId } of Object.values(actors)) {
        await markEntriesRead(context, subscriptionId, Number.MAX_SAFE_INTEGER);
      }
    },
  },
];
