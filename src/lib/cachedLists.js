import { queryClient } from './queryCache';

/**
 * Shows a removal without another request: drops the matching items from the list `field` of each
 * query under `queryKey`. The queries keep their "as of" time.
 */
export function removeCachedItems(queryKey, isRemoved, field = 'items') {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt } = query.state;
    if (!data) continue;

    const nextData = { ...data, [field]: data[field].filter((item) => !isRemoved(item)) };
    queryClient.setQueryData(query.queryKey, nextData, { updatedAt: dataUpdatedAt });
  }
}
