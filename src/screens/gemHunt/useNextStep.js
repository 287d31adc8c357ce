import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';

export const hasFinished = (hunt) => hunt.gemsFound === hunt.levels.length;

/** Returns the Button props that advance `hunt`, or undefined once all gems are found. */
export function useNextStep(hunt) {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  if (!hunt || hasFinished(hunt)) return undefined;

  const { level, unlockedLevels } = hunt;
  if (level > unlockedLevels) {
    return { label: t('gemHunt.unlockLevel', { level }), onPress: () => openScreen('Packs') };
  }
  return {
    label: t('gemHunt.playLevel', { level }),
    onPress: () => openScreen('GemLevel', { level }),
  };
}
