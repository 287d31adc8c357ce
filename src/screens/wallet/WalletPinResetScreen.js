import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { OtpForm } from '../../components/OtpForm';
import { Button, Notice, Screen, Sheet, showToast } from '../../components/ui';
import { useCodeRequest } from '../../hooks/useCodeRequest';
import { useFormat } from '../../hooks/useFormat';
import { setCachedWallet } from '../../hooks/useWallet';
import { requestPinResetCode, resetWalletPin } from '../../lib/api/walletClient';
import { NewPinEntry } from './NewPinEntry';
import { NrcField } from './NrcField';
import { NrcPicture } from './NrcPicture';
import { WalletGate } from './WalletGate';

/** The NRC field stays on screen beside the code, so that wrong digits can be corrected. */
function WalletPinReset({ title, wallet, config }) {
  const { t, formatMsisdn } = useFormat();
  const navigation = useNavigation();
  const { nrcDigitCount, debitBlockHours } = config.wallet;
  const [nrcDigits, setNrcDigits] = useState('');
  const [isChoosingPin, setIsChoosingPin] = useState(false);
  const [newWalletPin, setNewWalletPin] = useState(null);
  const codeRequest = useCodeRequest(requestPinResetCode, () => setIsChoosingPin(false));

  function acceptNewPin(pin) {
    setNewWalletPin(pin);
    codeRequest.mutate();
  }

  async function completeReset(code) {
    setCachedWallet(await resetWalletPin({ code, nrcDigits, newWalletPin }));
    showToast(t('wallet.pin.changed'));
    navigation.goBack();
  }

  const footer = !codeRequest.isSuccess && (
    <Button
      label={t('common.continue')}
      isDisabled={nrcDigits.length !== nrcDigitCount}
      onPress={() => setIsChoosingPin(true)}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      {!codeRequest.isSuccess && <NrcPicture name={wallet.name} />}
      <NrcField digitCount={nrcDigitCount} value={nrcDigits} onChange={setNrcDigits} />
      {codeRequest.isSuccess ? (
        <OtpForm
          recipientLabel={formatMsisdn(wallet.msisdn)}
          resendAfterSeconds={codeRequest.data.resendAfterSeconds}
          onVerify={completeReset}
          onResend={requestPinResetCode}
        />
      ) : (
        <Notice
          tone="warning"
          icon="clock"
          message={t('wallet.pin.resetNotice', { hours: debitBlockHours })}
        />
      )}
      {isChoosingPin && (
        <Sheet
          title={title}
          isLocked={codeRequest.isPending}
          onClose={() => setIsChoosingPin(false)}
        >
          <NewPinEntry submission={codeRequest} onComplete={acceptNewPin} />
        </Sheet>
      )}
    </Screen>
  );
}

export function WalletPinResetScreen() {
  const { t } = useFormat();
  return (
    <WalletGate title={t('wallet.pin.reset')}>
      {(props) => <WalletPinReset {...props} />}
    </WalletGate>
  );
}
