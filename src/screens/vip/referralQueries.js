import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { CURSOR_PAGING } from '../../components/ui';
import {
  enterReferralCode,
  fetchReferralSummary,
  fetchReferrals,
} from '../../lib/api/referralsClient';
import { playSuccessHaptic } from '../../lib/haptics';
import { PERSISTED } from '../../lib/queryCache';

const SUMMARY_KEY = ['referralSummary'];

export function useReferralSummary() {
  return useQuery({ queryKey: SUMMARY_KEY, queryFn: fetchReferralSummary, ...PERSISTED });
}

export function useReferrals() {
  return useInfiniteQuery({
    queryKey: ['referrals'],
    queryFn: ({ pageParam }) => fetchReferrals(pageParam),
    ...CURSOR_PAGING,
    ...PERSISTED,
  });
}

export function useEnterReferralCode() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: enterReferralCode,
    onSuccess(summary) {
      playSuccessHaptic();
      queryClient.setQueryData(SUMMARY_KEY, summary);
    },
  });
}
