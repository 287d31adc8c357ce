import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { CURSOR_PAGING } from '../components/ui';
import { queryClient } from '../lib/queryCache';

function discardLaterPages(queryHash) {
  const query = queryClient.getQueryCache().get(queryHash);
  const data = query?.state.data;
  if (!data || data.pages.length === 1) return;
  query.setState({
    data: { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  });
}

/**
 * An infinite query of `fetchPage(cursor)`. Only its first page outlives the screen, since a refresh
 * requests every cached page again and the offline cache stores them all.
 */
export function usePagedQuery({ queryKey, fetchPage, ...options }) {
  const queryHash = hashKey(queryKey);
  useEffect(() => () => discardLaterPages(queryHash), [queryHash]);
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    ...CURSOR_PAGING,
    ...options,
  });
}
