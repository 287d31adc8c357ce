import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { cacheTransaction } from '../../lib/payments';
import { Column, ListRow, Text } from '../ui';
import { describeTransaction } from './describeTransaction';

const TONE_BY_STATUS = { pending: 'warning', failed: 'danger' };

/**
 * A history row that opens its receipt. `changeMMK` is the signed effect on the listed balance;
 * `caption` replaces the currency below it, and `timeLabel` the time of day. `title` is for a row that
 * is not the payment itself, such as its refund, and so shows no status.
 */
export function TransactionRow({ transaction, changeMMK, caption, timeLabel, title }) {
  const format = useFormat();
  const { t, formatNumber, formatSignedNumber, formatTime } = format;
  const { openScreen } = useOpenScreen();
  const { icon, tone, title: kindTitle, subtitle } = describeTransaction(transaction, format);
  const statusTone = title ? undefined : TONE_BY_STATUS[transaction.status];

  function openReceipt() {
    // The row's own data opens the receipt at once, offline too.
    cacheTransaction(transaction);
    openScreen('Receipt', { transactionId: transaction.id });
  }

  const amounts = (
    <Column align="flex-end">
      <Text variant="rowTitle" tone={changeMMK > 0 ? 'success' : 'text'}>
        {changeMMK ? formatSignedNumber(changeMMK) : formatNumber(transaction.amountMMK)}
      </Text>
      <Text variant="secondary" tone={statusTone}>
        {statusTone
          ? t(`payment.statuses.${transaction.status}`)
          : (caption ?? t('common.currency'))}
      </Text>
    </Column>
  );
  const details = [subtitle, timeLabel ?? formatTime(transaction.createdAt)]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title ?? kindTitle}
      subtitle={details}
      trailing={transaction.amountMMK > 0 ? amounts : undefined}
      onPress={openReceipt}
    />
  );
}
