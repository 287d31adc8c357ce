import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Flower } from '../../components/Flower';
import { brand, radius, spacing, useTheme, withOpacity } from '../../theme';

const GRADIENT_OPACITY = 0.2;
const BORDER_OPACITY = 0.45;

/** The gold card that heads the wallet's screens. */
export function WalletHero({ style, children }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[withOpacity(brand.darkGold, GRADIENT_OPACITY), withOpacity(brand.darkGold, 0)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.9, y: 0.9 }}
      style={[styles.card, { backgroundColor: colors.card }, style]}
    >
      <Flower size={170} color={brand.darkGold} opacity={0.18} style={styles.watermark} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.gutter,
    borderWidth: 1,
    borderColor: withOpacity(brand.darkGold, BORDER_OPACITY),
    borderRadius: radius.hero,
    overflow: 'hidden',
  },
  watermark: { position: 'absolute', right: -36, bottom: -48 },
});
