import { useQuery } from '@tanstack/react-query';
import { useAppConfig } from '../../hooks/useAppConfig';
import { fetchLinks } from '../../lib/api/linksClient';
import { PERSISTED } from '../../lib/queryCache';
import { LINKS_KEY, saveLinks } from './linkCache';

async function loadLinks() {
  const { items } = await fetchLinks();
  await saveLinks(items);
  return items;
}

/** The numbers that the user manages. Each Home response also updates them. */
export function useLinks(options) {
  return useQuery({ queryKey: LINKS_KEY, queryFn: loadLinks, ...PERSISTED, ...options });
}

/** `maxCount` and `maxNicknameLength` are undefined until the limits load; the server enforces both. */
export function useLinkLimits(linkCount) {
  const limits = useAppConfig().data?.linkedAccounts;
  return { ...limits, isFull: linkCount >= limits?.maxCount };
}
