import { expect, test } from '@jest/globals';
import { splitAtMatch } from './splitAtMatch';

test.each([
  ['ending', '8888', ['09 658 88', '8 888', '']],
  ['beginning', '6588', ['09 ', '658 8', '88 888']],
  ['containing', '58', ['09 6', '58', ' 888 888']],
  ['containing', '09', ['09 658 888 888', '', '']],
  ['ending', '', ['09 658 888 888', '', '']],
])('%s "%s" splits the number into %j', (matchType, pattern, expectedTexts) => {
  expect(splitAtMatch('+959658888888', { matchType, pattern })).toEqual(expectedTexts);
});
