import { useState } from 'react';
import { DayGroupedList } from '../../components/DayGroupedList';
import { ChipGroup, Screen } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { EmptyHistory } from './EmptyHistory';
import { useWalletHistory } from './useWalletHistory';
import { WalletEntryRow } from './WalletEntryRow';
import { WalletGate } from './WalletGate';

function WalletHistory({ title }) {
  const { t, formatTime } = useFormat();
  const [filter, setFilter] = useState('all');
  const query = useWalletHistory(filter === 'all' ? undefined : filter);
  const filters = [
    { value: 'all', label: t('common.all') },
    { value: 'credit', label: t('wallet.history.credit') },
    { value: 'debit', label: t('wallet.history.debit') },
  ];
  return (
    <Screen title={title} isScrollable={false}>
      <DayGroupedList
        query={query}
        header={<ChipGroup label={title} options={filters} value={filter} onChange={setFilter} />}
        empty={<EmptyHistory />}
        renderRow={(entry) => (
          <WalletEntryRow entry={entry} timeLabel={formatTime(entry.createdAt)} />
        )}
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
