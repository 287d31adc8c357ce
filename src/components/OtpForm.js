import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useCountdown } from '../hooks/useCountdown';
import { useFormat } from '../hooks/useFormat';
import { OTP_DIGIT_COUNT, SECOND_MS } from '../lib/contract';
import { playErrorHaptic } from '../lib/haptics';
import { Button, CodeInput, Column, EmptyState, ErrorNotice, Text, showToast } from './ui';

const getTimeAfter = (seconds) => Date.now() + seconds * SECOND_MS;

/**
 * Code entry for every one-time code, with its resend and lock countdowns. The first code is already
 * sent. `onVerify(code)` and `onResend()` return their requests.
 */
export function OtpForm({ recipientLabel, resendAfterSeconds, onVerify, onResend }) {
  const { t, formatDuration } = useFormat();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [resendTime, setResendTime] = useState(() => getTimeAfter(resendAfterSeconds));
  const [unlockTime, setUnlockTime] = useState(null);
  const resendSeconds = useCountdown(resendTime);
  const lockSeconds = useCountdown(unlockTime);

  function handleError(apiError) {
    playErrorHaptic();
    if (apiError.isRefusal) setCode('');
    if (apiError.code === 'OTP_LOCKED') setUnlockTime(getTimeAfter(apiError.details.retryAfter));
    else setError(apiError);
  }

  const handlers = { onMutate: () => setError(null), onError: handleError };
  const verification = useMutation({ mutationFn: (typedCode) => onVerify(typedCode), ...handlers });
  const resend = useMutation({
    mutationFn: () => onResend(),
    onSuccess(response) {
      setResendTime(getTimeAfter(response.resendAfterSeconds));
      showToast(t('otp.resent'));
    },
    ...handlers,
  });

  function handleChange(nextCode) {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === OTP_DIGIT_COUNT) verification.mutate(nextCode);
  }

  if (lockSeconds > 0) {
    const message = t('otp.lockedMessage', { count: Math.ceil(lockSeconds / 60) });
    return (
      <EmptyState icon="lock" tone="danger" title={t('otp.lockedTitle')} message={message}>
        <Text variant="amount">{formatDuration(lockSeconds)}</Text>
      </EmptyState>
    );
  }

  return (
    <Column gap="lg">
      <Column>
        <Text tone="secondary">{t('otp.sentTo')}</Text>
        <Text variant="heading">{recipientLabel}</Text>
      </Column>
      <CodeInput
        label={t('otp.code')}
        digitCount={OTP_DIGIT_COUNT}
        value={code}
        onChange={handleChange}
        hasError={Boolean(error)}
      />
      <ErrorNotice error={error} />
      <Button
        label={t('common.confirm')}
        isDisabled={code.length < OTP_DIGIT_COUNT}
        isLoading={verification.isPending}
        onPress={() => verification.mutate(code)}
      />
      {resendSeconds > 0 ? (
        <Text tone="secondary" align="center">
          {t('otp.resendIn', { time: formatDuration(resendSeconds) })}
        </Text>
      ) : (
        <Button
          variant="link"
          label={t('otp.resend')}
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
      )}
    </Column>
  );
}
