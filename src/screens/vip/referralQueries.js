import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { usePagedQuery } from '../../hooks/usePagedQuery';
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
  return usePagedQuery({ queryKey: ['referrals'], fetchPage: fetchReferrals, ...PERSISTED });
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
