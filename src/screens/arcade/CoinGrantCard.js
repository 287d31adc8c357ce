import { useMutation } from '@tanstack/react-query';
import { Coin } from '../../components/games/Coin';
import {
  Button,
  Card,
  ErrorNotice,
  ListRow,
  ProgressBar,
  Text,
  showToast,
} from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { COINS_KEY, refreshCoinQueries } from '../../hooks/useGames';
import { claimCoinGrant } from '../../lib/api/gamesClient';
import { playSuccessHaptic } from '../../lib/haptics';
import { queryClient } from '../../lib/queryCache';

function getMessageKey({ canClaim, nextCoins }) {
  if (canClaim) return 'arcade.grant.ready';
  return nextCoins > 0 ? 'arcade.grant.tomorrow' : 'arcade.grant.complete';
}

/** The free coins of the day, and the progress towards their lifetime limit. */
export function CoinGrantCard({ grant }) {
  const { t } = useFormat();
  const { grantedCoins, limitCoins, nextCoins, canClaim } = grant;
  const claim = useMutation({
    mutationFn: claimCoinGrant,
    onSuccess(coins) {
      playSuccessHaptic();
      showToast(t('arcade.grant.collected', { count: coins.grant.grantedCoins - grantedCoins }));
      queryClient.setQueryData(COINS_KEY, coins);
    },
    onSettled: refreshCoinQueries,
  });
  const claimButton = canClaim && (
    <Button
      isCompact
      label={t('arcade.grant.collect')}
      isLoading={claim.isPending}
      onPress={claim.mutate}
    />
  );
  return (
    <Card gap="sm">
      <ListRow
        leading={<Coin size={40} />}
        title={t('arcade.grant.title')}
        subtitle={t(getMessageKey(grant), { count: nextCoins })}
        trailing={claimButton}
        style={{ paddingVertical: 0 }}
      />
      <ProgressBar tone="gold" fraction={grantedCoins / limitCoins} />
      <Text variant="secondary">{t('arcade.grant.progress', { grantedCoins, limitCoins })}</Text>
      <ErrorNotice error={claim.error} />
    </Card>
  );
}
