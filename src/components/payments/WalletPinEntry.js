import { ErrorNotice, PinPad } from '../ui';

/** The PIN step of a wallet debit. `attempt` is the mutation that `onComplete(pin)` starts. */
export function WalletPinEntry({ attempt, onComplete }) {
  return (
    <>
      <ErrorNotice error={attempt.error} />
      <PinPad isLoading={attempt.isPending} onComplete={onComplete} />
    </>
  );
}
