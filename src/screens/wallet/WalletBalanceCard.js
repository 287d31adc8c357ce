import { StyleSheet } from 'react-native';
import { Amount, Button, IconButton, Row, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { spacing } from '../../theme';
import { HIDDEN_AMOUNT, setIsBalanceHidden, useIsBalanceHidden } from '../../lib/balanceVisibility';
import { WalletHero } from './WalletHero';

export function WalletBalanceCard({ wallet }) {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  const isHidden = useIsBalanceHidden();
  return (
    <WalletHero>
      <Row gap={null} style={styles.labelRow}>
        <Text tone="secondary">{t('wallet.available')}</Text>
        <IconButton
          icon={isHidden ? 'eye-off' : 'eye'}
          size={17}
          tone="secondary"
          label={t(isHidden ? 'wallet.showBalance' : 'wallet.hideBalance')}
          onPress={() => setIsBalanceHidden(!isHidden)}
        />
      </Row>
      {isHidden ? (
        <Text variant="amount" role="img" aria-label={t('wallet.balanceHidden')}>
          {HIDDEN_AMOUNT}
        </Text>
      ) : (
        <Amount value={wallet.balanceMMK} />
      )}
      <Row canWrap>
        <Button
          isCompact
          icon="plus"
          label={t('wallet.addMoney.title')}
          onPress={() => openScreen('AddMoney')}
        />
        <Button
          isCompact
          variant="outline"
          label={t('wallet.cashOut.title')}
          onPress={() => openScreen('CashOut')}
        />
      </Row>
    </WalletHero>
  );
}

const styles = StyleSheet.create({
  labelRow: { marginTop: -spacing.md, marginBottom: -spacing.md },
});
