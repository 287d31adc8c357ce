import {
  Badge,
  Button,
  ListGroup,
  ListRow,
  Notice,
  QueryView,
  Section,
  Text,
  getQueryItems,
} from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useReferrals } from './referralQueries';

function FriendRow({ referral: { refereeMsisdn, status, earnedDataMB, createdAt } }) {
  const { t, formatData, formatShortDate } = useFormat();
  const isPending = status === 'pending';
  const statusKey = !isPending && earnedDataMB === 0 ? 'aboveLimit' : status;
  return (
    <ListRow
      icon={isPending ? 'clock' : 'user-check'}
      tone={isPending ? 'warning' : 'success'}
      title={refereeMsisdn}
      subtitle={`${t(`referral.statuses.${statusKey}`)} · ${formatShortDate(createdAt)}`}
      trailing={earnedDataMB > 0 && <Badge tone="success" label={`+${formatData(earnedDataMB)}`} />}
    />
  );
}

export function FriendList({ summary: { friendCount, earnedDataMB, monthRewardCount, terms } }) {
  const { t, formatData } = useFormat();
  const query = useReferrals();
  const referrals = getQueryItems(query);

  return (
    <Section title={t('referral.friendsTitle')}>
      {friendCount > 0 && (
        <Text variant="strong">
          {t('referral.totals', { count: friendCount, data: formatData(earnedDataMB) })}
        </Text>
      )}
      {monthRewardCount >= terms.maxRewardsPerMonth && (
        <Notice message={t('referral.limitReached')} />
      )}
      <QueryView query={query} skeletonHeights={[66]} hasStaleNotice={false}>
        {() => (
          <ListGroup>
            {referrals.length === 0 && (
              <ListRow
                icon="users"
                title={t('referral.noFriendsTitle')}
                subtitle={t('referral.noFriendsMessage')}
              />
            )}
            {referrals.map((referral) => (
              <FriendRow key={referral.id} referral={referral} />
            ))}
          </ListGroup>
        )}
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="link"
          label={t(query.isFetchNextPageError ? 'common.retry' : 'referral.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
