import { Button, ErrorNotice, Notice } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useCoins } from '../../hooks/useGames';
import { useOpenScreen } from '../../hooks/useOpenScreen';

/** States the cost of the next play, and how to get coins if the balance does not cover it. */
export function PlayButton({ offer: { costCoins, hasOpenPlay }, opening }) {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  const coins = useCoins().data;
  const isShort = coins !== undefined && coins.balance < costCoins;
  if (isShort && coins.grant.canClaim) {
    return (
      <Button icon="gift" label={t('arcade.getFreeCoins')} onPress={() => openScreen('Coins')} />
    );
  }
  return (
    <>
      {hasOpenPlay && <Notice message={t('arcade.openPlay')} />}
      {isShort && <Notice tone="warning" message={t('arcade.shortOfCoins', { costCoins })} />}
      <ErrorNotice error={opening.error} />
      <Button
        icon="play"
        label={costCoins === 0 ? t('arcade.playFree') : t('arcade.playFor', { costCoins })}
        isDisabled={isShort}
        isLoading={opening.isPending}
        onPress={opening.mutate}
      />
    </>
  );
}
