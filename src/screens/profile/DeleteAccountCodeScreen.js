import { OtpForm } from '../../components/OtpForm';
import { Notice, Screen, showToast } from '../../components/ui';
import { useActiveNumber } from '../../hooks/useActiveNumber';
import { useFormat } from '../../hooks/useFormat';
import { deleteAccount, requestDeletionCode } from '../../lib/api/profileClient';
import { clearSession } from '../../lib/session';

export function DeleteAccountCodeScreen({ route }) {
  const { t, formatMsisdn } = useFormat();
  const { ownMsisdn } = useActiveNumber();

  async function verifyCode(code) {
    await deleteAccount(code);
    await clearSession();
    showToast(t('profile.deleted'));
  }

  return (
    <Screen title={t('profile.deleteAccount')}>
      <Notice tone="warning" message={t('profile.deletionIsFinal')} />
      <OtpForm
        recipientLabel={formatMsisdn(ownMsisdn)}
        resendAfterSeconds={route.params.resendAfterSeconds}
        onVerify={verifyCode}
        onResend={requestDeletionCode}
      />
    </Screen>
  );
}
