export function describeBroadband({ broadband }, { t, localize, formatDate }) {
  return {
    icon: 'wifi',
    tone: 'violet',
    title: t('broadband.title'),
    successTitle: t('broadband.paid'),
    recipientRow: { label: t('broadband.accountNo'), value: broadband.accountNo },
    rows: [
      { label: t('broadband.plan'), value: localize(broadband, 'plan') },
      { label: t('broadband.newDueDate'), value: formatDate(broadband.dueDate), tone: 'success' },
    ],
  };
}
