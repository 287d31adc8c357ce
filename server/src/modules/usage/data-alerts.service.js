import { buildScreenLink } from '../../contract/links.js';
import { addInboxEntryWithSms } from '../inbox/inbox.service.js';
import { listValidBuckets } from './rating.js';
import { buildLowDataText, buildNoDataText } from './usage.texts.js';

/** Data is low at this share of the largest valid pack, or at MAX_LOW_DATA_MB if that is less. */
const LOW_DATA_SHARE = 0.1;
const MAX_LOW_DATA_MB = 500;

const sumData = (buckets) => buckets.reduce((sum, bucket) => sum + bucket.dataMB, 0);

function findAlert(account, dataBuckets) {
  const previousMB = sumData(dataBuckets.map((bucket) => bucket.stored));
  const remainingMB = sumData(dataBuckets);
  const largestPackMB = Math.max(...dataBuckets.map((bucket) => bucket.initialDataMB));
  const lowMB = Math.min(largestPackMB * LOW_DATA_SHARE, MAX_LOW_DATA_MB);
  const hasFallenTo = (thresholdMB) => previousMB > thresholdMB && remainingMB <= thresholdMB;

  if (hasFallenTo(0)) return { type: 'noData', ...buildNoDataText(account.isProtected) };
  if (hasFallenTo(lowMB)) return { type: 'lowData', ...buildLowDataText(remainingMB) };
  return undefined;
}

/** Alerts each of the rated `accounts` whose data became low or reached 0, once per newest bucket. */
export async function sendDataAlerts(context, accounts) {
  const now = context.clock.now();
  for (const account of accounts) {
    const dataBuckets = listValidBuckets(account, now).filter((bucket) => bucket.initialDataMB > 0);
    const alert = findAlert(account, dataBuckets);
    if (!alert) continue;

    const [newestBucket] = dataBuckets.toSorted((left, right) => right.startsAt - left.startsAt);
    await addInboxEntryWithSms(context, {
      ...alert,
      subscriptionId: account.subscriptionId,
      uniqueKey: newestBucket.id,
      link: buildScreenLink('Packs'),
    });
  }
}
