import { useMutation } from '@tanstack/react-query';
import { WalletRestrictionCard } from '../../components/payments/WalletRestriction';
import {
  Button,
  Card,
  DetailRows,
  ErrorNotice,
  Notice,
  ProgressBar,
  Screen,
  Text,
} from '../../components/ui';
import { useCountdown } from '../../hooks/useCountdown';
import { useFormat } from '../../hooks/useFormat';
import { cancelCashOut } from '../../lib/api/walletClient';
import { refreshQueries } from '../../lib/queryCache';
import { spacing } from '../../theme';
import { WalletHero } from './WalletHero';

const groupCode = (code) => code.replace(/(\d{4})(?=\d)/g, '$1 ');

export function CashOutCode({ title, wallet, config, cashOut }) {
  const { t, formatDuration, formatMoney, formatMsisdn } = useFormat();
  const secondsLeft = useCountdown(cashOut.expiryTime);
  const isRedemptionRefused = wallet.isFrozen || wallet.blockedUntil !== null;
  const cancellation = useMutation({
    mutationFn: () => cancelCashOut(cashOut.id),
    onSettled: () => refreshQueries(),
  });

  const footer = (
    <>
      <ErrorNotice error={cancellation.error} />
      <Button
        variant="danger"
        label={t('wallet.cashOut.cancel')}
        isLoading={cancellation.isPending}
        onPress={cancellation.mutate}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {isRedemptionRefused && <WalletRestrictionCard wallet={wallet} />}
      <WalletHero style={{ paddingVertical: spacing.xl, gap: spacing.md }}>
        <Text tone="secondary" align="center">
          {t('wallet.cashOut.code')}
        </Text>
        <Text variant="amount" align="center" numberOfLines={1} adjustsFontSizeToFit>
          {secondsLeft > 0 ? groupCode(cashOut.code) : t('common.expired')}
        </Text>
        <ProgressBar
          tone="gold"
          fraction={secondsLeft / (config.cash.cashOutValidityMinutes * 60)}
        />
        <Text variant="strong" tone="gold" align="center">
          {t('wallet.cashOut.timeLeft', { time: formatDuration(secondsLeft) })}
        </Text>
      </WalletHero>
      <Card>
        <DetailRows
          rows={[
            { label: t('wallet.amount'), value: formatMoney(cashOut.amountMMK) },
            { label: t('common.phoneNumber'), value: formatMsisdn(wallet.msisdn) },
          ]}
        />
      </Card>
      <Notice tone="warning" icon="shield" message={t('wallet.cashOut.showCode')} />
    </Screen>
  );
}
