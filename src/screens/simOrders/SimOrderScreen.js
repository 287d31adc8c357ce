import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { SimCard } from '../../components/SimCard';
import {
  Button,
  Card,
  ConfirmSheet,
  DetailRows,
  Notice,
  QueryView,
  Screen,
} from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { cancelSimOrder, fetchSimOrder } from '../../lib/api/simOrdersClient';
import { MINUTE_MS } from '../../lib/contract';
import { PERSISTED, queryClient, refreshQueries } from '../../lib/queryCache';
import { isOrderOpen } from './orderStatuses';
import { buildDeliveryRows, formatOrderNumber } from './orderTexts';
import { OrderTimeline } from './OrderTimeline';

const getOrderKey = (id) => ['simOrder', { id }];

function CancelOrderSheet({ order, onClose }) {
  const { t, formatMoney, formatMsisdn } = useFormat();
  const cancellation = useMutation({
    mutationFn: () => cancelSimOrder(order.id),
    onSuccess(cancelledOrder) {
      queryClient.setQueryData(getOrderKey(order.id), cancelledOrder);
      onClose();
    },
    onSettled: () => void refreshQueries(),
  });
  const consequences = [
    t(`simOrders.cancelMessages.${order.paymentSource}`, { price: formatMoney(order.priceMMK) }),
    order.reservedMsisdn &&
      t('simOrders.cancelMessages.number', { number: formatMsisdn(order.reservedMsisdn) }),
  ];
  return (
    <ConfirmSheet
      title={t('simOrders.cancelTitle')}
      message={consequences.filter(Boolean).join(' ')}
      confirmLabel={t('simOrders.confirmCancel')}
      cancelLabel={t('simOrders.keep')}
      mutation={cancellation}
      onConfirm={cancellation.mutate}
      onClose={onClose}
    />
  );
}

function OrderDetails({ order }) {
  const format = useFormat();
  const { t, formatMoney } = format;
  const [isCancelling, setIsCancelling] = useState(false);
  const price = formatMoney(order.priceMMK);
  const isCashDue = order.paymentSource === 'cash' && isOrderOpen(order);
  const isRefunded = order.paymentSource === 'wallet' && order.status === 'cancelled';
  return (
    <>
      <SimCard
        label={t(`simOrders.types.${order.simType}`)}
        title={formatOrderNumber(order, format)}
        caption={`${t('simOrders.orderNo')} ${order.orderNo}`}
      />
      {isCashDue && <Notice message={t('simOrders.cashDue', { price })} />}
      {isRefunded && <Notice tone="success" message={t('simOrders.refunded', { price })} />}
      <OrderTimeline order={order} />
      <Card>
        <DetailRows
          rows={[
            ...buildDeliveryRows(order, format),
            { label: t('simOrders.price'), value: price },
          ]}
        />
      </Card>
      {order.canCancel && (
        <Button
          variant="outline"
          label={t('simOrders.cancel')}
          onPress={() => setIsCancelling(true)}
        />
      )}
      {isCancelling && <CancelOrderSheet order={order} onClose={() => setIsCancelling(false)} />}
    </>
  );
}

export function SimOrderScreen({ route }) {
  const { t } = useFormat();
  const isFocused = useIsFocused();
  const { orderId } = route.params;
  const query = useQuery({
    queryKey: getOrderKey(orderId),
    queryFn: () => fetchSimOrder(orderId),
    // An inbox entry opens this screen because the status has just changed.
    staleTime: 0,
    refetchInterval: ({ state: { data } }) => isFocused && data && isOrderOpen(data) && MINUTE_MS,
    ...PERSISTED,
  });
  return (
    <Screen title={t('simOrders.order')} onRefresh={query.refetch}>
      <QueryView query={query} skeletonHeights={[140, 240, 150]}>
        {(order) => <OrderDetails order={order} />}
      </QueryView>
    </Screen>
  );
}
