import { PROFILE_KEY } from '../../hooks/useProfile';
import { queryClient, refreshQueries } from '../../lib/queryCache';

/** Shows a saved change at once, then refreshes the screens that repeat it, such as Home. */
export function updateCachedProfile(buildChanges) {
  queryClient.setQueryData(PROFILE_KEY, (profile) => ({ ...profile, ...buildChanges(profile) }));
  refreshQueries();
}
