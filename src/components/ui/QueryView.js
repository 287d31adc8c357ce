import { useFormat } from '../../hooks/useFormat';
import { useIsOffline } from '../../lib/stores/connectivityStore';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

const DEFAULT_SKELETON_HEIGHTS = [72, 72, 72, 72];

/** The state of a query that has no data: a skeleton, or its error with a retry. */
export function QueryPlaceholder({ query, skeletonHeights = DEFAULT_SKELETON_HEIGHTS }) {
  const { t } = useFormat();
  if (!query.isError) return <Skeleton heights={skeletonHeights} />;

  const { code, message } = query.error;
  const isOffline = code === 'NETWORK_ERROR';
  return (
    <EmptyState
      icon={isOffline ? 'wifi-off' : 'alert-circle'}
      tone={isOffline ? 'warning' : 'danger'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={message}
      action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: query.refetch }}
    />
  );
}

/** Labels cached data with its time while it cannot be refreshed. */
export function StaleNotice({ query }) {
  const { t, formatDay, formatTime } = useFormat();
  const isOffline = useIsOffline();
  if (query.data === undefined || !(isOffline || query.isError)) return null;

  const asOf = { day: formatDay(query.dataUpdatedAt), time: formatTime(query.dataUpdatedAt) };
  const message = t(isOffline ? 'common.offlineAsOf' : 'common.staleAsOf', asOf);
  return <Notice tone="warning" icon={isOffline ? 'wifi-off' : 'clock'} message={message} />;
}

/** Renders a query's loading, error and offline states around `children(data)`. */
export function QueryView({ query, skeletonHeights, hasStaleNotice = true, children }) {
  if (query.data === undefined)
    return <QueryPlaceholder query={query} skeletonHeights={skeletonHeights} />;
  return (
    <>
      {hasStaleNotice && <StaleNotice query={query} />}
      {children(query.data)}
    </>
  );
}
