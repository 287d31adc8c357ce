import { formatNumber, splitDataAmount } from '../../lib/contract';

/** The three balances beside the main one. `splitAmount` gives a ring its number and unit. */
export const ALLOWANCES = [
  { field: 'dataMB', tone: 'primary', splitAmount: splitDataAmount },
  {
    field: 'voiceMin',
    tone: 'success',
    splitAmount: (amount, t) => ({ value: formatNumber(amount), unit: t('common.minuteUnit') }),
  },
  {
    field: 'sms',
    tone: 'info',
    splitAmount: (amount) => ({ value: formatNumber(amount), unit: 'SMS' }),
  },
];
