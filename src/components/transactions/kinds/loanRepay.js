export function describeLoanRepay({ owedMMK }, { t, formatMoney }) {
  return {
    icon: 'life-buoy',
    tone: 'info',
    title: t('credit.repayment'),
    successTitle: t('credit.repayment'),
    recipientRow: undefined,
    rows: [{ label: t('credit.stillOwed'), value: formatMoney(owedMMK) }],
  };
}
