import { toAsciiDigits } from './digits.js';

const INVISIBLE_CHARACTER = /[\p{Cf}\p{Variation_Selector}]/gu;
const WHITESPACE_RUN = /\s+/g;

/**
 * Returns the form in which texts are compared. Apply it to the query and to the searched text,
 * and never display the result: the letter wa becomes `0`, since the two are typed for each other.
 *
 * Unicode normalization puts U+1037 before U+103A only if nothing separates them, so invisible
 * characters are removed first.
 */
export function normalizeSearchText(text) {
  const visibleText = text.replace(INVISIBLE_CHARACTER, '');
  return toAsciiDigits(visibleText).toLowerCase().replace(WHITESPACE_RUN, ' ').trim();
}

/** Returns whether each word of `query` occurs in one of `texts`. An empty query matches. */
export function matchesSearchQuery(query, texts) {
  const searchedText = normalizeSearchText(texts.join(' '));
  return normalizeSearchText(query)
    .split(' ')
    .every((word) => searchedText.includes(word));
}
