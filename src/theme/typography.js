import { fontFamilies, textVariants } from './tokens';

const MYANMAR_SCRIPT = /[\u1000-\u109f]/;
const LATIN_LINE_HEIGHT_RATIO = 1.4;
// A smaller ratio clips stacked marks.
const MYANMAR_LINE_HEIGHT_RATIO = 1.8;
// Burmese letters are wider and taller than Latin ones of the same size.
const MYANMAR_HEADING_SCALE = 0.86;
const MAX_UNSCALED_SIZE = 15;

export const MAX_FONT_SCALE = 1.4;

/** Picks font and line height from the script of `text`, whatever the interface language. */
export function getTextStyle(variant, text) {
  const {
    size,
    weight,
    isUppercase,
    lineHeightRatio = LATIN_LINE_HEIGHT_RATIO,
  } = textVariants[variant];
  if (MYANMAR_SCRIPT.test(text)) {
    const fontSize = size > MAX_UNSCALED_SIZE ? Math.round(size * MYANMAR_HEADING_SCALE) : size;
    const lineHeight = Math.ceil(fontSize * MYANMAR_LINE_HEIGHT_RATIO);
    return { fontFamily: fontFamilies.myanmar[weight], fontSize, lineHeight };
  }
  return {
    fontFamily: fontFamilies.latin[weight],
    fontSize: size,
    lineHeight: Math.ceil(size * lineHeightRatio),
    ...(isUppercase && { textTransform: 'uppercase', letterSpacing: 1.1 }),
  };
}
