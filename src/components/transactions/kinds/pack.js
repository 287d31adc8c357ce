export function describePack(
  { pack, packExpiresAt },
  { t, localize, formatContents, formatDateTime },
) {
  return {
    icon: 'package',
    tone: 'primary',
    title: localize(pack),
    subtitle: formatContents(pack),
    successTitle: t('packs.purchased'),
    rows: [
      { label: t('packs.pack'), value: localize(pack) },
      { label: t('packs.contents'), value: formatContents(pack) },
      packExpiresAt && { label: t('packs.validUntil'), value: formatDateTime(packExpiresAt) },
    ],
  };
}
