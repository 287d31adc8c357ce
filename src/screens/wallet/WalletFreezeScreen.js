import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { OtpForm } from '../../components/OtpForm';
import { WalletPinEntry } from '../../components/payments/WalletPinEntry';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Notice,
  Screen,
  Sheet,
  showToast,
} from '../../components/ui';
import { useCodeRequest } from '../../hooks/useCodeRequest';
import { useFormat } from '../../hooks/useFormat';
import { setCachedWallet } from '../../hooks/useWallet';
import { freezeWallet, requestUnfreezeCode, unfreezeWallet } from '../../lib/api/walletClient';
import { refreshQueries } from '../../lib/queryCache';
import { WalletGate } from './WalletGate';

function Freeze({ title }) {
  const { t } = useFormat();
  const freezing = useMutation({ mutationFn: freezeWallet, onSuccess: setCachedWallet });
  const footer = (
    <Button
      icon="shield"
      label={t('wallet.freeze.action')}
      isLoading={freezing.isPending}
      onPress={freezing.mutate}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      <EmptyState
        icon="shield"
        title={t('wallet.freeze.question')}
        message={t('wallet.freeze.explanation')}
      />
      <Notice message={t('wallet.freeze.unfreezeNotice')} />
      <ErrorNotice error={freezing.error} />
    </Screen>
  );
}

function Unfreeze({ title, wallet }) {
  const { t, formatMsisdn } = useFormat();
  const navigation = useNavigation();
  const [isEnteringPin, setIsEnteringPin] = useState(false);
  const walletPin = useRef(null);
  const closePinEntry = () => setIsEnteringPin(false);
  const requestCode = () => requestUnfreezeCode(walletPin.current);
  const codeRequest = useCodeRequest(requestCode, closePinEntry);

  function submitPin(pin) {
    walletPin.current = pin;
    codeRequest.mutate(undefined, { onError: (error) => error.isRefusal && refreshQueries() });
  }

  async function completeUnfreezing(code) {
    const unfrozenWallet = await unfreezeWallet({ code, walletPin: walletPin.current });
    navigation.goBack();
    setCachedWallet(unfrozenWallet);
    showToast(t('wallet.freeze.unfrozen'));
  }

  if (codeRequest.isSuccess) {
    return (
      <Screen title={t('otp.title')}>
        <OtpForm
          recipientLabel={formatMsisdn(wallet.msisdn)}
          resendAfterSeconds={codeRequest.data.resendAfterSeconds}
          onVerify={completeUnfreezing}
          onResend={requestCode}
        />
      </Screen>
    );
  }
  const footer = (
    <Button
      icon="unlock"
      label={t('wallet.freeze.unfreeze')}
      onPress={() => setIsEnteringPin(true)}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      <EmptyState
        icon="lock"
        tone="info"
        title={t('wallet.restrictions.frozen.title')}
        message={t('wallet.restrictions.frozen.message')}
      />
      <Notice message={t('wallet.freeze.unfreezeNotice')} />
      {isEnteringPin && (
        <Sheet
          title={t('payment.enterPin')}
          isLocked={codeRequest.isPending}
          onClose={closePinEntry}
        >
          <WalletPinEntry
            isDebit={false}
            attempt={codeRequest}
            onComplete={submitPin}
            onClose={closePinEntry}
          />
        </Sheet>
      )}
    </Screen>
  );
}

export function WalletFreezeScreen() {
  const { t } = useFormat();
  return (
    <WalletGate title={t('wallet.freeze.title')}>
      {(props) => (props.wallet.isFrozen ? <Unfreeze {...props} /> : <Freeze {...props} />)}
    </WalletGate>
  );
}
