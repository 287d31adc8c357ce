import { MissingWallet } from '../../components/payments/MissingWallet';
import { QueryPlaceholder, Screen } from '../../components/ui';
import { useAppConfig } from '../../hooks/useAppConfig';
import { useWallet } from '../../hooks/useWallet';

/** Renders `children({title, wallet, config})` once both are loaded, and until then their state. */
export function WalletGate({ title, children }) {
  const walletQuery = useWallet();
  const configQuery = useAppConfig();
  const wallet = walletQuery.data;
  const config = configQuery.data;
  if (wallet && config) return children({ title, wallet, config });

  return (
    <Screen title={title}>
      {wallet === null ? (
        <MissingWallet />
      ) : (
        <QueryPlaceholder query={wallet ? configQuery : walletQuery} />
      )}
    </Screen>
  );
}
