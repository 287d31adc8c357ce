/** A letter with its marks, and any following Myanmar consonant that an asat or a virama binds to it. */
const SYLLABLE = /\P{M}\p{M}*(?:(?:\P{M}\u1037?[\u1039\u103a]|(?<=\u1039)\P{M})\p{M}*)*/gu;
const MASK = '••';

const getFirstHalf = (parts) => parts.slice(0, Math.ceil(parts.length / 2));

/**
 * Keeps the first half of the words and the initials of the rest: `Thiri Aung` is `Thiri A••`.
 * A name without spaces, as Burmese ones often are, keeps the first half of its syllables.
 */
export function maskName(name) {
  const words = name.split(' ');
  if (words.length === 1) return getFirstHalf(name.match(SYLLABLE) ?? []).join('') + MASK;

  const visibleWords = getFirstHalf(words);
  const initials = words.slice(visibleWords.length).map(([initial]) => initial + MASK);
  return [...visibleWords, ...initials].join(' ');
}
