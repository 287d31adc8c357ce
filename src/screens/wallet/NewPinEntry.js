import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Column, Notice, PinPad, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { isWeakWalletPin } from '../../lib/contract';
import { playErrorHaptic } from '../../lib/haptics';

/** Has a new PIN typed twice. `submission` is the mutation that `onComplete(pin)` starts. */
export function NewPinEntry({ submission, onComplete }) {
  const { t } = useFormat();
  const [firstPin, setFirstPin] = useState(null);
  const [problem, setProblem] = useState(null);
  const step = firstPin || submission.isPending ? 'repeat' : 'choose';
  const errorMessage = problem ? t(`wallet.pin.${problem}`) : submission.error?.message;
  // The form behind the sheet can still have the focus, and its keyboard would cover the pad.
  useEffect(() => Keyboard.dismiss(), []);

  function refusePin(nextProblem) {
    playErrorHaptic();
    setProblem(nextProblem);
  }

  function choosePin(pin) {
    submission.reset();
    if (isWeakWalletPin(pin)) return refusePin('weak');
    setProblem(null);
    setFirstPin(pin);
  }

  function repeatPin(pin) {
    setFirstPin(null);
    if (pin === firstPin) onComplete(pin);
    else refusePin('mismatch');
  }

  return (
    <>
      <Column gap="xs">
        <Text variant="rowTitle" align="center" aria-live="polite">
          {t(`wallet.pin.${step}`)}
        </Text>
        <Text variant="secondary" align="center">
          {t(`wallet.pin.${step}Hint`)}
        </Text>
      </Column>
      {Boolean(errorMessage) && <Notice tone="danger" message={errorMessage} />}
      <PinPad isLoading={submission.isPending} onComplete={firstPin ? repeatPin : choosePin} />
    </>
  );
}
