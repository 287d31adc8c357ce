import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import {
  ChipGroup,
  Column,
  EmptyState,
  GroupedRow,
  IconButton,
  QueryList,
  Screen,
  Section,
  TextField,
  getQueryItems,
} from '../../components/ui';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useFormat } from '../../hooks/useFormat';
import { fetchStores } from '../../lib/api/storesClient';
import { getOpeningStatus, matchesSearchQuery } from '../../lib/contract';
import { PERSISTED_CATALOG } from '../../lib/queryCache';
import { spacing } from '../../theme';
import { sortByDistance } from './geography';
import { StoreMapPanel, useCanShowMap } from './StoreMapPanel';
import { StoreRow } from './StoreRow';
import { StoreSheet } from './StoreSheet';
import { usePosition } from './usePosition';

const NO_FILTER = { searchText: '', availability: 'any' };
const FRAMED_NEAREST_COUNT = 4;

function filterStores(stores, { searchText, availability }, now) {
  return stores.filter(
    (store) =>
      matchesSearchQuery(searchText, [store.name, store.nameMy, store.address, store.addressMy]) &&
      (availability === 'any' || getOpeningStatus(store, now).isOpen),
  );
}

function StoreFilters({ filter, onChange }) {
  const { t } = useFormat();
  return (
    <Column gap="md" style={{ paddingHorizontal: spacing.gutter, paddingBottom: spacing.md }}>
      <TextField
        label={t('stores.search')}
        isLabelHidden
        icon="search"
        placeholder={t('stores.search')}
        returnKeyType="search"
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
      />
      <ChipGroup
        label={t('stores.filter')}
        options={[
          { value: 'any', label: t('common.all') },
          { value: 'open', label: t('stores.openNow') },
        ]}
        value={filter.availability}
        onChange={(availability) => onChange({ ...filter, availability })}
      />
    </Column>
  );
}

export function StoresScreen() {
  const { t, language } = useFormat();
  const now = useCurrentMinute();
  const canShowMap = useCanShowMap();
  const { position, isLocating, requestPosition } = usePosition();
  // The server sorts by name in the request's language.
  const query = useQuery({
    queryKey: ['stores', { language }],
    queryFn: fetchStores,
    ...PERSISTED_CATALOG,
  });
  const [filter, setFilter] = useState(NO_FILTER);
  const [view, setView] = useState({ isMap: false });
  const [selectedId, setSelectedId] = useState(null);

  const matchingStores = filterStores(getQueryItems(query), filter, now);
  const stores = position ? sortByDistance(matchingStores, position) : matchingStores;
  const selectedStore = stores.find((store) => store.id === selectedId);
  const framedStore = stores.find((store) => store.id === view.storeId);
  const nearestStores = position ? stores.slice(0, FRAMED_NEAREST_COUNT) : stores;
  const hasMap = canShowMap && stores.length > 0;
  const isMapShown = hasMap && view.isMap;

  function showSelectedOnMap() {
    setView({ isMap: true, storeId: selectedId });
    setSelectedId(null);
  }

  const viewButton = hasMap && (
    <IconButton
      isFramed
      icon={isMapShown ? 'list' : 'map'}
      label={t(isMapShown ? 'stores.showList' : 'stores.showMap')}
      onPress={() => setView({ isMap: !isMapShown })}
    />
  );
  const locateAction = !position && {
    label: t('stores.sortByDistance'),
    icon: 'navigation',
    isLoading: isLocating,
    onPress: requestPosition,
  };
  const sortHeader = stores.length > 0 && (
    <Section
      title={t(position ? 'stores.nearestFirst' : 'stores.alphabetical')}
      action={locateAction}
    />
  );
  const emptyState = (
    <EmptyState
      icon="map-pin"
      title={t('stores.emptyTitle')}
      message={t('stores.emptyMessage')}
      action={{ label: t('stores.showAll'), onPress: () => setFilter(NO_FILTER) }}
    />
  );

  return (
    <Screen title={t('stores.title')} trailing={viewButton} isScrollable={false}>
      <StoreFilters filter={filter} onChange={setFilter} />
      {isMapShown ? (
        <StoreMapPanel
          stores={stores}
          framedStores={framedStore ? [framedStore] : nearestStores}
          showsPosition={Boolean(position)}
          onSelect={setSelectedId}
        />
      ) : (
        <QueryList
          // Recycled rows would keep their old order for a screen reader.
          key={position ? 'distance' : 'name'}
          query={query}
          items={stores}
          header={sortHeader}
          empty={emptyState}
          skeletonHeights={[88, 88, 88, 88, 88]}
          keyboardDismissMode="on-drag"
          renderItem={({ item, index }) => (
            <GroupedRow isFirst={index === 0} isLast={index === stores.length - 1}>
              <StoreRow store={item} now={now} onPress={() => setSelectedId(item.id)} />
            </GroupedRow>
          )}
        />
      )}
      {selectedStore && (
        <StoreSheet
          store={selectedStore}
          now={now}
          onShowOnMap={hasMap && !isMapShown ? showSelectedOnMap : undefined}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Screen>
  );
}
