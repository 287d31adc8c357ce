import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Artwork } from '../../components/games/Artwork';
import { Row, Text, Touchable } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { radius, spacing } from '../../theme';
import { GAME_COVERS } from './gameCovers';

/** Omits a game that is newer than this app. */
export function ArcadeTiles({ games }) {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  return (
    <Row align="flex-start">
      {games
        .filter(({ id }) => id in GAME_COVERS)
        .map(({ id, costCoins }) => (
          <Touchable
            key={id}
            onPress={() => openScreen('ArcadeGame', { gameId: id })}
            style={styles.tile}
          >
            <LinearGradient
              colors={GAME_COVERS[id].colors}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 1 }}
              style={styles.cover}
            >
              <Artwork layers={GAME_COVERS[id].layers} size={62} />
            </LinearGradient>
            <Text variant="strong">{t(`arcade.games.${id}.name`)}</Text>
            <Text variant="secondary" tone={costCoins === 0 ? 'success' : undefined}>
              {costCoins === 0 ? t('arcade.free') : t('arcade.coins', { count: costCoins })}
            </Text>
          </Touchable>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  cover: {
    height: 94,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radius.card,
  },
});
