const ICON_BY_FIELD = { dataMB: 'wifi', voiceMin: 'phone', sms: 'message-square' };

export function describeUsage({ usage, ratesMMK, occurredAt, msisdn }, format) {
  const { t, formatContents, formatDateTime, formatMoney, formatMsisdn, formatNumber } = format;
  const fields = Object.keys(ICON_BY_FIELD).filter((field) => usage[field] > 0);
  const soleField = fields.length === 1 ? fields[0] : undefined;
  const title = t(`usage.charges.${soleField ?? 'mixed'}`);
  const priceRows = fields.map((field) => ({
    label: t(`common.allowances.${field}`),
    value: t(`usage.unitPrices.${field}`, {
      units: formatNumber(usage[field]),
      price: formatMoney(ratesMMK[field]),
    }),
  }));
  return {
    icon: ICON_BY_FIELD[soleField] ?? 'activity',
    tone: 'violet',
    title,
    subtitle: formatContents(usage),
    successTitle: title,
    recipientRow: { label: t('common.phoneNumber'), value: formatMsisdn(msisdn) },
    rows: [...priceRows, { label: t('usage.usedAt'), value: formatDateTime(occurredAt) }],
    nextSteps: [
      {
        icon: 'package',
        title: t('home.buyPack'),
        subtitle: t('usage.packsCostLess'),
        screen: 'Packs',
      },
      usage.dataMB > 0 && {
        icon: 'shield',
        tone: 'success',
        title: t('usage.protection.title'),
        subtitle: t('usage.protection.summary'),
        screen: 'BalanceProtection',
      },
    ],
  };
}
