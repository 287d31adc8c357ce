import { describeTransaction } from '../../components/transactions/describeTransaction';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import { useFormat } from '../../hooks/useFormat';
import { HIDDEN_AMOUNT, useIsBalanceHidden } from '../../lib/balanceVisibility';

/** A ledger entry with the balance after it. */
export function WalletEntryRow({ entry: { transaction, changeMMK, balanceAfterMMK }, timeLabel }) {
  const format = useFormat();
  const isBalanceHidden = useIsBalanceHidden();
  const isRefund =
    changeMMK > 0 && transaction.paymentSource === 'wallet' && transaction.status === 'failed';
  const { title } = describeTransaction(transaction, format);
  return (
    <TransactionRow
      transaction={transaction}
      title={isRefund ? format.t('wallet.history.refund', { title }) : undefined}
      changeMMK={changeMMK}
      caption={isBalanceHidden ? HIDDEN_AMOUNT : format.formatNumber(balanceAfterMMK)}
      timeLabel={timeLabel}
    />
  );
}
