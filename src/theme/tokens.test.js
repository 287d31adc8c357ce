import { TINT_OPACITY, brand, getFillColor, palettes } from './tokens';
import { getTextStyle } from './typography';

const MIN_CONTRAST = 4.5;
const ACCENT_TONES = ['primary', 'success', 'warning', 'danger', 'info', 'gold', 'violet'];

const parseColor = (color) => color.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, backgroundChannels) {
  const luminances = [getLuminance(parseColor(textColor)), getLuminance(backgroundChannels)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function blendTint(tone, surfaceColor) {
  const surface = parseColor(surfaceColor);
  return parseColor(getFillColor(tone)).map(
    (value, index) => value * TINT_OPACITY + surface[index] * (1 - TINT_OPACITY),
  );
}

describe.each([
  ['dark', 'background'],
  ['dark', 'card'],
  ['light', 'background'],
  ['light', 'card'],
])('on the %s %s', (scheme, surface) => {
  const colors = palettes[scheme];

  test.each(['text', 'secondary', ...ACCENT_TONES])('%s text is readable', (tone) => {
    expect(getContrast(colors[tone], parseColor(colors[surface]))).toBeGreaterThanOrEqual(
      MIN_CONTRAST,
    );
  });

  test.each(ACCENT_TONES)('text on the %s tint is readable', (tone) => {
    const tint = blendTint(tone, colors[surface]);

    const contrasts = [tone, 'text', 'secondary', 'primary'].map((textTone) =>
      getContrast(colors[textTone], tint),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

test.each(['orange', 'amber', 'gold', 'darkGold'])('ink is readable on the %s fill', (fill) => {
  expect(getContrast(brand.ink, parseColor(brand[fill]))).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

test('a Burmese label gets its own font and line height, without uppercase or spacing', () => {
  expect(getTextStyle('label', 'ယနေ့')).toEqual({
    fontFamily: 'NotoSansMyanmar_700Bold',
    fontSize: 12,
    lineHeight: 22,
  });
});
