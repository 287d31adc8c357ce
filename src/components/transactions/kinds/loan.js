export function describeLoan({ feeMMK, owedMMK }, { t, formatMoney }) {
  return {
    icon: 'life-buoy',
    tone: 'info',
    title: t('credit.title'),
    successTitle: t('credit.added'),
    rows: [
      { label: t('credit.fee'), value: formatMoney(feeMMK) },
      { label: t('credit.toRepay'), value: formatMoney(owedMMK) },
    ],
    nextSteps: [
      {
        icon: 'package',
        title: t('home.buyPack'),
        subtitle: t('usage.packsCostLess'),
        screen: 'Packs',
      },
    ],
  };
}
