import { addDays } from '../../contract/myanmar-time.js';
import { getBalance } from '../balances/balances.service.js';
import { listLinks } from '../linked-accounts/linked-accounts.service.js';

const LOW_MAIN_MMK = 1000;
const LOW_DATA_MB = 200;
const MAIN_EXPIRY_NOTICE_DAYS = 7;
const DATA_EXPIRY_NOTICE_DAYS = 2;
const REFILL_MMK = 3000;

const expiresWithin = (expiresAt, dayCount, now) =>
  expiresAt !== null && expiresAt > now && expiresAt <= addDays(now, dayCount);

/** Each alert with its condition `(balance, now)`, most urgent first. */
const ALERT_CONDITIONS = {
  balanceExpired: (balance) => balance.isExpired,
  lowBalance: (balance) => balance.mainMMK < LOW_MAIN_MMK,
  balanceExpiring: (balance, now) => expiresWithin(balance.expiresAt, MAIN_EXPIRY_NOTICE_DAYS, now),
  lowData: (balance) => balance.dataMB < LOW_DATA_MB,
  dataExpiring: (balance, now) =>
    expiresWithin(balance.allowances.dataMB.expiresAt, DATA_EXPIRY_NOTICE_DAYS, now),
};

export const ALERTS = Object.keys(ALERT_CONDITIONS);

async function describeMember(context, { subscriptionId, msisdn, nickname }) {
  const balance = await getBalance(context, { id: subscriptionId, msisdn });
  const alerts = ALERTS.filter((alert) => ALERT_CONDITIONS[alert](balance, context.clock.now()));
  return { msisdn, nickname, balance, alerts };
}

/** Lists the actor's own number, whose `nickname` is null, and then each linked number. */
export async function getFamily(context, actor) {
  const members = [{ ...actor, nickname: null }, ...(await listLinks(context, actor))];
  const items = await Promise.all(members.map((member) => describeMember(context, member)));
  return { items, refillMMK: REFILL_MMK };
}
