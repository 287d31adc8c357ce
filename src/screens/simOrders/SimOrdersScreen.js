import { SimCard } from '../../components/SimCard';
import {
  Button,
  EmptyState,
  GroupedRow,
  ListGroup,
  ListRow,
  QueryList,
  Screen,
  Section,
  getQueryItems,
} from '../../components/ui';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useFormat } from '../../hooks/useFormat';
import { useNumberHolds } from '../../hooks/useNumberHolds';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { fetchSimOrders } from '../../lib/api/simOrdersClient';
import { PERSISTED } from '../../lib/queryCache';
import { APPEARANCE_BY_STATUS } from './orderStatuses';
import { formatOrderNumber } from './orderTexts';

function OrderRow({ order, onPress }) {
  const format = useFormat();
  const { t, formatDay } = format;
  const statusText = t(`simOrders.statuses.${order.status}`);
  return (
    <ListRow
      {...APPEARANCE_BY_STATUS[order.status]}
      title={formatOrderNumber(order, format)}
      subtitle={`${statusText} · ${formatDay(order.timeline.at(-1).occurredAt)}`}
      onPress={onPress}
    />
  );
}

export function SimOrdersScreen({ navigation }) {
  const { t, formatMoney, formatMsisdn } = useFormat();
  const reservedMsisdn = useNumberHolds()[0]?.msisdn;
  const priceMMK = useAppConfig().data?.simOrders.priceMMK;
  const query = usePagedQuery({
    queryKey: ['simOrders'],
    fetchPage: fetchSimOrders,
    ...PERSISTED,
  });
  const orders = getQueryItems(query);

  const header = (
    <>
      <SimCard
        label={t('common.appName')}
        title={t('simOrders.heroTitle')}
        caption={priceMMK && t('simOrders.heroCaption', { price: formatMoney(priceMMK) })}
      />
      <ListGroup>
        <ListRow
          icon="hash"
          title={t('numbers.title')}
          subtitle={
            reservedMsisdn
              ? t('simOrders.heldNumber', { number: formatMsisdn(reservedMsisdn) })
              : t('simOrders.numberPrompt')
          }
          onPress={() => navigation.navigate('NumberSearch')}
        />
      </ListGroup>
      {orders.length > 0 && <Section title={t('simOrders.yourOrders')} />}
    </>
  );
  const emptyState = (
    <EmptyState
      icon="truck"
      title={t('simOrders.emptyTitle')}
      message={t('simOrders.emptyMessage')}
    />
  );
  const footer = (
    <Button
      icon="plus"
      label={t('simOrders.newOrder')}
      onPress={() => navigation.navigate('NewSimOrder', { reservedMsisdn })}
    />
  );
  return (
    <Screen title={t('simOrders.title')} footer={footer} isScrollable={false}>
      <QueryList
        query={query}
        header={header}
        empty={emptyState}
        skeletonHeights={[66, 66, 66]}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === orders.length - 1}>
            <OrderRow
              order={item}
              onPress={() => navigation.navigate('SimOrder', { orderId: item.id })}
            />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}
