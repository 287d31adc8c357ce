import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Notice } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useWallet } from '../../hooks/useWallet';
import { playSuccessHaptic } from '../../lib/haptics';
import { refreshQueries } from '../../lib/queryCache';

const POLL_INTERVAL_MS = 5000;

/** Watches the balance while its screen is open, and announces money that arrives. */
export function ArrivalNotice() {
  const { t, formatMoney } = useFormat();
  const isFocused = useIsFocused();
  const query = useWallet({
    refetchOnMount: 'always',
    refetchInterval: isFocused && POLL_INTERVAL_MS,
  });
  const balanceMMK = query.data?.balanceMMK;
  // A cached balance is no baseline: older credits would be announced as new.
  const [initialBalanceMMK, setInitialBalanceMMK] = useState(null);
  if (initialBalanceMMK === null && query.isFetchedAfterMount && query.isSuccess) {
    setInitialBalanceMMK(balanceMMK);
  }
  const arrivedMMK = balanceMMK - (initialBalanceMMK ?? balanceMMK);

  useEffect(() => {
    if (arrivedMMK > 0) {
      playSuccessHaptic();
      refreshQueries();
    }
  }, [arrivedMMK]);

  return (
    arrivedMMK > 0 && (
      <Notice
        tone="success"
        message={t('wallet.moneyArrived', { amount: formatMoney(arrivedMMK) })}
      />
    )
  );
}
