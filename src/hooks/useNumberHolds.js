import { useQuery } from '@tanstack/react-query';
import { fetchNumberHolds } from '../lib/api/numbersClient';
import { PERSISTED } from '../lib/queryCache';
import { useCurrentMinute } from './useCurrentMinute';

export const NUMBER_HOLDS_KEY = ['numberHolds'];

/** Returns the user's holds, without any that expired since they were fetched. */
export function useNumberHolds() {
  const now = useCurrentMinute();
  const { data } = useQuery({
    queryKey: NUMBER_HOLDS_KEY,
    queryFn: fetchNumberHolds,
    ...PERSISTED,
  });
  return (data?.items ?? []).filter((hold) => Date.parse(hold.expiresAt) > now);
}
