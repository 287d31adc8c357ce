import { buildPackRequest } from '../../../lib/packRequest';

/** An offer's price is not available again, and a renewal repeats by itself. */
function buildRepeat({ subtype, pack, msisdn, operator, paymentSource }, format) {
  if (subtype) return undefined;
  const order = { pack, priceMMK: pack.priceMMK, paymentSource };
  return {
    label: format.t('packs.buyAgain'),
    request: buildPackRequest(order, { msisdn, operator }, format),
  };
}

function listNextSteps({ unlockedGemLevel, renewsAt }, { t, formatShortDate }) {
  return [
    unlockedGemLevel && {
      icon: 'target',
      tone: 'violet',
      title: t('packs.levelUnlocked', { level: unlockedGemLevel }),
      subtitle: t('packs.playLevel'),
      screen: 'GemHunt',
    },
    renewsAt && {
      icon: 'repeat',
      title: t('packs.renewals.title'),
      subtitle: t('packs.renewsOn', { date: formatShortDate(renewsAt) }),
      screen: 'Renewals',
    },
  ];
}

export function describePack(transaction, format) {
  const { t, localize, formatContents, formatDateTime, formatDays } = format;
  const { subtype, operator, pack, packExpiresAt } = transaction;
  const isRenewal = subtype === 'renewal';
  return {
    icon: isRenewal ? 'repeat' : 'package',
    tone: 'primary',
    title: isRenewal ? t('packs.renewalOf', { name: localize(pack) }) : localize(pack),
    subtitle: operator ?? formatContents(pack),
    successTitle: t(isRenewal ? 'packs.renewed' : 'packs.purchased'),
    rows: [
      operator && { label: t('payment.operator'), value: operator },
      { label: t('packs.pack'), value: localize(pack) },
      { label: t('packs.contents'), value: formatContents(pack) },
      packExpiresAt
        ? { label: t('packs.validUntil'), value: formatDateTime(packExpiresAt) }
        : { label: t('packs.validity'), value: formatDays(pack.validityDays) },
    ],
    nextSteps: listNextSteps(transaction, format),
    repeat: buildRepeat(transaction, format),
  };
}
