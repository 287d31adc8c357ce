import * as en from './en';
import * as my from './my';

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${key}`, value]]
      : flattenTexts(value, `${prefix}${key}.`),
  );
}

function mapPlaceholdersByKey(texts) {
  const entries = flattenTexts(texts).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(
    entries.map(([key, text]) => [
      key.replace(/_other$/, ''),
      [...new Set(text.match(/\{\{\w+\}\}/g))].sort(),
    ]),
  );
}

test('both languages have the same keys with the same placeholders', () => {
  expect(mapPlaceholdersByKey(my)).toEqual(mapPlaceholdersByKey(en));
});

test('Burmese texts use Latin digits', () => {
  expect(flattenTexts(my).filter(([, text]) => /[\u1040-\u1049]/.test(text))).toEqual([]);
});

test('Burmese texts are NFC', () => {
  expect(flattenTexts(my).filter(([, text]) => text !== text.normalize('NFC'))).toEqual([]);
});
