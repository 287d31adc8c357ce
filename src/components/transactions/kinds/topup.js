export function describeTopup(transaction, { t, formatMoney }) {
  const { loanRepaidMMK } = transaction;
  return {
    icon: 'zap',
    tone: 'success',
    title: t('topup.transactionTitle'),
    subtitle: t(`payment.sources.${transaction.paymentSource}`),
    successTitle: t('topup.complete'),
    rows: [
      loanRepaidMMK > 0 && {
        label: t('topup.loanRepaid'),
        value: `−${formatMoney(loanRepaidMMK)}`,
      },
    ],
  };
}
