import { Coin } from '../../components/games/Coin';
import {
  Amount,
  Card,
  Column,
  EmptyState,
  GroupedRow,
  ListRow,
  QueryList,
  Row,
  Screen,
  Text,
  getQueryItems,
} from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { COIN_ENTRIES_KEY, useCoins } from '../../hooks/useGames';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { fetchCoinEntries } from '../../lib/api/gamesClient';
import { PERSISTED } from '../../lib/queryCache';
import { CoinGrantCard } from './CoinGrantCard';

const APPEARANCE_BY_REASON = {
  grant: { icon: 'gift', tone: 'gold' },
  play: { icon: 'play', tone: 'info' },
  reward: { icon: 'award', tone: 'success' },
};

function EntryRow({ entry: { reason, gameId, delta, createdAt } }) {
  const { t, formatDayAndTime, formatSignedNumber } = useFormat();
  return (
    <ListRow
      {...APPEARANCE_BY_REASON[reason]}
      title={t(`arcade.entries.${reason}`, { game: gameId && t(`arcade.games.${gameId}.name`) })}
      subtitle={formatDayAndTime(createdAt)}
      trailing={
        <Text variant="rowTitle" tone={delta > 0 ? 'success' : 'text'}>
          {formatSignedNumber(delta)}
        </Text>
      }
    />
  );
}

function CoinSummary({ coins }) {
  const { t } = useFormat();
  return (
    <>
      <Card tone="gold">
        <Row gap="lg">
          <Coin size={64} />
          <Column isFlexible>
            <Amount value={coins.balance} unit={t('arcade.coinUnit')} />
            <Text variant="secondary">{t('arcade.noCashValue')}</Text>
          </Column>
        </Row>
      </Card>
      <CoinGrantCard grant={coins.grant} />
      <Text variant="label" role="heading">
        {t('arcade.history')}
      </Text>
    </>
  );
}

export function CoinsScreen() {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  const coinsQuery = useCoins();
  const entriesQuery = usePagedQuery({
    queryKey: COIN_ENTRIES_KEY,
    fetchPage: fetchCoinEntries,
    ...PERSISTED,
  });
  const entries = getQueryItems(entriesQuery);
  return (
    <Screen title={t('arcade.coinsTitle')} isScrollable={false}>
      <QueryList
        query={entriesQuery}
        onRefresh={() => Promise.all([coinsQuery.refetch(), entriesQuery.refetch()])}
        header={coinsQuery.data && <CoinSummary coins={coinsQuery.data} />}
        renderItem={({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === entries.length - 1}>
            <EntryRow entry={item} />
          </GroupedRow>
        )}
        empty={
          <EmptyState
            icon="award"
            tone="gold"
            title={t('arcade.noEntries')}
            message={t('arcade.noEntriesMessage')}
            action={{
              label: t('arcade.seeGames'),
              variant: 'outline',
              onPress: () => openScreen('Rewards', { view: 'games' }),
            }}
          />
        }
      />
    </Screen>
  );
}
