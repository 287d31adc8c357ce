import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ChipGroup, EmptyState, QueryView } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { fetchPacks } from '../../lib/api/packsClient';
import { PERSISTED_CATALOG } from '../../lib/queryCache';
import { PackCard } from './PackCard';

const FILTERS = ['all', 'data', 'voice', 'combo'];
const SKELETON_HEIGHTS = [88, 88, 88, 88, 88];

/** Orders the best fit first, then the packs with an offer, then the rest as the server lists them. */
function listEntries(packs, { bestFit, offers }) {
  const toEntry = (pack) => ({ pack, offer: offers.find((offer) => offer.pack.id === pack.id) });
  const entries = packs.filter((pack) => pack.id !== bestFit?.id).map(toEntry);
  return [
    ...(bestFit ? [{ ...toEntry(bestFit), isBestFit: true }] : []),
    ...entries.filter(({ offer }) => offer),
    ...entries.filter(({ offer }) => !offer),
  ];
}

/**
 * The packs of `operator` (default: Seinpan) by type. `bestFit` is the advised pack, which may be a
 * custom one, and `header` explains it.
 */
export function PackCatalog({ operator, bestFit, offers = [], header, onBuy }) {
  const { t } = useFormat();
  const [filter, setFilter] = useState('all');
  const query = useQuery({
    queryKey: ['packs', { operator }],
    queryFn: () => fetchPacks(operator),
    ...PERSISTED_CATALOG,
  });

  function renderPacks({ items }) {
    const entries = listEntries(items, { bestFit, offers }).filter(
      ({ pack }) => filter === 'all' || pack.type === filter,
    );
    if (entries.length > 0) {
      return entries.map(({ pack, offer, isBestFit }) => (
        <PackCard
          key={pack.id ?? 'custom'}
          pack={pack}
          offer={offer}
          highlight={isBestFit && t('packs.bestFit')}
          onBuy={onBuy}
        />
      ));
    }
    const action =
      filter === 'all'
        ? { label: t('common.retry'), onPress: query.refetch }
        : { label: t('packs.showAll'), onPress: () => setFilter('all') };
    return <EmptyState icon="package" title={t('packs.noPacks')} action={action} />;
  }

  return (
    <>
      <ChipGroup
        label={t('packs.packType')}
        options={FILTERS.map((value) => ({ value, label: t(`packs.filters.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
      <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {(catalog) => (
          <>
            {filter === 'all' && header}
            {renderPacks(catalog)}
          </>
        )}
      </QueryView>
    </>
  );
}
