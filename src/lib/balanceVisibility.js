import { usePreferencesStore } from './stores/preferencesStore';

export const HIDDEN_AMOUNT = '••••••';

export const useIsBalanceHidden = () => usePreferencesStore((state) => state.isWalletBalanceHidden);

export function setIsBalanceHidden(isWalletBalanceHidden) {
  usePreferencesStore.setState({ isWalletBalanceHidden });
}
