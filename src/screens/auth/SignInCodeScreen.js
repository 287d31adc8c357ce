import * as Device from 'expo-device';
import { OtpForm } from '../../components/OtpForm';
import { Screen } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { requestOtp, verifyOtp } from '../../lib/api/authClient';
import { startSession } from '../../lib/session';

const MAX_DEVICE_NAME_LENGTH = 60;

export function SignInCodeScreen({ route }) {
  const { t, formatMsisdn } = useFormat();
  const { typedNumber, msisdn: parsedNumber, resendAfterSeconds } = route.params;
  const msisdn = parsedNumber ?? typedNumber;
  const deviceName = Device.modelName?.slice(0, MAX_DEVICE_NAME_LENGTH);
  return (
    <Screen title={t('otp.title')}>
      <OtpForm
        recipientLabel={parsedNumber ? formatMsisdn(parsedNumber) : typedNumber}
        resendAfterSeconds={resendAfterSeconds}
        onVerify={async (code) => startSession(await verifyOtp({ msisdn, code, deviceName }))}
        onResend={() => requestOtp({ msisdn })}
      />
    </Screen>
  );
}
