import { showToast } from '../../components/ui';
import { setActiveNumber } from '../../hooks/useActiveNumber';
import { i18n } from '../../i18n';
import { removeCachedItems } from '../../lib/cachedLists';
import { purgeNumberQueries, queryClient } from '../../lib/queryCache';
import { useAccountStore } from '../../lib/stores/accountStore';

export const LINKS_KEY = ['linkedAccounts'];
export const FAMILY_KEY = ['family'];
const HOME_KEY = ['home'];

const getCachedLinks = () => queryClient.getQueryData(LINKS_KEY) ?? [];

function refreshLinkedQueries() {
  queryClient.invalidateQueries({ queryKey: HOME_KEY });
  queryClient.invalidateQueries({ queryKey: FAMILY_KEY });
}

async function eraseNumber(msisdn) {
  const { user, activeMsisdn } = useAccountStore.getState();
  if (activeMsisdn === msisdn) {
    setActiveNumber(user.msisdn);
    showToast(i18n.t('family.switchedBack'));
  }
  const hasNumber = (item) => item.msisdn === msisdn;
  removeCachedItems(HOME_KEY, hasNumber, 'linkedAccounts');
  removeCachedItems(FAMILY_KEY, hasNumber);
  await purgeNumberQueries(msisdn);
  refreshLinkedQueries();
}

/** Stores the current links, and erases from memory and disk each number that has left them. */
export async function saveLinks(links) {
  const { user, activeMsisdn } = useAccountStore.getState();
  if (!user) return;

  const knownMsisdns = new Set([activeMsisdn, ...getCachedLinks().map((link) => link.msisdn)]);
  const allowedMsisdns = [user.msisdn, ...links.map((link) => link.msisdn)];
  const removedMsisdns = [...knownMsisdns].filter((msisdn) => !allowedMsisdns.includes(msisdn));
  queryClient.setQueryData(LINKS_KEY, links);
  await Promise.all(removedMsisdns.map(eraseNumber));
}

export function deleteCachedLink(msisdn) {
  return saveLinks(getCachedLinks().filter((link) => link.msisdn !== msisdn));
}

export function upsertCachedLink(link) {
  const linksByMsisdn = new Map([...getCachedLinks(), link].map((item) => [item.msisdn, item]));
  queryClient.setQueryData(LINKS_KEY, [...linksByMsisdn.values()]);
  refreshLinkedQueries();
}

function handleResponse([queryName], data) {
  if (queryName === HOME_KEY[0]) saveLinks(data.linkedAccounts);
  if (queryName === FAMILY_KEY[0]) {
    const msisdns = data.items.map((member) => member.msisdn);
    saveLinks(getCachedLinks().filter((link) => msisdns.includes(link.msisdn)));
  }
}

/**
 * Learns of a revoked link from whichever response shows it first: Home, the family overview, or a
 * refusal of the number. Returns the function that unsubscribes.
 */
export function subscribeToLinkChanges() {
  return queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type === 'success' && !action.manual) handleResponse(query.queryKey, action.data);
    if (action?.error?.code === 'NUMBER_NOT_LINKED') deleteCachedLink(action.error.details.msisdn);
  });
}
