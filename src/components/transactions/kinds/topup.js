export function describeTopup({ paymentSource, loanRepayment }, { t, formatMoney }) {
  return {
    icon: 'zap',
    tone: 'success',
    title: t('topup.transactionTitle'),
    subtitle: t(`payment.sources.${paymentSource}`),
    successTitle: t('topup.complete'),
    rows: [
      loanRepayment && {
        label: t('topup.loanRepaid'),
        value: `−${formatMoney(loanRepayment.amountMMK)}`,
        isPrivate: true,
      },
    ],
  };
}
