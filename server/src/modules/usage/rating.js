/** The price in MMK of one unit outside a pack. */
export const RATES_MMK = { dataMB: 5, voiceMin: 25, sms: 15 };

/** Calls and SMS come first, so that a low main balance pays for them before data. */
const SERVICE_BY_FIELD = { voiceMin: 'voice', sms: 'sms', dataMB: 'data' };
const USAGE_FIELDS = Object.keys(SERVICE_BY_FIELD);

export const SERVICES = Object.values(SERVICE_BY_FIELD);

/**
 * @typedef {object} RatingAccount All that can pay for one subscription's usage.
 * @property {number} mainMMK
 * @property {boolean} isMainExpired
 * @property {boolean} isProtected The main balance does not pay for data.
 * @property {object[]} buckets Earliest expiry first.
 */

export function listValidBuckets(account, time) {
  return account.buckets.filter((bucket) => bucket.startsAt <= time && time < bucket.expiresAt);
}

function countAffordableUnits(account, field) {
  if (account.isMainExpired || (account.isProtected && field === 'dataMB')) return 0;
  return Math.floor(account.mainMMK / RATES_MMK[field]);
}

/** Takes `unitCount` from `buckets` in order, and returns the count that they did not cover. */
function drainBuckets(buckets, field, unitCount) {
  let uncoveredCount = unitCount;
  for (const bucket of buckets) {
    const coveredCount = Math.min(bucket[field], uncoveredCount);
    bucket[field] -= coveredCount;
    uncoveredCount -= coveredCount;
  }
  return uncoveredCount;
}

/**
 * Deducts `record` from `account`, which it mutates. Returns the units that the main balance paid
 * for (`charged`), their price, and the units that nothing paid for (`unpaid`).
 * @param {RatingAccount} account
 * @param {{occurredAt: Date, dataMB: number, voiceMin: number, sms: number}} record
 */
export function rateRecord(account, record) {
  const buckets = listValidBuckets(account, record.occurredAt);
  const initialMainMMK = account.mainMMK;
  const charged = {};
  const unpaid = {};
  for (const field of USAGE_FIELDS) {
    const uncoveredCount = drainBuckets(buckets, field, record[field]);
    charged[field] = Math.min(uncoveredCount, countAffordableUnits(account, field));
    unpaid[field] = uncoveredCount - charged[field];
    account.mainMMK -= charged[field] * RATES_MMK[field];
  }
  return { charged, unpaid, chargedMMK: initialMainMMK - account.mainMMK };
}

/** Lists the services of which `account` cannot pay for one more unit at `time`. */
export function listBlockedServices(account, time) {
  const buckets = listValidBuckets(account, time);
  const isBlocked = (field) =>
    buckets.every((bucket) => bucket[field] === 0) && countAffordableUnits(account, field) === 0;
  return USAGE_FIELDS.filter(isBlocked).map((field) => SERVICE_BY_FIELD[field]);
}
