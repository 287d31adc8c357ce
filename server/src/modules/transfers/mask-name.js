/** A letter with its marks, and any following Myanmar consonant that an asat or a virama binds to it. */
const SYLLABLE = /\P{M}\p{M}*(?:(?:\P{M}\u1037?[\u1039\u103a]|(?<=\u1039)\P{M})\p{M}*)*/gu;
const MASK_CHARACTER = '•';

function maskWord(word) {
  const syllables = word.match(SYLLABLE) ?? [];
  const visibleCount = Math.ceil(syllables.length / 2);
  const mask = MASK_CHARACTER.repeat(syllables.length - visibleCount);
  return syllables.slice(0, visibleCount).join('') + mask;
}

/** Hides the second half of each word: `Thiri Aung` is `Thi•• Au••`. */
export function maskName(name) {
  return name.split(' ').map(maskWord).join(' ');
}
