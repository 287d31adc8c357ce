import { StyleSheet, View } from 'react-native';
import { Card, Column, Row, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { brand, radius, spacing, useTheme } from '../../theme';
import { getUnitPrice } from './packRules';
import { PackTile } from './PackTile';

function PricePill({ priceMMK, isFilled }) {
  const { formatMoney } = useFormat();
  const { colors } = useTheme();
  const pillStyle = isFilled
    ? { backgroundColor: brand.orange, borderColor: brand.orange }
    : { borderColor: colors.outline };
  return (
    <View style={[styles.pill, pillStyle]}>
      <Text variant="strong" color={isFilled ? brand.ink : colors.text}>
        {formatMoney(priceMMK)}
      </Text>
    </View>
  );
}

/** One pack on sale, at the price of `offer` if given. `highlight` says why it stands out. */
export function PackCard({ pack, offer, highlight, onBuy }) {
  const { t, localize, formatContents, formatDays, formatMoney, formatNumber } = useFormat();
  const { priceMMK } = offer ?? pack;
  const unitPrice = getUnitPrice(pack, priceMMK);
  const validity = formatDays(pack.validityDays);
  const extras = formatContents(pack.dataMB > 0 ? { ...pack, dataMB: 0 } : { sms: pack.sms });
  const badges = [highlight, offer && t('packs.yourOffer')].filter(Boolean);
  const spokenParts = [localize(pack), formatContents(pack), validity, formatMoney(priceMMK)];
  return (
    <Card
      label={[...spokenParts, ...badges].join(', ')}
      onPress={() => onBuy(pack, offer)}
      style={[styles.card, highlight && { borderColor: brand.orange }]}
    >
      <Row gap="md">
        <PackTile pack={pack} />
        <Row isFlexible canWrap>
          <Column style={styles.description}>
            {Boolean(highlight) && (
              <Text variant="caption" tone="primary">
                {highlight}
              </Text>
            )}
            {offer && (
              <Row gap={null} canWrap>
                <Text variant="caption" tone="primary" style={styles.offerLabel}>
                  {t('packs.yourOffer')}
                </Text>
                <Text variant="caption" tone="secondary" style={styles.regularPrice}>
                  {formatNumber(pack.priceMMK)}
                </Text>
              </Row>
            )}
            <Text variant="rowTitle">{localize(pack)}</Text>
            {Boolean(extras) && <Text variant="secondary">{`+ ${extras}`}</Text>}
            <Text variant="secondary">
              {t(`packs.terms.${unitPrice.unit}`, {
                validity,
                price: formatNumber(unitPrice.priceMMK),
              })}
            </Text>
          </Column>
          <PricePill priceMMK={priceMMK} isFilled={Boolean(highlight || offer)} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  // The price moves below a description that would be narrower than this basis.
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 104 },
  pill: {
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  offerLabel: { marginRight: 6 },
  regularPrice: { textDecorationLine: 'line-through' },
});
