import { useState } from 'react';
import { DayGroupedList } from '../../components/DayGroupedList';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import {
  ChipGroup,
  EmptyState,
  IconButton,
  QueryPlaceholder,
  QueryView,
  Screen,
} from '../../components/ui';
import { useActiveNumber } from '../../hooks/useActiveNumber';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useIsOffline } from '../../lib/stores/connectivityStore';
import { UsageChart } from './UsageChart';
import { KINDS_BY_FILTER, useHistory, useUsage } from './useUsageQueries';

/** The server keeps these from a linked number's owner. */
const HOLDER_ONLY_FILTERS = ['credit', 'prizes'];

function EmptyHistory({ isFiltered, onClearFilter }) {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  if (isFiltered) {
    return (
      <EmptyState
        icon="filter"
        title={t('usage.noMatchTitle')}
        action={{ label: t('common.viewAll'), variant: 'outline', onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      icon="file-text"
      title={t('usage.emptyTitle')}
      message={t('usage.emptyMessage')}
      action={{ label: t('common.topUp'), icon: 'plus', onPress: () => openScreen('TopUp') }}
    />
  );
}

/** A pack for another number names it, as a top-up's own description does. */
function HistoryRow({ transaction, listedMsisdn }) {
  const { t, formatMsisdn } = useFormat();
  const { kind, msisdn, mainChangeMMK } = transaction;
  const isForOtherNumber = kind === 'pack' && msisdn !== listedMsisdn;
  const recipientLabel = isForOtherNumber
    ? t('usage.forNumber', { number: formatMsisdn(msisdn) })
    : undefined;
  return (
    <TransactionRow
      transaction={transaction}
      changeMMK={mainChangeMMK}
      timeLabel={recipientLabel}
    />
  );
}

function UsageContent({ msisdn, isOwn }) {
  const { t } = useFormat();
  const isOffline = useIsOffline();
  const [filter, setFilter] = useState('all');
  const usage = useUsage(msisdn);
  const history = useHistory(msisdn, filter);
  const refetchAll = () => Promise.all([usage.refetch(), history.refetch()]);

  if ([usage, history].every((query) => query.isError && !query.data)) {
    return <QueryPlaceholder query={{ ...usage, refetch: refetchAll }} />;
  }

  const filterOptions = Object.keys(KINDS_BY_FILTER)
    .filter((name) => isOwn || !HOLDER_ONLY_FILTERS.includes(name))
    .map((name) => ({ value: name, label: t(`usage.filters.${name}`) }));
  const listHasStaleNotice = Boolean(history.data) && (isOffline || history.isError);
  const header = (
    <>
      <QueryView query={usage} skeletonHeights={[50, 270]} hasStaleNotice={!listHasStaleNotice}>
        {({ items }) => <UsageChart days={items} />}
      </QueryView>
      <ChipGroup
        label={t('usage.filterLabel')}
        options={filterOptions}
        value={filter}
        onChange={setFilter}
      />
    </>
  );
  return (
    <DayGroupedList
      query={history}
      header={header}
      empty={<EmptyHistory isFiltered={filter !== 'all'} onClearFilter={() => setFilter('all')} />}
      renderRow={(transaction) => <HistoryRow transaction={transaction} listedMsisdn={msisdn} />}
      onRefresh={refetchAll}
    />
  );
}

export function UsageScreen() {
  const { t, formatMsisdn } = useFormat();
  const { openScreen } = useOpenScreen();
  const { msisdn, isOwn } = useActiveNumber();
  const protectionButton = (
    <IconButton
      isFramed
      icon="shield"
      label={t('usage.protection.title')}
      onPress={() => openScreen('BalanceProtection')}
    />
  );
  return (
    <Screen
      title={t('usage.title')}
      eyebrow={!isOwn && formatMsisdn(msisdn)}
      trailing={protectionButton}
      isScrollable={false}
    >
      <UsageContent key={msisdn} msisdn={msisdn} isOwn={isOwn} />
    </Screen>
  );
}
