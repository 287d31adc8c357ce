export function describeReversal(transaction, { t }) {
  return {
    icon: 'corner-up-left',
    tone: 'info',
    title: t('payment.reversal'),
    successTitle: t('payment.reversal'),
  };
}
