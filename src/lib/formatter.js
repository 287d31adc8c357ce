import {
  DAY_MS,
  addDays,
  formatData,
  formatMsisdn,
  formatNumber,
  toMyanmarDate,
  toMyanmarWallClock,
} from './contract';

const NO_BREAK_SPACE = '\u00a0';

const padTwoDigits = (value) => String(value).padStart(2, '0');

/** Formats a countdown or a track length as `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(Math.floor(totalSeconds) % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Builds the formatting functions of one language. Times are Myanmar times on every phone. */
export function createFormatter(t, language) {
  const formatWithUnit = (value, unit) => `${formatNumber(value)}${NO_BREAK_SPACE}${unit}`;
  const formatMoney = (amountMMK) => formatWithUnit(amountMMK, t('common.currency'));
  const formatMinutes = (minutes) => formatWithUnit(minutes, t('common.minuteUnit'));
  const formatSms = (count) => formatWithUnit(count, 'SMS');

  function formatDateAs(templateKey, time) {
    const wallClock = toMyanmarWallClock(time);
    const month = t(`common.months.${wallClock.getUTCMonth()}`);
    return t(templateKey, { day: wallClock.getUTCDate(), month, year: wallClock.getUTCFullYear() });
  }

  function formatTime(time) {
    const wallClock = toMyanmarWallClock(time);
    return `${wallClock.getUTCHours()}:${padTwoDigits(wallClock.getUTCMinutes())}`;
  }

  /** `Today`, `Yesterday` or `9 Jan`. */
  function formatDay(time) {
    const date = toMyanmarDate(time);
    if (date === toMyanmarDate(Date.now())) return t('common.today');
    if (date === toMyanmarDate(addDays(Date.now(), -1))) return t('common.yesterday');
    return formatDateAs('common.shortDate', time);
  }

  function formatTimeLeft(endTime) {
    const leftMs = new Date(endTime) - Date.now();
    if (leftMs <= 0) return t('common.expired');
    if (leftMs < DAY_MS) return t('common.hoursLeft', { count: Math.ceil((leftMs / DAY_MS) * 24) });
    return t('common.daysLeft', { count: Math.round(leftMs / DAY_MS) });
  }

  return {
    t,
    language,
    formatNumber,
    formatData,
    formatMoney,
    formatMinutes,
    formatSms,
    formatTime,
    formatDay,
    formatTimeLeft,
    formatDuration,
    formatMsisdn: (msisdn) => formatMsisdn(msisdn).replaceAll(' ', NO_BREAK_SPACE),
    formatSignedNumber: (value) => `${value < 0 ? '−' : '+'}${formatNumber(Math.abs(value))}`,
    formatDays: (count) => t('common.days', { count }),
    formatDate: (time) => formatDateAs('common.longDate', time),
    formatShortDate: (time) => formatDateAs('common.shortDate', time),
    formatDateTime: (time) => `${formatDateAs('common.longDate', time)}, ${formatTime(time)}`,
    formatDayAndTime: (time) => `${formatDay(time)}, ${formatTime(time)}`,

    /** `3 GB · 60 min · 30 SMS`, without the parts that are zero. */
    formatContents: ({ dataMB, voiceMin, sms }) =>
      [dataMB && formatData(dataMB), voiceMin && formatMinutes(voiceMin), sms && formatSms(sms)]
        .filter(Boolean)
        .join(' · '),

    /** Picks `item.name` or `item.nameMy`, and likewise for another `field`. */
    localize: (item, field = 'name') => (language === 'my' && item[`${field}My`]) || item[field],
  };
}
