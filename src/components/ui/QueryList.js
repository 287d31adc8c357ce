import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Column } from './Layout';
import { ErrorNotice } from './Notice';
import { QueryPlaceholder, StaleNotice } from './QueryView';
import { Skeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

/** Spread into useInfiniteQuery for a route that answers `{items, nextCursor}`. */
export const CURSOR_PAGING = {
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor,
};

export const getQueryItems = ({ data }) =>
  data?.pages?.flatMap((page) => page.items) ?? data?.items ?? [];

/**
 * A virtualized list of a plain or infinite query, with all its states and pull-to-refresh. Put it in
 * a `<Screen isScrollable={false}>`. `items` overrides the query's, for filtering or grouping.
 */
export function QueryList({
  query,
  items = getQueryItems(query),
  header,
  empty,
  skeletonHeights,
  onRefresh = query.refetch,
  ...props
}) {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(onRefresh);
  const canLoadMore = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;
  const placeholder = <QueryPlaceholder query={query} skeletonHeights={skeletonHeights} />;
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => String(item.id)}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      onEndReached={() => canLoadMore && query.fetchNextPage()}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <StaleNotice query={query} />
          {header}
        </Column>
      }
      ListEmptyComponent={query.data === undefined ? placeholder : empty}
      ListFooterComponent={
        <Column style={styles.footer}>
          {query.isFetchingNextPage && <Skeleton heights={[64]} />}
          {query.isFetchNextPageError && (
            <ErrorNotice
              error={query.error}
              action={{ label: t('common.retry'), onPress: query.fetchNextPage }}
            />
          )}
        </Column>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  header: { marginBottom: spacing.md },
  footer: { paddingVertical: spacing.md },
});
