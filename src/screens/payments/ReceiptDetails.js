import { describeTransaction } from '../../components/transactions/describeTransaction';
import { Card, DetailRows, Divider, IconButton } from '../../components/ui';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';

function getSourceText({ paymentSource, voucherLastDigits }, t) {
  const source = t(`payment.sources.${paymentSource}`);
  return voucherLastDigits ? `${source} ···· ${voucherLastDigits}` : source;
}

/** `hidesBalance` is for a picture that leaves the phone. */
export function ReceiptDetails({ transaction, hidesBalance }) {
  const format = useFormat();
  const { t, formatMoney, formatDateTime } = format;
  const copyText = useCopyText();
  const { recipientRow, hasSourceRow, rows } = describeTransaction(transaction, format);
  const { status, paymentSource, mainBalanceMMK, walletBalanceMMK, createdAt, ref } = transaction;
  const paymentRows = [
    recipientRow,
    hasSourceRow &&
      paymentSource && { label: t('payment.paidWith'), value: getSourceText(transaction, t) },
    ...rows,
    mainBalanceMMK !== undefined && {
      label: t('payment.newBalance'),
      value: formatMoney(mainBalanceMMK),
      tone: 'success',
      isPrivate: true,
    },
    status === 'success' &&
      walletBalanceMMK !== undefined && {
        label: t('payment.walletBalance'),
        value: formatMoney(walletBalanceMMK),
        isPrivate: true,
      },
  ].filter((row) => row && !(hidesBalance && row.isPrivate));
  const copyButton = (
    <IconButton
      icon="copy"
      size={15}
      label={t('payment.copyReference')}
      onPress={() => copyText(ref)}
      style={{ marginVertical: -spacing.md, marginRight: -spacing.md, marginLeft: -spacing.xs }}
    />
  );
  return (
    <Card>
      {paymentRows.length > 0 && (
        <>
          <DetailRows rows={paymentRows} />
          <Divider />
        </>
      )}
      <DetailRows
        rows={[
          { label: t('payment.date'), value: formatDateTime(createdAt) },
          { label: t('payment.reference'), value: ref, trailing: !hidesBalance && copyButton },
        ]}
      />
    </Card>
  );
}
