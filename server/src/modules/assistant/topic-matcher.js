import { normalizeSearchText } from '../../contract/search-text.js';
import { TOPIC_RULES } from './topic-rules.js';

const MYANMAR_LETTER = /[\u1000-\u103f]/;
const APOSTROPHE = /['\u2019]/g;

export const hasMyanmarText = (text) => MYANMAR_LETTER.test(text);

/** English keywords match whole words with common endings. Burmese has no word boundaries. */
function buildKeywordPattern(keyword) {
  const text = normalizeSearchText(keyword);
  if (hasMyanmarText(keyword)) return [...text].join(' ?');
  return `(?<![a-z])${text}(s|es|d|ed|ing)?(?![a-z])`;
}

const COMPILED_RULES = TOPIC_RULES.map(([topic, ...groups]) => ({
  topic,
  patterns: groups.map((group) => RegExp(group.split('|').map(buildKeywordPattern).join('|'))),
}));

/** Returns the topic of an English or Burmese question, or undefined. */
export function findTopic(question) {
  const text = normalizeSearchText(question).replace(APOSTROPHE, '');
  return COMPILED_RULES.find(({ patterns }) => patterns.every((pattern) => pattern.test(text)))
    ?.topic;
}
