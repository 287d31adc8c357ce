import { useQuery } from '@tanstack/react-query';
import { Card, ListRow, QueryView } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { fetchPacks } from '../../lib/api/packsClient';
import { PERSISTED_CATALOG } from '../../lib/queryCache';

export function PackCatalog({ onBuy }) {
  const { localize, formatMoney } = useFormat();
  const query = useQuery({
    queryKey: ['packs'],
    queryFn: () => fetchPacks(),
    ...PERSISTED_CATALOG,
  });
  return (
    <QueryView query={query}>
      {({ items }) =>
        items.map((pack) => (
          <Card key={pack.id}>
            <ListRow
              icon="package"
              title={localize(pack)}
              subtitle={formatMoney(pack.priceMMK)}
              onPress={() => onBuy(localize(pack), pack, { packId: pack.id })}
            />
          </Card>
        ))
      }
    </QueryView>
  );
}
