import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { useWallet } from '../../hooks/useWallet';
import { Button, ErrorNotice, PinPad, Text } from '../ui';
import { MissingWallet } from './MissingWallet';
import { WalletRestrictionState } from './WalletRestriction';

/** Returns the status that rules a PIN out, with its end time, or undefined. */
function findRestriction(wallet, error, isDebit) {
  if (error?.code === 'WALLET_LOCKED') return { ...error.details, status: 'locked' };
  if (wallet?.status === 'locked') return wallet;
  return isDebit && wallet?.status !== 'active' ? wallet : undefined;
}

/**
 * Asks for the wallet PIN inside a sheet that `onClose` closes. `attempt` is the mutation that
 * `onComplete(pin)` starts. Pass `isDebit={false}` for a request that a frozen wallet may make too.
 */
export function WalletPinEntry({ attempt, onComplete, onClose, isDebit = true }) {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  const wallet = useWallet().data;
  const restriction = findRestriction(wallet, attempt.error, isDebit);

  if (wallet === null) return <MissingWallet onLeave={onClose} />;
  if (restriction) return <WalletRestrictionState wallet={restriction} onLeave={onClose} />;

  function openPinReset() {
    onClose();
    openScreen('WalletPinReset');
  }

  return (
    <>
      <ErrorNotice error={attempt.error} />
      {wallet && !attempt.error && (
        <Text variant="secondary" align="center">
          {t('wallet.pin.attemptsLeft', { count: wallet.attemptsLeft })}
        </Text>
      )}
      <PinPad isLoading={attempt.isPending} onComplete={onComplete} />
      <Button
        variant="link"
        isCompact
        label={t('wallet.pin.forgot')}
        isDisabled={attempt.isPending}
        onPress={openPinReset}
      />
    </>
  );
}
