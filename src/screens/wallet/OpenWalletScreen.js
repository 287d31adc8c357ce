import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { DiscardGuard } from '../../components/DiscardGuard';
import {
  Button,
  Notice,
  QueryView,
  Screen,
  Sheet,
  TextField,
  showToast,
} from '../../components/ui';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useFormat } from '../../hooks/useFormat';
import { setCachedWallet } from '../../hooks/useWallet';
import { fetchWallet, openWallet } from '../../lib/api/walletClient';
import { playSuccessHaptic } from '../../lib/haptics';
import { NewPinEntry } from './NewPinEntry';
import { NrcField } from './NrcField';
import { NrcPicture } from './NrcPicture';

/** An earlier attempt whose response was lost has already opened the wallet. */
function openOrFetchWallet(application) {
  return openWallet(application).catch((error) => {
    if (error.code === 'WALLET_ALREADY_OPEN') return fetchWallet();
    throw error;
  });
}

export function OpenWalletScreen({ navigation }) {
  const { t } = useFormat();
  const configQuery = useAppConfig();
  const [name, setName] = useState('');
  const [nrcDigits, setNrcDigits] = useState('');
  const [isChoosingPin, setIsChoosingPin] = useState(false);
  const opening = useMutation({
    mutationFn: (walletPin) => openOrFetchWallet({ name, nrcDigits, walletPin }),
    onSuccess(wallet) {
      setCachedWallet(wallet);
      setIsChoosingPin(false);
      playSuccessHaptic();
      showToast(t('wallet.open.done'));
      navigation.goBack();
    },
  });

  const isComplete = name.trim() && nrcDigits.length === configQuery.data?.wallet.nrcDigitCount;
  const footer = (
    <Button
      label={t('common.continue')}
      isDisabled={!isComplete}
      onPress={() => setIsChoosingPin(true)}
    />
  );
  return (
    <Screen title={t('wallet.open.title')} footer={footer}>
      <QueryView query={configQuery} skeletonHeights={[96, 96]} hasStaleNotice={false}>
        {({ wallet: { maxNameLength, nrcDigitCount } }) => (
          <>
            <NrcPicture name={name} />
            <TextField
              label={t('wallet.open.name')}
              hint={t('wallet.open.nameHint')}
              icon="user"
              autoComplete="name"
              autoCapitalize="words"
              maxLength={maxNameLength}
              value={name}
              onChangeText={setName}
            />
            <NrcField digitCount={nrcDigitCount} value={nrcDigits} onChange={setNrcDigits} />
            <Notice icon="shield" message={t('wallet.open.nrcNotice')} />
          </>
        )}
      </QueryView>
      {isChoosingPin && (
        <Sheet
          title={t('wallet.open.title')}
          isLocked={opening.isPending}
          onClose={() => setIsChoosingPin(false)}
        >
          <NewPinEntry submission={opening} onComplete={opening.mutate} />
        </Sheet>
      )}
      <DiscardGuard hasInput={Boolean(name || nrcDigits) && !isChoosingPin} />
    </Screen>
  );
}
