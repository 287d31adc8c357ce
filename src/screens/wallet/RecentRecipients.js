import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { HorizontalScroller, Column, Row, Text, Touchable } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { fetchRecentRecipients } from '../../lib/api/walletClient';
import { normalizeDigits } from '../../lib/contract';
import { PERSISTED } from '../../lib/queryCache';
import { radius, spacing, useTheme } from '../../theme';

function RecipientOption({ recipient: { msisdn, maskedName }, typedNumber, onSelect }) {
  const { formatMsisdn } = useFormat();
  const { colors } = useTheme();
  const number = formatMsisdn(msisdn);
  const isSelected = normalizeDigits(number) === normalizeDigits(typedNumber);
  const borderColor = isSelected ? colors.primary : colors.border;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(number)}
      style={[styles.option, { backgroundColor: colors.card, borderColor }]}
    >
      <Avatar name={maskedName} msisdn={msisdn} size={36} />
      <Column>
        <Text variant="strong">{maskedName}</Text>
        <Text variant="secondary">{number}</Text>
      </Column>
    </Touchable>
  );
}

/** Shortcuts that fill the number field, whose text is `typedNumber`. */
export function RecentRecipients({ typedNumber, onSelect }) {
  const { t } = useFormat();
  const { data } = useQuery({
    queryKey: ['walletRecipients'],
    queryFn: fetchRecentRecipients,
    ...PERSISTED,
  });
  if (!data?.items.length) return null;

  return (
    <HorizontalScroller>
      <Row align="stretch" role="radiogroup" aria-label={t('wallet.send.recent')}>
        {data.items.map((recipient) => (
          <RecipientOption
            key={recipient.msisdn}
            recipient={recipient}
            typedNumber={typedNumber}
            onSelect={onSelect}
          />
        ))}
      </Row>
    </HorizontalScroller>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
