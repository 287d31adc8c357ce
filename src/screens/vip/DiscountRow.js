import { StyleSheet } from 'react-native';
import { Column, IconBadge, Row, Text, Touchable } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { CATEGORY_APPEARANCES } from './appearances';

/** A reward or a claim: its partner, its discount and a status `badge`. */
export function DiscountRow({ discount, subtitle, badge, onPress }) {
  const { t, localize } = useFormat();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconBadge {...CATEGORY_APPEARANCES[discount.category]} />
      <Column isFlexible>
        <Text variant="rowTitle">{localize(discount, 'partnerName')}</Text>
        <Text variant="secondary">{subtitle}</Text>
        <Row canWrap style={styles.status}>
          <Text variant="strong" tone="primary">
            {t('vip.discount', { percent: discount.discountPercent })}
          </Text>
          {badge}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  status: { marginTop: spacing.xs },
});
