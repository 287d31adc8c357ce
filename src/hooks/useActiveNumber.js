import { useAccountStore } from '../lib/stores/accountStore';

export function setActiveNumber(activeMsisdn) {
  useAccountStore.setState({ activeMsisdn });
}

/** The number that the screens show: the user's own or a linked one. */
export function useActiveNumber() {
  const { user, activeMsisdn } = useAccountStore();
  return { msisdn: activeMsisdn, ownMsisdn: user?.msisdn, isOwn: activeMsisdn === user?.msisdn };
}
