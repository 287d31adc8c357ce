import { useState } from 'react';
import { ChipGroup, GroupedRow, QueryList, Screen, Text, getQueryItems } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { toMyanmarDate } from '../../lib/contract';
import { spacing } from '../../theme';
import { EmptyHistory } from './EmptyHistory';
import { useWalletHistory } from './useWalletHistory';
import { WalletEntryRow } from './WalletEntryRow';
import { WalletGate } from './WalletGate';

const getDate = (entry) => entry && toMyanmarDate(entry.createdAt);

function markDayBoundaries(entries) {
  return entries.map((entry, index) => ({
    ...entry,
    startsDay: getDate(entry) !== getDate(entries[index - 1]),
    endsDay: getDate(entry) !== getDate(entries[index + 1]),
  }));
}

function HistoryItem({ entry }) {
  const { formatDay, formatTime } = useFormat();
  return (
    <>
      {entry.startsDay && (
        <Text variant="label" role="heading" style={{ marginVertical: spacing.sm }}>
          {formatDay(entry.createdAt)}
        </Text>
      )}
      <GroupedRow isFirst={entry.startsDay} isLast={entry.endsDay}>
        <WalletEntryRow entry={entry} timeLabel={formatTime(entry.createdAt)} />
      </GroupedRow>
    </>
  );
}

function WalletHistory({ title }) {
  const { t } = useFormat();
  const [filter, setFilter] = useState('all');
  const query = useWalletHistory(filter === 'all' ? undefined : filter);
  const filters = [
    { value: 'all', label: t('common.all') },
    { value: 'credit', label: t('wallet.history.credit') },
    { value: 'debit', label: t('wallet.history.debit') },
  ];
  return (
    <Screen title={title} isScrollable={false}>
      <QueryList
        query={query}
        items={markDayBoundaries(getQueryItems(query))}
        header={<ChipGroup label={title} options={filters} value={filter} onChange={setFilter} />}
        empty={<EmptyHistory />}
        renderItem={({ item }) => <HistoryItem entry={item} />}
      />
    </Screen>
  );
}

export function WalletHistoryScreen() {
  const { t } = useFormat();
  return (
    <WalletGate title={t('wallet.history.title')}>
      {(props) => <WalletHistory {...props} />}
    </WalletGate>
  );
}
