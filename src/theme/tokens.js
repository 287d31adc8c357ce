export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 18, xl: 24, xxl: 32 };

export const radius = { control: 12, card: 16, hero: 22, sheet: 24, pill: 999 };

export const MIN_TARGET_SIZE = 44;

export const fontFamilies = {
  latin: {
    regular: 'Inter_400Regular',
    semibold: 'Inter_600SemiBold',
    heavy: 'Inter_800ExtraBold',
  },
  myanmar: {
    regular: 'NotoSansMyanmar_400Regular',
    semibold: 'NotoSansMyanmar_700Bold',
    heavy: 'NotoSansMyanmar_700Bold',
  },
};

export const textVariants = {
  amount: { size: 38, weight: 'heavy', lineHeightRatio: 1.2 },
  title: { size: 26, weight: 'heavy', lineHeightRatio: 1.25 },
  heading: { size: 19, weight: 'heavy' },
  rowTitle: { size: 15, weight: 'semibold' },
  strong: { size: 14, weight: 'semibold' },
  body: { size: 14, weight: 'regular' },
  secondary: { size: 13, weight: 'regular', tone: 'secondary' },
  caption: { size: 12, weight: 'semibold' },
  label: { size: 12, weight: 'semibold', tone: 'secondary', isUppercase: true },
};

/** Colours that are the same in both themes. `ink` is the text on a primary or gold fill. */
export const brand = {
  orange: '#F07C00',
  amber: '#FFAE2B',
  gold: '#FFCC33',
  darkGold: '#C9951A',
  ink: '#09090B',
  white: '#FFFFFF',
};

/** Each key from `text` to `violet` is a tone: readable on the background, a card and its own tint. */
export const palettes = {
  dark: {
    background: '#09090B',
    card: '#18181B',
    border: '#27272A',
    outline: '#52525B',
    overlay: 'rgba(0, 0, 0, 0.72)',
    text: '#F4F4F5',
    secondary: '#A1A1AA',
    primary: '#F07C00',
    success: '#34D399',
    warning: '#FACC15',
    danger: '#F87171',
    info: '#60A5FA',
    gold: '#FFCC33',
    violet: '#C084FC',
  },
  light: {
    background: '#F7F8FB',
    card: '#FFFFFF',
    border: '#E4E9F0',
    outline: '#B6C0CE',
    overlay: 'rgba(20, 24, 33, 0.5)',
    text: '#141821',
    secondary: '#485464',
    primary: '#B04A00',
    success: '#046C4E',
    warning: '#7A5600',
    danger: '#B91C1C',
    info: '#1D4ED8',
    gold: '#7A5600',
    violet: '#7E22CE',
  },
};

export const TINT_OPACITY = 0.14;

/** Adds an opacity to a `#RRGGBB` colour. */
export function withOpacity(color, opacity) {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}

/** The colour of a tone as a fill or a graphic. It is brighter than the light theme's text tones. */
export const getFillColor = (tone) => palettes.dark[tone];

export const getTint = (tone) => withOpacity(getFillColor(tone), TINT_OPACITY);
