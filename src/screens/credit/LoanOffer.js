import { StyleSheet } from 'react-native';
import { Amount, Card, DetailRows, Icon, Row, Section, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { brand, spacing } from '../../theme';

const MIN_OPTION_WIDTH = '45%';

/** The rows that the screen and the confirmation both show. */
export function buildCostRows({ amountMMK, feeMMK }, { t, formatMoney }) {
  return [
    { label: t('credit.youGet'), value: formatMoney(amountMMK) },
    { label: t('credit.fee'), value: formatMoney(feeMMK) },
    { label: t('credit.toRepay'), value: formatMoney(amountMMK + feeMMK), tone: 'primary' },
  ];
}

function AmountOption({ offer, isChecked, onPress }) {
  const { t, formatMoney } = useFormat();
  const feeText = t('credit.feeAmount', { amount: formatMoney(offer.feeMMK) });
  return (
    <Card
      role="radio"
      aria-checked={isChecked}
      label={`${formatMoney(offer.amountMMK)}, ${feeText}`}
      tone={isChecked ? 'primary' : undefined}
      gap="xs"
      style={[styles.option, isChecked && styles.checkedOption]}
      onPress={onPress}
    >
      <Icon name={isChecked ? 'check-circle' : 'circle'} tone={isChecked ? 'primary' : 'outline'} />
      <Amount variant="heading" value={offer.amountMMK} />
      <Text variant="caption" tone="secondary">
        {feeText}
      </Text>
    </Card>
  );
}

export function LoanOffer({ offers, selectedOffer, onSelect }) {
  const format = useFormat();
  const { t } = format;
  return (
    <Section title={t('credit.chooseAmount')}>
      <Row role="radiogroup" aria-label={t('credit.chooseAmount')} align="stretch" canWrap>
        {offers.map((offer) => (
          <AmountOption
            key={offer.amountMMK}
            offer={offer}
            isChecked={offer === selectedOffer}
            onPress={() => onSelect(offer)}
          />
        ))}
      </Row>
      <Card>
        <DetailRows rows={buildCostRows(selectedOffer, format)} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, minWidth: MIN_OPTION_WIDTH, padding: spacing.md },
  checkedOption: { borderColor: brand.orange },
});
