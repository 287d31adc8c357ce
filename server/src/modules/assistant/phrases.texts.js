import { formatData, formatNumber } from '../../contract/format.js';
import { DAY_MS, getStartOfDay } from '../../contract/myanmar-time.js';

/** Amounts and times as `{en, my}`, for use inside sentences and as fact values. */

function describeCount(count, englishUnit, burmeseUnit) {
  const number = formatNumber(count);
  return { en: `${number}\u00a0${englishUnit}`, my: `${number}\u00a0${burmeseUnit}` };
}

export const describeMoney = (amountMMK) => describeCount(amountMMK, 'MMK', 'ကျပ်');

export const describeData = (dataMB) => ({ en: formatData(dataMB), my: formatData(dataMB) });

export const describeMinutes = (voiceMin) => describeCount(voiceMin, 'min', 'မိနစ်');

export const describeSms = (sms) => describeCount(sms, 'SMS', 'စောင်');

export const describeName = ({ name, nameMy }) => ({ en: name, my: nameMy });

/** Names the Myanmar calendar day of `time` relative to `now`. */
export function describeDay(time, now) {
  const dayCount = (getStartOfDay(time) - getStartOfDay(now)) / DAY_MS;
  if (dayCount <= 0) return { en: 'today', my: 'ယနေ့' };
  if (dayCount === 1) return { en: 'tomorrow', my: 'မနက်ဖြန်' };
  return { en: `in ${dayCount}\u00a0days`, my: `${dayCount}\u00a0ရက်အကြာတွင်` };
}
