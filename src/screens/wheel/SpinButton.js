import { Button } from '../../components/ui';
import { useCountdown } from '../../hooks/useCountdown';
import { useFormat } from '../../hooks/useFormat';

/** Counts down to `nextSpinAt`, and then offers the spin. */
export function SpinButton({ nextSpinAt, spin }) {
  const { t, formatDuration } = useFormat();
  const waitSeconds = useCountdown(spin.isSpinning ? null : nextSpinAt);
  if (waitSeconds > 0) {
    const label = t('wheel.nextSpinIn', { time: formatDuration(waitSeconds) });
    return (
      <Button variant="outline" icon="clock" label={label} isDisabled style={{ opacity: 1 }} />
    );
  }
  return <Button label={t('wheel.spinFree')} isLoading={spin.isSpinning} onPress={spin.start} />;
}
