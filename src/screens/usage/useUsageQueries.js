import { useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { fetchHistoryPage, fetchUsage } from '../../lib/api/usageClient';
import { PERSISTED, queryClient } from '../../lib/queryCache';

export const KINDS_BY_FILTER = {
  all: undefined,
  topups: ['topup'],
  packs: ['pack'],
  charges: ['usage'],
  credit: ['loan', 'loanRepay'],
  prizes: ['game'],
};

const getHistoryKey = (msisdn, filter) => ['history', { msisdn }, filter];

export function useUsage(msisdn) {
  return useQuery({
    queryKey: ['usage', { msisdn }],
    queryFn: () => fetchUsage(msisdn),
    ...PERSISTED,
  });
}

/** Starts a filter from the cached unfiltered rows, so that it shows at once and offline too. */
function buildFilterOptions(msisdn, kinds) {
  const state = queryClient.getQueryState(getHistoryKey(msisdn, 'all'));
  const page = state?.data?.pages[0];
  if (!page) return {};

  const items = page.items.filter((transaction) => kinds.includes(transaction.kind));
  const mayHaveOnlyOlderRows = items.length === 0 && Boolean(page.nextCursor);
  if (mayHaveOnlyOlderRows) return {};
  return {
    initialData: { pages: [{ ...page, items }], pageParams: [undefined] },
    initialDataUpdatedAt: state.dataUpdatedAt,
  };
}

/** `filter` is a key of KINDS_BY_FILTER. */
export function useHistory(msisdn, filter) {
  const kinds = KINDS_BY_FILTER[filter];
  return usePagedQuery({
    queryKey: getHistoryKey(msisdn, filter),
    fetchPage: (cursor) => fetchHistoryPage({ msisdn, kinds, cursor }),
    staleTime: 0,
    ...(kinds ? buildFilterOptions(msisdn, kinds) : PERSISTED),
  });
}
