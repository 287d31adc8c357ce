import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

/**
 * The mutation that sends a one-time code and then calls `onSent(response)`. A code from the last
 * minute is still valid, so a refused resend also counts as sent, with only `resendAfterSeconds`.
 * A response that arrives after the user has left the screen is ignored.
 */
export function useCodeRequest(requestCode, onSent) {
  const navigation = useNavigation();
  return useMutation({
    mutationFn: () =>
      requestCode().catch((error) => {
        if (error.code !== 'OTP_RESEND_TOO_SOON') throw error;
        return { resendAfterSeconds: error.details.retryAfter };
      }),
    onSuccess(response) {
      if (navigation.isFocused()) onSent(response);
    },
  });
}
