import fc from 'fast-check';
import { normalizeDigits, parseInteger } from '../src/contract/digits.js';
import { formatData, formatMsisdn, formatNumber } from '../src/contract/format.js';
import { toMyanmarDate } from '../src/contract/myanmar-time.js';

test.each(['5000', '5,000', '၅၀၀၀', '၅ဝဝဝ', ' 5 000 ', '\u200b5000', '５０００'])(
  '%j is the integer 5000',
  (text) => {
    expect(parseInteger(text)).toEqual({ value: 5000 });
  },
);

test.each([
  ['5.5', 'fraction'],
  ['5,5', 'fraction'],
  ['5.000', 'fraction'],
  ['-5000', 'notNumber'],
  ['5k', 'notNumber'],
  [' ', 'empty'],
])('%j is refused as %s', (text, error) => {
  expect(parseInteger(text)).toEqual({ error });
});

test('parsing a formatted integer returns that integer', () => {
  const property = fc.property(fc.maxSafeNat(), (value) => {
    expect(parseInteger(formatNumber(value))).toEqual({ value });
  });

  fc.assert(property, { seed: 1 });
});

test.each(['048 213', '၀၄၈၂၁၃', '048-213'])('the code %j is 048213', (text) => {
  expect(normalizeDigits(text)).toBe('048213');
});

test.each([
  ['+959650123456', '09 650 123 456'],
  ['+95941230457', '09 41 230 457'],
  ['+9592031457', '09 2031 457'],
])('%s is displayed as %s', (msisdn, expectedText) => {
  expect(formatMsisdn(msisdn)).toBe(expectedText);
});

test('a data amount is rounded down', () => {
  expect(formatData(6499)).toBe('6.4\u00a0GB');
});

test('the Myanmar day changes at 17:30:00 UTC', () => {
  const dates = ['2027-01-11T17:29:59Z', '2027-01-11T17:30:00Z'].map(toMyanmarDate);

  expect(dates).toEqual(['2027-01-11', '2027-01-12']);
});
