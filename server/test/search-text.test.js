import { matchesSearchQuery, normalizeSearchText } from '../src/contract/search-text.js';

describe('normalizeSearchText', () => {
  test.each([
    ['letter case', 'YANGON', 'yangon'],
    ['a decomposed letter', '\u1025\u102e', '\u1026'],
    ['a zero-width space', 'ရန်\u200bကုန်', 'ရန်ကုန်'],
    ['a variation selector', 'က\ufe00ျ', 'ကျ'],
    ['Myanmar digits', '၃၅ လမ်း', '35 လမ်း'],
    ['the digit zero typed for the letter wa', '\u1040ယ်', '\u101dယ်'],
    ['the order of U+1037 and U+103A', 'သင\u103a\u1037', 'သင\u1037\u103a'],
    ['an invisible character between U+103A and U+1037', 'င\u103a\u200c\u1037', 'င\u1037\u103a'],
    ['repeated and outer whitespace', '  inle \t lake ', 'inle lake'],
  ])('ignores %s', (_difference, typedText, storedText) => {
    expect(normalizeSearchText(typedText)).toBe(normalizeSearchText(storedText));
  });

  test('keeps the tone mark U+1037', () => {
    expect(normalizeSearchText('သင\u1037\u103a')).not.toBe(normalizeSearchText('သင\u103a'));
  });
});

describe('matchesSearchQuery', () => {
  test('matches words in any order and across texts', () => {
    expect(matchesSearchQuery('lake INLE', ['Inle', 'Morning on the lake'])).toBe(true);
  });

  test('does not match when one word is missing', () => {
    expect(matchesSearchQuery('inle river', ['Inle', 'Morning on the lake'])).toBe(false);
  });

  test('matches an empty query', () => {
    expect(matchesSearchQuery(' ', ['Inle'])).toBe(true);
  });
});
