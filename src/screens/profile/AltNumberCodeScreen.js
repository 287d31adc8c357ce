import { OtpForm } from '../../components/OtpForm';
import { Screen, showToast } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { requestAltNumberCode, verifyAltNumber } from '../../lib/api/profileClient';
import { refreshQueries } from '../../lib/queryCache';
import { updateCachedProfile } from './profileCache';

export function AltNumberCodeScreen({ route, navigation }) {
  const { t, formatMsisdn } = useFormat();
  const { typedNumber, msisdn, resendAfterSeconds } = route.params;

  async function verifyCode(code) {
    try {
      const { altNumber } = await verifyAltNumber(typedNumber, code);
      updateCachedProfile(({ altNumbers }) => ({ altNumbers: [...altNumbers, altNumber] }));
    } catch (error) {
      // ALT_NUMBER_EXISTS means that an earlier attempt succeeded and its response was lost.
      if (error.code !== 'ALT_NUMBER_EXISTS') throw error;
      refreshQueries();
    }
    showToast(t('profile.altNumberAdded'));
    if (navigation.isFocused()) navigation.popTo('Profile');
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
