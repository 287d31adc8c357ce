import { StyleSheet, View } from 'react-native';
import { brand } from '../../theme';
import { Column, Text } from '../ui';
import { Glow } from './Artwork';
import { Floating, PopIn } from './Motion';

/** Artwork in a halo above a title: the top of an introduction, a win or a loss. */
export function GameHero({ glowColor = brand.gold, title, message, children }) {
  return (
    <Column gap="xs" align="center">
      <View style={styles.halo}>
        <Glow color={glowColor} opacity={0.5} />
        <PopIn>
          <Floating>{children}</Floating>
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
  halo: { width: 220, height: 190, alignItems: 'center', justifyContent: 'center' },
});
