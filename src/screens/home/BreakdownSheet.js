import { useQuery } from '@tanstack/react-query';
import {
  Button,
  Card,
  EmptyState,
  ProgressBar,
  QueryView,
  Row,
  Sheet,
  Text,
} from '../../components/ui';
import { useActiveNumber } from '../../hooks/useActiveNumber';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { fetchBuckets } from '../../lib/api/homeClient';
import { PERSISTED } from '../../lib/queryCache';

function BucketCard({ bucket, allowance: { field, tone } }) {
  const { t, localize, formatContents, formatDateTime } = useFormat();
  const remaining = formatContents({ [field]: bucket.remaining[field] });
  const initial = formatContents({ [field]: bucket.initial[field] });
  return (
    <Card gap="sm">
      <Row justify="space-between" canWrap>
        <Text variant="rowTitle">{localize(bucket)}</Text>
        <Text variant="strong">{t('home.remainingOf', { remaining, initial })}</Text>
      </Row>
      <ProgressBar fraction={bucket.remaining[field] / bucket.initial[field]} tone={tone} />
      <Text variant="secondary">
        {t('home.validUntil', { date: formatDateTime(bucket.expiresAt) })}
      </Text>
    </Card>
  );
}

/** Lists the packs and prizes that make up one balance. */
export function BreakdownSheet({ allowance, onClose }) {
  const { t } = useFormat();
  const { msisdn } = useActiveNumber();
  const { openScreen } = useOpenScreen();
  const query = useQuery({
    queryKey: ['buckets', { msisdn }],
    queryFn: () => fetchBuckets(msisdn),
    ...PERSISTED,
  });

  function openPacks() {
    onClose();
    openScreen('Packs');
  }

  function renderBuckets({ items }) {
    const buckets = items.filter((bucket) => bucket.remaining[allowance.field] > 0);
    if (buckets.length === 0) {
      return (
        <EmptyState icon="package" title={t('home.noPack')} message={t('home.noPackMessage')} />
      );
    }
    return (
      <>
        <Text variant="secondary">{t('home.drainOrder')}</Text>
        {buckets.map((bucket) => (
          <BucketCard key={bucket.id} bucket={bucket} allowance={allowance} />
        ))}
      </>
    );
  }

  return (
    <Sheet title={t(`common.allowances.${allowance.field}`)} onClose={onClose}>
      <QueryView query={query} skeletonHeights={[96, 96]}>
        {renderBuckets}
      </QueryView>
      <Button label={t('home.buyPack')} onPress={openPacks} />
    </Sheet>
  );
}
