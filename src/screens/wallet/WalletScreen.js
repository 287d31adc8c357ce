import { useFocusEffect } from '@react-navigation/native';
import { WalletRestrictionCard } from '../../components/payments/WalletRestriction';
import {
  Card,
  IconButton,
  ListGroup,
  ListRow,
  QueryView,
  Row,
  Screen,
  Section,
  TileGrid,
  getQueryItems,
} from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useWallet } from '../../hooks/useWallet';
import { queryClient, refreshQueries } from '../../lib/queryCache';
import { EmptyHistory } from './EmptyHistory';
import { useWalletHistory } from './useWalletHistory';
import { WalletBalanceCard } from './WalletBalanceCard';
import { WalletEntryRow } from './WalletEntryRow';
import { WalletWelcome } from './WalletWelcome';

const RECENT_ENTRY_COUNT = 5;
const ACTIONS = [
  { key: 'send', icon: 'send', screenName: 'SendMoney' },
  { key: 'receive', icon: 'grid', screenName: 'ReceiveMoney' },
  { key: 'topUp', icon: 'smartphone', screenName: 'TopUp' },
  { key: 'buyPack', icon: 'package', screenName: 'BuyPackForNumber' },
];

const isPendingCashOut = ({ transaction }) =>
  transaction.subtype === 'cashOut' && transaction.status === 'pending';

/** A tab stays mounted, so money that arrived meanwhile shows only after a refetch. */
function refetchStaleWalletQueries() {
  queryClient.refetchQueries(
    { type: 'active', stale: true, predicate: ({ queryKey }) => queryKey[0].startsWith('wallet') },
    { cancelRefetch: false },
  );
}

function PendingCashOutCard({ amountMMK }) {
  const { t, formatMoney } = useFormat();
  const { openScreen } = useOpenScreen();
  return (
    <Card tone="gold" style={{ paddingVertical: 0 }}>
      <ListRow
        icon="hash"
        tone="gold"
        title={t('wallet.cashOut.waiting')}
        subtitle={formatMoney(amountMMK)}
        onPress={() => openScreen('CashOut')}
      />
    </Card>
  );
}

function WalletOverview({ wallet, historyQuery }) {
  const { t, formatDay } = useFormat();
  const { openScreen } = useOpenScreen();
  const entries = getQueryItems(historyQuery);
  const cashOut = entries.find(isPendingCashOut)?.transaction;
  const tiles = ACTIONS.map(({ key, icon, screenName }) => ({
    icon,
    label: t(`wallet.actions.${key}`),
    onPress: () => openScreen(screenName),
  }));
  const viewAll = { label: t('common.viewAll'), onPress: () => openScreen('WalletHistory') };

  const recentEntries = (
    <ListGroup>
      {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
        <WalletEntryRow key={entry.id} entry={entry} timeLabel={formatDay(entry.createdAt)} />
      ))}
    </ListGroup>
  );
  return (
    <>
      <WalletBalanceCard wallet={wallet} />
      <WalletRestrictionCard wallet={wallet} />
      {cashOut && <PendingCashOutCard amountMMK={cashOut.amountMMK} />}
      <TileGrid tiles={tiles} />
      <Section title={t('wallet.history.recent')} action={entries.length > 0 && viewAll}>
        <QueryView query={historyQuery} skeletonHeights={[264]} hasStaleNotice={false}>
          {() => (entries.length > 0 ? recentEntries : <EmptyHistory />)}
        </QueryView>
      </Section>
    </>
  );
}

export function WalletScreen() {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  const query = useWallet();
  // Starts beside the wallet's request, which saves a round trip on a weak network.
  const historyQuery = useWalletHistory(undefined, { enabled: query.data !== null });
  useFocusEffect(refetchStaleWalletQueries);

  const headerButtons = (
    <Row>
      <IconButton
        isFramed
        icon="maximize"
        label={t('scanner.title')}
        onPress={() => openScreen('Scanner', { formName: 'SendMoney' })}
      />
      {query.data && (
        <IconButton
          isFramed
          icon="settings"
          label={t('wallet.settings.title')}
          onPress={() => openScreen('WalletSettings')}
        />
      )}
    </Row>
  );
  return (
    <Screen
      isTab
      eyebrow={t('wallet.eyebrow')}
      title={t('wallet.title')}
      trailing={headerButtons}
      onRefresh={refreshQueries}
    >
      <QueryView query={query} skeletonHeights={[160, 80, 264]}>
        {(wallet) =>
          wallet ? (
            <WalletOverview wallet={wallet} historyQuery={historyQuery} />
          ) : (
            <WalletWelcome />
          )
        }
      </QueryView>
    </Screen>
  );
}
