import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { SimCard } from '../../components/SimCard';
import { Button, ErrorNotice, Sheet, Text, showToast } from '../../components/ui';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useCountdown } from '../../hooks/useCountdown';
import { useFormat } from '../../hooks/useFormat';
import { NUMBER_HOLDS_KEY } from '../../hooks/useNumberHolds';
import { holdNumber, releaseNumber } from '../../lib/api/numbersClient';
import { playSuccessHaptic } from '../../lib/haptics';
import { queryClient, refreshQueries } from '../../lib/queryCache';

/** Shows a change at once, without waiting for the refetch on a slow network. */
function updateCachedHolds(msisdn, newHolds) {
  queryClient.setQueryData(NUMBER_HOLDS_KEY, (data) => ({
    items: [...(data?.items ?? []).filter((hold) => hold.msisdn !== msisdn), ...newHolds],
  }));
}

/** Holds a free number. With its `hold`, the sheet leads to an order or releases the number. */
export function NumberSheet({ msisdn, hold, onClose }) {
  const { t, formatMsisdn, formatDuration, formatDateTime } = useFormat();
  const navigation = useNavigation();
  const limits = useAppConfig().data?.numberHolds;
  const secondsLeft = useCountdown(hold?.expiresAt);
  const onSettled = () => void refreshQueries();

  const holding = useMutation({
    mutationFn: () => holdNumber(msisdn),
    onSuccess(newHold) {
      playSuccessHaptic();
      updateCachedHolds(msisdn, [newHold]);
    },
    onSettled,
  });
  const release = useMutation({
    mutationFn: () => releaseNumber(msisdn),
    onSuccess() {
      onClose();
      updateCachedHolds(msisdn, []);
      showToast(t('numbers.released'));
    },
    onSettled,
  });

  function openOrderForm() {
    onClose();
    navigation.navigate('NewSimOrder', { reservedMsisdn: msisdn }, { pop: true });
  }

  const isHeld = secondsLeft > 0;
  const timeLeftText = t('numbers.timeLeft', { time: formatDuration(secondsLeft) });
  return (
    <Sheet
      title={t(isHeld ? 'numbers.heldTitle' : 'numbers.holdTitle')}
      isLocked={holding.isPending || release.isPending}
      onClose={onClose}
    >
      <SimCard
        label={t('common.appName')}
        title={formatMsisdn(msisdn)}
        caption={isHeld ? timeLeftText : t('numbers.noCharge')}
      />
      {isHeld ? (
        <>
          <Text tone="secondary">
            {t('numbers.heldUntil', { time: formatDateTime(hold.expiresAt) })}
          </Text>
          <ErrorNotice error={release.error} />
          <Button
            icon="truck"
            label={t('numbers.order')}
            isDisabled={release.isPending}
            onPress={openOrderForm}
          />
          <Button
            variant="outline"
            label={t('numbers.release')}
            isLoading={release.isPending}
            onPress={release.mutate}
          />
        </>
      ) : (
        <>
          {limits && <Text tone="secondary">{t('numbers.holdTerms', limits)}</Text>}
          <ErrorNotice error={holding.error} />
          <Button
            icon="bookmark"
            label={t('numbers.hold')}
            isLoading={holding.isPending}
            onPress={holding.mutate}
          />
        </>
      )}
    </Sheet>
  );
}
