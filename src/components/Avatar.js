import { View } from 'react-native';
import { brand, getFillColor, getTint } from '../theme';
import { Icon, Text } from './ui';

const TONES = ['info', 'success', 'violet', 'gold'];
const LARGE_SIZE = 52;

// Hermes has no Intl.Segmenter. A Myanmar consonant keeps the signs that follow it.
const INITIAL = /[\u1000-\u102a][\u102b-\u103e]*|[a-z]/i;

/** A person's initial on a circle. A linked number keeps one colour; the own number is orange. */
export function Avatar({ name, msisdn, isOwn = false, size = 42 }) {
  const tone = isOwn ? 'primary' : TONES[Number(msisdn) % TONES.length];
  const initial = name?.match(INITIAL)?.[0].toUpperCase();
  const content = { tone, color: isOwn ? brand.ink : undefined };
  const style = {
    width: size,
    height: size,
    borderRadius: size / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: isOwn ? getFillColor(tone) : getTint(tone),
  };
  return (
    <View aria-hidden style={style}>
      {initial ? (
        <Text
          variant={size >= LARGE_SIZE ? 'title' : 'rowTitle'}
          maxFontSizeMultiplier={1}
          {...content}
        >
          {initial}
        </Text>
      ) : (
        <Icon name="user" size={Math.round(size * 0.47)} {...content} />
      )}
    </View>
  );
}
