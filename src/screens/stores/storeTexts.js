import { getOpeningStatus } from '../../lib/contract';

const ALL_DAY_HOURS = '00:00-24:00';
const MAX_FRACTIONAL_KM = 10;

const formatClockTime = (time) => time.replace(/^0/, '');

export function formatHours({ hours }, { t }) {
  if (hours === ALL_DAY_HOURS) return t('stores.allDay');
  return hours.split('-').map(formatClockTime).join('\u00a0–\u00a0');
}

export function formatDistance(distanceKm, { t, formatNumber }) {
  const distance =
    distanceKm < MAX_FRACTIONAL_KM ? distanceKm.toFixed(1) : formatNumber(Math.round(distanceKm));
  return t('stores.distance', { distance });
}

/** Returns the `{label, tone}` that says whether the store is open at `now`, or when it opens. */
export function describeOpeningStatus(store, now, { t }) {
  const { isOpen, dayOffset, weekday } = getOpeningStatus(store, now);
  if (isOpen) return { label: t('stores.openNow'), tone: 'success' };

  const key = ['stores.opensToday', 'stores.opensTomorrow'][dayOffset] ?? 'stores.opensOnDay';
  return { label: t(key, { day: t(`stores.weekdays.${weekday}`) }), tone: 'warning' };
}
