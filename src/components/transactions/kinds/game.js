const GAMES = {
  spin: { titleKey: 'wheel.title', screen: 'Wheel' },
  gemHunt: { titleKey: 'gemHunt.title', screen: 'GemHunt' },
};

export function describeGame({ subtype, prize, prizeExpiresAt }, format) {
  const { t, formatContents, formatDateTime } = format;
  const game = GAMES[subtype];
  if (!game) return {};

  const contents = formatContents(prize);
  return {
    icon: 'gift',
    tone: 'violet',
    title: t(game.titleKey),
    subtitle: contents,
    successTitle: contents ? t('rewards.youWon', { prize: contents }) : t('wheel.lostTitle'),
    rows: [
      { label: t('rewards.prize'), value: contents || t('wheel.noPrize') },
      prizeExpiresAt && { label: t('rewards.validUntil'), value: formatDateTime(prizeExpiresAt) },
    ],
    nextSteps: [{ icon: 'gift', title: t(game.titleKey), screen: game.screen }],
  };
}
