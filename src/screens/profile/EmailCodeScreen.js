import { OtpForm } from '../../components/OtpForm';
import { Notice, Screen, showToast } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { requestEmailCode, verifyEmail } from '../../lib/api/profileClient';
import { updateCachedProfile } from './profileCache';

export function EmailCodeScreen({ route, navigation }) {
  const { t } = useFormat();
  const { email, resendAfterSeconds } = route.params;

  async function verifyCode(code) {
    const profile = await verifyEmail(email, code);
    updateCachedProfile(() => profile);
    showToast(t('profile.emailVerified'));
    if (navigation.isFocused()) navigation.popTo('Profile');
  }

  return (
    <Screen title={t('otp.title')}>
      <OtpForm
        recipientLabel={email}
        resendAfterSeconds={resendAfterSeconds}
        onVerify={verifyCode}
        onResend={() => requestEmailCode(email)}
      />
      <Notice icon="inbox" message={t('profile.checkSpam')} />
    </Screen>
  );
}
