import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { DayGroupedList } from '../../components/DayGroupedList';
import { EmptyState, getQueryItems, Screen } from '../../components/ui';
import { setActiveNumber, useActiveNumber } from '../../hooks/useActiveNumber';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { fetchInboxPage, markInboxRead } from '../../lib/api/inboxClient';
import { PERSISTED, queryClient } from '../../lib/queryCache';
import { InboxRow } from './InboxRow';

/** Marks what the list shows as read. The rows keep their unread marks until the next load. */
function useMarkAsRead(query) {
  const { mutate: markAsRead } = useMutation({
    mutationFn: markInboxRead,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['home'] }),
  });
  const newestUnreadId = getQueryItems(query).find((entry) => !entry.isRead)?.id;
  const isLoaded = query.isSuccess && !query.isFetching;
  useEffect(() => {
    if (isLoaded && newestUnreadId) markAsRead(newestUnreadId);
  }, [isLoaded, newestUnreadId, markAsRead]);
}

export function InboxScreen() {
  const { t } = useFormat();
  const { openLink, openScreen } = useOpenScreen();
  const { ownMsisdn } = useActiveNumber();
  const query = usePagedQuery({
    queryKey: ['inbox'],
    fetchPage: fetchInboxPage,
    ...PERSISTED,
    staleTime: 0,
  });
  useMarkAsRead(query);

  function openEntry({ link }) {
    // Entries are about the own number: a low-data entry must not buy a pack for a linked one.
    setActiveNumber(ownMsisdn);
    openLink(link);
  }

  const empty = (
    <EmptyState
      icon="bell"
      title={t('inbox.emptyTitle')}
      message={t('inbox.emptyMessage')}
      action={{ label: t('payment.goHome'), variant: 'outline', onPress: () => openScreen('Home') }}
    />
  );
  return (
    <Screen title={t('inbox.title')} isScrollable={false}>
      <DayGroupedList
        query={query}
        empty={empty}
        renderRow={(entry) => <InboxRow entry={entry} onPress={() => openEntry(entry)} />}
      />
    </Screen>
  );
}
