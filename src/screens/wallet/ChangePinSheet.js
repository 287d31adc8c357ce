import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { WalletPinEntry } from '../../components/payments/WalletPinEntry';
import { Sheet, showToast } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { setCachedWallet } from '../../hooks/useWallet';
import { changeWalletPin } from '../../lib/api/walletClient';
import { refreshQueries } from '../../lib/queryCache';
import { NewPinEntry } from './NewPinEntry';

export function ChangePinSheet({ onClose }) {
  const { t } = useFormat();
  const [walletPin, setWalletPin] = useState(null);
  const change = useMutation({
    mutationFn: (newWalletPin) => changeWalletPin({ walletPin, newWalletPin }),
    onSuccess(wallet) {
      setCachedWallet(wallet);
      showToast(t('wallet.pin.changed'));
      onClose();
    },
    onError(error) {
      if (!error.isRefusal) return;
      setWalletPin(null);
      refreshQueries();
    },
  });

  function acceptCurrentPin(pin) {
    change.reset();
    setWalletPin(pin);
  }

  return (
    <Sheet
      title={t(walletPin ? 'wallet.pin.change' : 'wallet.pin.current')}
      isLocked={change.isPending}
      onClose={onClose}
    >
      {walletPin ? (
        <NewPinEntry submission={change} onComplete={change.mutate} />
      ) : (
        <WalletPinEntry
          isDebit={false}
          attempt={change}
          onComplete={acceptCurrentPin}
          onClose={onClose}
        />
      )}
    </Sheet>
  );
}
