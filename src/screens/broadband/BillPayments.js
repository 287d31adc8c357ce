import {
  Button,
  Column,
  ErrorNotice,
  ListGroup,
  ListRow,
  QueryView,
  Section,
  Text,
  getQueryItems,
} from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { fetchBroadbandPayments } from '../../lib/api/broadbandClient';
import { PERSISTED } from '../../lib/queryCache';

export const BILL_PAYMENTS_KEY = ['broadbandPayments'];

/** Only the user's own payments have a `transactionId`, and so a receipt. */
function PaymentRow({ payment: { transactionId, amountMMK, dueDate, isReversed, createdAt } }) {
  const { t, formatDate, formatShortDate, formatNumber } = useFormat();
  const { openScreen } = useOpenScreen();
  const amount = (
    <Column align="flex-end">
      <Text variant="rowTitle">{formatNumber(amountMMK)}</Text>
      <Text variant="secondary">{t('common.currency')}</Text>
    </Column>
  );
  const paidUntilText = t('broadband.paidUntil', { date: formatShortDate(dueDate) });
  return (
    <ListRow
      icon={isReversed ? 'corner-up-left' : 'check'}
      tone={isReversed ? 'info' : 'success'}
      title={formatDate(createdAt)}
      subtitle={isReversed ? t('payment.reversal') : paidUntilText}
      trailing={amount}
      onPress={transactionId && (() => openScreen('Receipt', { transactionId }))}
    />
  );
}

export function BillPayments({ accountNo }) {
  const { t } = useFormat();
  const query = usePagedQuery({
    queryKey: [...BILL_PAYMENTS_KEY, { accountNo }],
    fetchPage: fetchBroadbandPayments,
    ...PERSISTED,
  });
  const payments = getQueryItems(query);
  return (
    <Section title={t('broadband.payments')}>
      <QueryView query={query} skeletonHeights={[66]} hasStaleNotice={false}>
        {() => (
          <ListGroup>
            {payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
            {payments.length === 0 && (
              <ListRow
                icon="file-text"
                tone="secondary"
                title={t('broadband.noPaymentsTitle')}
                subtitle={t('broadband.noPaymentsMessage')}
              />
            )}
          </ListGroup>
        )}
      </QueryView>
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t('broadband.olderPayments')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
