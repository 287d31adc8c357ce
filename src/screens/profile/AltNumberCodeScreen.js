import { OtpForm } from '../../components/OtpForm';
import { Screen, showToast } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { requestAltNumberCode, verifyAltNumber } from '../../lib/api/profileClient';
import { updateCachedProfile } from './profileCache';

export function AltNumberCodeScreen({ route, navigation }) {
  const { t, formatMsisdn } = useFormat();
  const { typedNumber, msisdn, resendAfterSeconds } = route.params;

  async function verifyCode(code) {
    const { altNumber } = await verifyAltNumber(typedNumber, code);
    updateCachedProfile(({ altNumbers }) => ({ altNumbers: [...altNumbers, altNumber] }));
    showToast(t('profile.altNumberAdded'));
    navigation.popTo('Profile');
  }

  return (
    <Screen title={t('otp.title')}>
      <OtpForm
        recipientLabel={msisdn ? formatMsisdn(msisdn) : typedNumber}
        resendAfterSeconds={resendAfterSeconds}
        onVerify={verifyCode}
        onResend={() => requestAltNumberCode(typedNumber)}
      />
    </Screen>
  );
}
