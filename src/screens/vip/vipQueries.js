import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { claimReward, fetchClaims, fetchRewards, fetchVipStatus } from '../../lib/api/vipClient';
import { playSuccessHaptic } from '../../lib/haptics';
import { PERSISTED } from '../../lib/queryCache';

const REWARDS_KEY = ['rewards'];
const CLAIMS_KEY = ['rewardClaims'];

async function fetchVipOverview() {
  const [status, { items: rewards }] = await Promise.all([fetchVipStatus(), fetchRewards()]);
  return { status, rewards };
}

/** Resolves to `{status, rewards}`. It stays on disk, so a code shows in a shop without signal. */
export function useVipOverview() {
  return useQuery({ queryKey: REWARDS_KEY, queryFn: fetchVipOverview, ...PERSISTED });
}

export function useClaims() {
  return useQuery({ queryKey: CLAIMS_KEY, queryFn: fetchClaims, ...PERSISTED });
}

export function useClaimReward() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: claimReward,
    onSuccess(claim) {
      playSuccessHaptic();
      queryClient.setQueryData(REWARDS_KEY, ({ status, rewards }) => ({
        status,
        rewards: rewards.map((reward) =>
          reward.id === claim.rewardId ? { ...reward, claim } : reward,
        ),
      }));
      queryClient.invalidateQueries({ queryKey: CLAIMS_KEY });
    },
  });
}
