import { formatNumber } from '../../lib/contract';
import { ALLOWANCES } from '../home/allowances';

const allowanceMetrics = ALLOWANCES.map(({ field, tone, splitAmount }) => ({
  name: field,
  labelKey: `common.allowances.${field}`,
  tone,
  splitAmount,
  getValue: (day) => day[field],
}));

export const SPEND_METRIC = {
  name: 'spend',
  labelKey: 'usage.spend',
  tone: 'violet',
  splitAmount: (amount, t) => ({ value: formatNumber(amount), unit: t('common.currency') }),
  getValue: (day) => day.packsMMK + day.chargedMMK,
};

/** What the chart can show. `splitAmount` gives an amount its number and unit. */
export const METRICS = [...allowanceMetrics, SPEND_METRIC];

export const sumDays = (days, getValue) => days.reduce((sum, day) => sum + getValue(day), 0);
