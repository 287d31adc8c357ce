import { WalletRestrictionCard } from '../../components/payments/WalletRestriction';
import { Card, Row, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import { HIDDEN_AMOUNT, useIsBalanceHidden } from '../../lib/balanceVisibility';

/** Heads a payment form with what the wallet can pay, or with the reason why it cannot. */
export function AvailableBalance({ wallet }) {
  const { t, formatMoney } = useFormat();
  const isHidden = useIsBalanceHidden();
  if (wallet.status !== 'active') return <WalletRestrictionCard wallet={wallet} />;
  return (
    <Card tone="gold" style={{ paddingVertical: spacing.md }}>
      <Row justify="space-between" canWrap>
        <Text tone="secondary">{t('wallet.available')}</Text>
        <Text variant="heading">{isHidden ? HIDDEN_AMOUNT : formatMoney(wallet.balanceMMK)}</Text>
      </Row>
    </Card>
  );
}
