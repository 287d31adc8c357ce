import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Flower } from '../../components/Flower';
import { brand, radius, spacing } from '../../theme';

/** A light gradient with the flower watermark, for ink text. */
export function HeroCard({ gradient, children }) {
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Flower size={190} color={brand.white} opacity={0.3} style={styles.watermark} />
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.gutter, borderRadius: radius.hero, overflow: 'hidden' },
  watermark: { position: 'absolute', top: -40, right: -36 },
});
