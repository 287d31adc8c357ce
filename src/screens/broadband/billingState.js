import { DAY_MS, getStartOfDay, parseMyanmarDate } from '../../lib/contract';

const DUE_WITHIN_DAYS = 5;

export const TONE_BY_BILLING_STATE = { active: 'success', due: 'warning', suspended: 'danger' };

/**
 * Returns `{state, daysLeft}`, where `state` is a key of TONE_BY_BILLING_STATE. A cached account can
 * pass its due date while the phone is offline, so the date counts as well as the status.
 */
export function getBillingState({ status, dueDate }, now) {
  const daysLeft = (parseMyanmarDate(dueDate) - getStartOfDay(now)) / DAY_MS;
  if (status === 'suspended' || daysLeft < 0) return { state: 'suspended', daysLeft: 0 };
  return { state: daysLeft <= DUE_WITHIN_DAYS ? 'due' : 'active', daysLeft };
}

export function describeBillingState({ state, daysLeft }, t) {
  if (state === 'suspended') return t('broadband.suspendedMessage');
  return daysLeft === 0 ? t('broadband.dueToday') : t('broadband.dueInDays', { count: daysLeft });
}
