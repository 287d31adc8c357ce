import { OtpForm } from '../../components/OtpForm';
import { Screen, showToast } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { requestLinkCode, verifyLink } from '../../lib/api/linksClient';
import { playSuccessHaptic } from '../../lib/haptics';
import { refreshQueries } from '../../lib/queryCache';
import { upsertCachedLink } from './linkCache';

export function AddLinkCodeScreen({ route, navigation }) {
  const { t, formatMsisdn } = useFormat();
  const { typedNumber, msisdn, nickname, resendAfterSeconds } = route.params;

  async function verifyCode(code) {
    try {
      const { linkedAccount } = await verifyLink({ msisdn: typedNumber, nickname, code });
      upsertCachedLink(linkedAccount);
    } catch (error) {
      // LINK_EXISTS means that an earlier attempt succeeded and its response was lost.
      if (error.code !== 'LINK_EXISTS') throw error;
      refreshQueries();
    }
    playSuccessHaptic();
    showToast(t('family.linked', { name: nickname }));
    if (navigation.isFocused()) navigation.pop(2);
  }

  return (
    <Screen title={t('family.codeTitle')}>
      <OtpForm
        recipientLabel={msisdn ? formatMsisdn(msisdn) : typedNumber}
        resendAfterSeconds={resendAfterSeconds}
        onVerify={verifyCode}
        onResend={() => requestLinkCode(typedNumber)}
      />
    </Screen>
  );
}
