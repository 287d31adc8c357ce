import { useMutation } from '@tanstack/react-query';

/**
 * The mutation that sends a one-time code and then calls `onSent(response)`. A code from the last
 * minute is still valid, so a refused resend also counts as sent, with only `resendAfterSeconds`.
 */
export function useCodeRequest(requestCode, onSent) {
  return useMutation({
    mutationFn: () =>
      requestCode().catch((error) => {
        if (error.code !== 'OTP_RESEND_TOO_SOON') throw error;
        return { resendAfterSeconds: error.details.retryAfter };
      }),
    onSuccess: (response) => onSent(response),
  });
}
