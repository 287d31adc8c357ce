import { useQuery } from '@tanstack/react-query';
import { fetchAppConfig } from '../lib/api/homeClient';
import { HOUR_MS } from '../lib/contract';
import { PERSISTED_CATALOG } from '../lib/queryCache';

const STALE_TIME_MS = 6 * HOUR_MS;

/** The server's limits and short codes. */
export function useAppConfig() {
  return useQuery({
    queryKey: ['appConfig'],
    queryFn: fetchAppConfig,
    ...PERSISTED_CATALOG,
    staleTime: STALE_TIME_MS,
  });
}
