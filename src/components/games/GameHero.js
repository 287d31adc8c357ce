import { StyleSheet, View } from 'react-native';
import { brand } from '../../theme';
import { Column, Text } from '../ui';
import { Glow } from './Artwork';
import { Floating, PopIn } from './Motion';
import { useIsShortScreen } from './useIsShortScreen';

const ARTWORK_SIZE = 130;
const SHORT_ARTWORK_SIZE = 80;
const HALO_WIDTH_RATIO = 1.7;
const HALO_HEIGHT_RATIO = 1.45;

/** The top of an introduction, a win or a loss: the artwork `children(size)` above a title. */
export function GameHero({ glowColor = brand.gold, title, message, children }) {
  const size = useIsShortScreen() ? SHORT_ARTWORK_SIZE : ARTWORK_SIZE;
  const haloSize = { width: size * HALO_WIDTH_RATIO, height: size * HALO_HEIGHT_RATIO };
  return (
    <Column gap="xs" align="center">
      <View style={[styles.halo, haloSize]}>
        <Glow color={glowColor} opacity={0.5} />
        <PopIn>
          <Floating>{children(size)}</Floating>
        </PopIn>
      </View>
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && <Text align="center">{message}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({
  halo: { alignItems: 'center', justifyContent: 'center' },
});
