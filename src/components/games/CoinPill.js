import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useCoins } from '../../hooks/useGames';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { getTint, radius, spacing } from '../../theme';
import { Text, Touchable } from '../ui';
import { Coin } from './Coin';
import { PopIn } from './Motion';

/** The coin balance, which opens the coin history. */
export function CoinPill() {
  const { t, formatNumber } = useFormat();
  const { openScreen } = useOpenScreen();
  const balance = useCoins().data?.balance;
  if (balance === undefined) return null;
  return (
    <Touchable
      label={t('arcade.coins', { count: balance })}
      onPress={() => openScreen('Coins')}
      style={styles.pill}
    >
      <PopIn key={balance}>
        <Coin size={20} />
      </PopIn>
      <Text variant="rowTitle" tone="gold">
        {formatNumber(balance)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md + 2,
    borderRadius: radius.pill,
    backgroundColor: getTint('gold'),
  },
});
