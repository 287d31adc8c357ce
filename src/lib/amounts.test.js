import { expect, test } from '@jest/globals';
import { parseAmount } from './amounts';

const RANGE = { minMMK: 1000, maxMMK: 100_000 };

test.each([
  ['1000', { amountMMK: 1000 }],
  ['100,000', { amountMMK: 100_000 }],
  ['၅ဝဝဝ', { amountMMK: 5000 }],
  ['999', { error: 'range' }],
  ['100001', { error: 'range' }],
  ['1000.5', { error: 'fraction' }],
  ['', { error: 'empty' }],
])('%j parses to %j', (text, expectedResult) => {
  expect(parseAmount(text, RANGE)).toEqual(expectedResult);
});
