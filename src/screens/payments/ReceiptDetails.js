import { describeTransaction } from '../../components/transactions/describeTransaction';
import { Card, DetailRows, Divider, IconButton, Row, Text } from '../../components/ui';
import { useCopyText } from '../../hooks/useCopyText';
import { useFormat } from '../../hooks/useFormat';
import { HIDDEN_AMOUNT, useIsBalanceHidden } from '../../lib/balanceVisibility';
import { spacing } from '../../theme';

function getSourceText({ paymentSource, voucherLastDigits }, t) {
  const source = t(`payment.sources.${paymentSource}`);
  return voucherLastDigits ? `${source} ···· ${voucherLastDigits}` : source;
}

/** The reference moves below its label as a whole if the two do not fit on one line. */
function ReferenceRow({ reference, canCopy }) {
  const { t } = useFormat();
  const copyText = useCopyText();
  return (
    <Row gap="xs" canWrap>
      <Text tone="secondary">{t('payment.reference')}</Text>
      <Row gap={null} style={{ marginLeft: 'auto' }}>
        <Text variant="strong">{reference}</Text>
        {canCopy && (
          <IconButton
            icon="copy"
            size={15}
            label={t('payment.copyReference')}
            onPress={() => copyText(reference)}
            style={{
              marginVertical: -spacing.md,
              marginRight: -spacing.md,
              marginLeft: -spacing.xs,
            }}
          />
        )}
      </Row>
    </Row>
  );
}

/** `hidesBalance` is for a picture that leaves the phone. */
export function ReceiptDetails({ transaction, hidesBalance }) {
  const format = useFormat();
  const { t, formatMoney, formatDateTime } = format;
  const isWalletHidden = useIsBalanceHidden();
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
        value: isWalletHidden ? HIDDEN_AMOUNT : formatMoney(walletBalanceMMK),
        isPrivate: true,
      },
  ].filter((row) => row && !(hidesBalance && row.isPrivate));
  return (
    <Card>
      {paymentRows.length > 0 && (
        <>
          <DetailRows rows={paymentRows} />
          <Divider />
        </>
      )}
      <DetailRows rows={[{ label: t('payment.date'), value: formatDateTime(createdAt) }]} />
      <ReferenceRow reference={ref} canCopy={!hidesBalance} />
    </Card>
  );
}
