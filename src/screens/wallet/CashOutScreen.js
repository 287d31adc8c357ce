import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { PaymentSheet } from '../../components/payments/PaymentSheet';
import { Button, ListGroup, ListRow, Notice, QueryPlaceholder, Screen } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { usePayment } from '../../hooks/usePayment';
import { fetchCurrentCashOut } from '../../lib/api/walletClient';
import { SECOND_MS } from '../../lib/contract';
import { getTransactionKey } from '../../lib/payments';
import { queryClient, refreshQueries } from '../../lib/queryCache';
import { removePayment } from '../../lib/stores/paymentsStore';
import { buildCashOutRequest } from '../../lib/walletRequests';
import { AvailableBalance } from './AvailableBalance';
import { CashOutCode } from './CashOutCode';
import { OutgoingAmountField, parseOutgoingAmount } from './OutgoingAmountField';
import { WalletGate } from './WalletGate';

const CASH_OUT_KEY = ['cashOut'];
const PRESETS_MMK = [10_000, 50_000, 100_000];
const POLL_INTERVAL_MS = 4000;

/** The expiry is counted from the response, since the phone's clock can be wrong. */
async function loadCashOut() {
  const { cashOut } = await fetchCurrentCashOut();
  if (!cashOut) return null;
  return { ...cashOut, expiryTime: Date.now() + cashOut.expiresInSeconds * SECOND_MS };
}

function CashOutForm({ title, wallet, config }) {
  const format = useFormat();
  const { t } = format;
  const navigation = useNavigation();
  const [amountText, setAmountText] = useState('');
  const amountMMK = parseOutgoingAmount(amountText, wallet);
  const payment = usePayment({
    onSent(transactionId, transaction) {
      if (!transaction) return navigation.replace('Receipt', { transactionId });
      removePayment(transactionId);
      queryClient.resetQueries({ queryKey: CASH_OUT_KEY });
    },
  });

  const confirmCashOut = () =>
    payment.start({
      ...buildCashOutRequest(amountMMK, format),
      sourceBalanceMMK: wallet.balanceMMK,
    });

  return (
    <Screen
      title={title}
      footer={
        <Button label={t('common.continue')} isDisabled={!amountMMK} onPress={confirmCashOut} />
      }
    >
      <AvailableBalance wallet={wallet} />
      <OutgoingAmountField
        wallet={wallet}
        presetsMMK={PRESETS_MMK}
        value={amountText}
        onChangeText={setAmountText}
      />
      <Notice
        icon="clock"
        message={t('wallet.cashOut.notice', { minutes: config.cash.cashOutValidityMinutes })}
      />
      <ListGroup>
        <ListRow
          icon="map-pin"
          title={t('wallet.findStore')}
          onPress={() => navigation.navigate('Stores')}
        />
      </ListGroup>
      <PaymentSheet payment={payment} />
    </Screen>
  );
}

/** Shows the form, then the code, then the receipt once the code is redeemed or refunded. */
function CashOut(props) {
  const navigation = useNavigation();
  const shownId = useRef(null);
  // The code is as good as cash, so it is never persisted and leaves memory with this screen.
  const query = useQuery({
    queryKey: CASH_OUT_KEY,
    queryFn: loadCashOut,
    gcTime: 0,
    refetchInterval: ({ state }) => Boolean(state.data) && POLL_INTERVAL_MS,
  });
  const cashOut = query.data;

  useEffect(() => {
    if (cashOut) shownId.current = cashOut.id;
    if (cashOut !== null || !shownId.current) return;
    queryClient.removeQueries({ queryKey: getTransactionKey(shownId.current) });
    refreshQueries();
    navigation.replace('Receipt', { transactionId: shownId.current });
  }, [cashOut, navigation]);

  if (cashOut) return <CashOutCode {...props} cashOut={cashOut} />;
  if (cashOut === null) return <CashOutForm {...props} />;
  return (
    <Screen title={props.title}>
      <QueryPlaceholder query={query} skeletonHeights={[180, 88]} />
    </Screen>
  );
}

export function CashOutScreen() {
  const { t } = useFormat();
  return (
    <WalletGate title={t('wallet.cashOut.title')}>{(props) => <CashOut {...props} />}</WalletGate>
  );
}
