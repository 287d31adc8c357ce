import { expect, test } from '@jest/globals';
import { resolveLink } from '../../navigation/linking';
import { buildPaymentLink, readPaymentLink } from './paymentLink';

test.each([
  [15_000, '15,000'],
  [undefined, ''],
])('a request for %s fills the Send form', (amountMMK, amountText) => {
  const { params } = resolveLink(buildPaymentLink('+959650123456', amountMMK));

  expect(readPaymentLink(params)).toEqual({ number: '09 650 123 456', amountText });
});

test.each(['msisdn=abc&amountMMK=-5', 'amountMMK=1e3', 'amountMMK=1&amountMMK=2'])(
  'the malformed query %s fills nothing',
  (query) => {
    const { params } = resolveLink(`seinpan://pay?${query}`);

    expect(readPaymentLink(params)).toEqual({ number: '', amountText: '' });
  },
);
