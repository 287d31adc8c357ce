import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { RemovalSheet } from '../../components/RemovalSheet';
import { Button, Card, DetailRows, QueryView, Screen, showToast } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { fetchBroadband, unlinkBroadband } from '../../lib/api/broadbandClient';
import { PERSISTED, queryClient, refreshQueries } from '../../lib/queryCache';
import { BILL_PAYMENTS_KEY, BillPayments } from './BillPayments';
import { LinkAccountScreen } from './LinkAccountScreen';
import { PayBillButton } from './PayBillButton';
import { PlanCard } from './PlanCard';

const BROADBAND_KEY = ['broadband'];

/** Caches the newly linked `account`, or its absence, and drops the previous one's payments. */
function replaceCachedAccount(account) {
  queryClient.setQueryData(BROADBAND_KEY, { account });
  queryClient.removeQueries({ queryKey: BILL_PAYMENTS_KEY });
  refreshQueries();
}

function UnlinkSheet({ onClose }) {
  const { t } = useFormat();

  function handleUnlinked() {
    replaceCachedAccount(undefined);
    showToast(t('broadband.unlinked'));
  }

  return (
    <RemovalSheet
      title={t('broadband.unlinkTitle')}
      message={t('broadband.unlinkMessage')}
      confirmLabel={t('broadband.confirmUnlink')}
      onRemove={unlinkBroadband}
      onRemoved={handleUnlinked}
      onClose={onClose}
    />
  );
}

function AccountDetails({ account }) {
  const { t, formatMoney, formatDate, formatDays } = useFormat();
  const [isUnlinking, setIsUnlinking] = useState(false);
  const { accountNo, dueDate, priceMMK, periodDays } = account;
  return (
    <>
      <PlanCard account={account} />
      <Card>
        <DetailRows
          rows={[
            { label: t('broadband.accountNo'), value: accountNo },
            { label: t('broadband.dueDate'), value: formatDate(dueDate) },
            {
              label: t('broadband.price'),
              value: `${formatMoney(priceMMK)} / ${formatDays(periodDays)}`,
            },
          ]}
        />
      </Card>
      <BillPayments accountNo={accountNo} />
      <Button variant="link" label={t('broadband.unlink')} onPress={() => setIsUnlinking(true)} />
      {isUnlinking && <UnlinkSheet onClose={() => setIsUnlinking(false)} />}
    </>
  );
}

export function BroadbandScreen() {
  const { t } = useFormat();
  const query = useQuery({ queryKey: BROADBAND_KEY, queryFn: fetchBroadband, ...PERSISTED });
  const account = query.data?.account;
  if (query.data && !account) return <LinkAccountScreen onLinked={replaceCachedAccount} />;

  return (
    <Screen
      title={t('broadband.title')}
      footer={account && <PayBillButton account={account} />}
      onRefresh={refreshQueries}
    >
      <QueryView query={query} skeletonHeights={[160, 118, 134]}>
        {() => <AccountDetails account={account} />}
      </QueryView>
    </Screen>
  );
}
