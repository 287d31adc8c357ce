import { usePagedQuery } from '../../hooks/usePagedQuery';
import { fetchWalletHistory } from '../../lib/api/walletClient';
import { PERSISTED } from '../../lib/queryCache';

/** `direction` is `credit`, `debit`, or undefined for both. */
export function useWalletHistory(direction, options) {
  return usePagedQuery({
    queryKey: ['walletHistory', { direction }],
    fetchPage: (cursor) => fetchWalletHistory({ direction, cursor }),
    ...PERSISTED,
    ...options,
  });
}
