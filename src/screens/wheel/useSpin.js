import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import {
  Easing,
  cancelAnimation,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useFormat } from '../../hooks/useFormat';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { SPIN_PATH } from '../../lib/api/gamesClient';
import { playSuccessHaptic, playTapHaptic } from '../../lib/haptics';
import { sendPayment } from '../../lib/payments';
import { refreshQueries } from '../../lib/queryCache';
import { removePayment } from '../../lib/stores/paymentsStore';
import { getStopAngle } from './wheelGeometry';

const WAITING_TURN = { duration: 450, easing: Easing.linear };
const STOPPING = { duration: 4200, easing: Easing.out(Easing.cubic) };

/** Turns the wheel while the server chooses, then stops it on the prize and sets `result`. */
export function useSpin(segments, todaysPrize) {
  const { t } = useFormat();
  const { openScreen } = useOpenScreen();
  const angle = useSharedValue(0);
  const [result, setResult] = useState(null);

  function showResult(transaction) {
    if (transaction.prizeExpiresAt) playSuccessHaptic();
    else playTapHaptic();
    setResult(transaction);
  }

  function stopOnPrize(transaction) {
    const stopAngle = getStopAngle(segments, transaction.prize.id, angle.get());
    const reportStop = () => showResult(transaction);
    angle.set(withTiming(stopAngle, STOPPING, () => scheduleOnRN(reportStop)));
  }

  const request = useMutation({
    mutationFn: (id) => sendPayment(id, { path: SPIN_PATH, body: {}, title: t('wheel.title') }),
    onSuccess(transaction, id) {
      if (transaction) {
        removePayment(id);
        stopOnPrize(transaction);
      } else {
        cancelAnimation(angle);
        openScreen('Receipt', { transactionId: id });
      }
    },
    onError(error) {
      cancelAnimation(angle);
      if (error.isRefusal) refreshQueries();
    },
  });

  function start() {
    playTapHaptic();
    setResult(null);
    angle.set(withRepeat(withTiming(angle.get() + 360, WAITING_TURN), -1));
    request.mutate(randomUUID());
  }

  const isSpinning = request.isPending || (Boolean(request.data) && !result);
  // A spin from before this screen opened leaves the wheel on its prize.
  const restAngle =
    todaysPrize && !isSpinning && !result && getStopAngle(segments, todaysPrize.id, 0);
  useEffect(() => {
    if (restAngle) angle.set(restAngle);
  }, [angle, restAngle]);

  return {
    angle,
    start,
    result,
    isSpinning,
    /** The spin that the history must not show before the wheel stops. */
    hiddenSpinId: isSpinning ? request.variables : undefined,
    error: request.error,
  };
}
