import { StyleSheet, View } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { parseAmount } from '../lib/amounts';
import { spacing } from '../theme';
import { Chip, Column, Row, Text, TextField } from './ui';

/**
 * An amount as typed, with chips for `presetsMMK`. `range` is that of parseAmount; `hint` and
 * `rangeError` replace the sentence that states it.
 */
export function AmountField({
  value,
  onChangeText,
  range,
  presetsMMK,
  hint,
  rangeError,
  ...props
}) {
  const { t, formatNumber, formatMoney } = useFormat();
  const { amountMMK, error } = parseAmount(value, range);
  const rangeText = t('wallet.amountErrors.range', {
    min: formatNumber(range.minMMK ?? 1),
    max: formatMoney(range.maxMMK),
  });
  const messageByError = {
    fraction: t('wallet.amountErrors.fraction'),
    notNumber: t('wallet.amountErrors.notNumber'),
    range: rangeError ?? rangeText,
  };

  return (
    <Column gap="sm">
      <TextField
        label={t('wallet.amount')}
        placeholder="0"
        inputMode="numeric"
        value={value}
        onChangeText={onChangeText}
        onBlur={() => amountMMK && onChangeText(formatNumber(amountMMK))}
        hint={hint ?? rangeText}
        error={messageByError[error]}
        trailing={
          <Text variant="strong" tone="secondary" style={styles.currency}>
            {t('common.currency')}
          </Text>
        }
        {...props}
      />
      {presetsMMK && (
        <Row canWrap role="radiogroup" aria-label={t('wallet.commonAmounts')}>
          {presetsMMK.map((presetMMK) => (
            <View key={presetMMK} style={styles.preset}>
              <Chip
                role="radio"
                aria-checked={presetMMK === amountMMK}
                label={formatNumber(presetMMK)}
                isSelected={presetMMK === amountMMK}
                onPress={() => onChangeText(formatNumber(presetMMK))}
              />
            </View>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  preset: { flexGrow: 1, minWidth: '30%' },
  currency: { flexShrink: 0, marginRight: spacing.md },
});
