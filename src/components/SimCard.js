import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { brand, radius, spacing } from '../theme';
import { Flower } from './Flower';
import { Column, Row, Text } from './ui';

const CONTACT_LINES = 'M0 12H15M0 24H15M31 12H46M31 24H46M15 0V36M31 0V36M15 18H31';

function Chip() {
  return (
    <Svg width={46} height={36} viewBox="0 0 46 36" aria-hidden>
      <Rect width={46} height={36} rx={8} fill={brand.ink} />
      <Path d={CONTACT_LINES} stroke={brand.amber} strokeWidth={1.2} />
    </Svg>
  );
}

/** The hero card of a SIM. `title` is its number, or a text in place of one. */
export function SimCard({ label, title, caption }) {
  return (
    <LinearGradient
      colors={[brand.amber, brand.orange]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.8, y: 0.9 }}
      style={styles.card}
    >
      <Flower size={190} color={brand.white} opacity={0.2} style={styles.watermark} />
      <Row gap="md">
        <Chip />
        <Text variant="strong" color={brand.ink}>
          {label}
        </Text>
      </Row>
      <Column>
        <Text variant="title" color={brand.ink}>
          {title}
        </Text>
        <Text variant="secondary" color={brand.ink}>
          {caption}
        </Text>
      </Column>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.gutter, borderRadius: radius.hero, overflow: 'hidden' },
  watermark: { position: 'absolute', top: -26, right: -34 },
});
