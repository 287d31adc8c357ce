import { useInfiniteQuery } from '@tanstack/react-query';
import { CURSOR_PAGING } from '../../components/ui';
import { fetchWalletHistory } from '../../lib/api/walletClient';
import { PERSISTED } from '../../lib/queryCache';

/** `direction` is `credit`, `debit`, or undefined for both. */
export function useWalletHistory(direction) {
  return useInfiniteQuery({
    queryKey: ['walletHistory', { direction }],
    queryFn: ({ pageParam }) => fetchWalletHistory({ direction, cursor: pageParam }),
    ...CURSOR_PAGING,
    ...PERSISTED,
  });
}
