const ZERO_WIDTH_SPACE = '\u200b';

/** Lets a long address wrap before its `@` instead of inside a word. */
export const formatEmail = (email) => email.replace('@', `${ZERO_WIDTH_SPACE}@`);
