import { StyleSheet } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { brand, radius, spacing } from '../theme';
import { Avatar } from './Avatar';
import { Flower } from './Flower';
import { Card, Column, Text } from './ui';

/** The hero card of a screen about one person. Without `name`, the number is the heading. */
export function PersonCard({ name, msisdn, isOwn, caption }) {
  const { formatMsisdn } = useFormat();
  return (
    <Card style={styles.card}>
      <Flower size={170} color={brand.orange} opacity={0.1} style={styles.watermark} />
      <Avatar name={name} msisdn={msisdn} isOwn={isOwn} size={68} />
      <Column isFlexible>
        <Text variant="heading">{name ?? formatMsisdn(msisdn)}</Text>
        {Boolean(name) && <Text variant="strong">{formatMsisdn(msisdn)}</Text>}
        <Text variant="secondary">{caption}</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radius.hero,
    overflow: 'hidden',
  },
  watermark: { position: 'absolute', top: -36, right: -48 },
});
