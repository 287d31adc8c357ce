import { EmptyState, QueryView, Screen } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useTrackedTransaction } from '../../hooks/useTrackedTransaction';
import { Receipt } from './Receipt';
import { UnansweredPayment } from './UnansweredPayment';

export function ReceiptScreen({ route, navigation }) {
  const { t } = useFormat();
  const tracking = useTrackedTransaction(route.params.transactionId);
  const { transaction, payment, query } = tracking;

  if (transaction)
    return (
      <Receipt
        key={transaction.id}
        transaction={transaction}
        payment={payment}
        onRefresh={query.refetch}
      />
    );
  if (payment) return <UnansweredPayment tracking={tracking} />;
  return (
    <Screen title={t('payment.receipt')}>
      <QueryView query={query} skeletonHeights={[160, 220]}>
        {() => (
          <EmptyState
            icon="file-text"
            title={t('payment.notFound')}
            action={{ label: t('common.back'), onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
