import { IconButton } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';

/** `home` is undefined until the first load. */
export function InboxButton({ home }) {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  const unreadCount = home?.unreadCount ?? 0;
  return (
    <IconButton
      isFramed
      icon="bell"
      badgeCount={unreadCount}
      label={
        unreadCount > 0 ? t('inbox.titleWithUnread', { count: unreadCount }) : t('inbox.title')
      }
      onPress={() => openScreen('Inbox')}
    />
  );
}
