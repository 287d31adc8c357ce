import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { Button, Card, EmptyState, ListRow } from '../ui';

const APPEARANCE_BY_STATUS = {
  locked: { icon: 'lock', tone: 'danger' },
  frozen: { icon: 'shield', tone: 'info' },
  blocked: { icon: 'clock', tone: 'warning' },
};

/** Explains why `wallet` cannot pay. `onLeave` runs before its action opens another screen. */
function useRestriction({ status, lockedUntil, blockedUntil }, onLeave) {
  const { t, formatDateTime } = useFormat();
  const { openScreen } = useOpenScreen();
  const endTime = lockedUntil ?? blockedUntil;

  const buildAction = (label, screenName) => ({
    label,
    onPress() {
      onLeave?.();
      openScreen(screenName);
    },
  });
  const actionByStatus = {
    locked: buildAction(t('wallet.pin.forgot'), 'WalletPinReset'),
    frozen: buildAction(t('wallet.freeze.unfreeze'), 'WalletFreeze'),
  };
  return {
    ...APPEARANCE_BY_STATUS[status],
    title: t(`wallet.restrictions.${status}.title`),
    message: t(`wallet.restrictions.${status}.message`, {
      time: endTime && formatDateTime(endTime),
    }),
    action: actionByStatus[status],
  };
}

/** Takes the place of a PIN pad. */
export function WalletRestrictionState({ wallet, onLeave }) {
  return <EmptyState {...useRestriction(wallet, onLeave)} />;
}

/** Heads a screen; renders nothing while the wallet is active. */
export function WalletRestrictionCard({ wallet }) {
  const { icon, tone, title, message, action } = useRestriction(wallet);
  if (wallet.status === 'active') return null;
  return (
    <Card tone={tone}>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={message}
        style={{ paddingVertical: 0 }}
      />
      {action && <Button variant="outline" isCompact {...action} />}
    </Card>
  );
}
