import { useQuery } from '@tanstack/react-query';
import { fetchAppConfig } from '../lib/api/homeClient';
import { PERSISTED_CATALOG } from '../lib/queryCache';

/** The server's limits and short codes. */
export function useAppConfig() {
  return useQuery({ queryKey: ['appConfig'], queryFn: fetchAppConfig, ...PERSISTED_CATALOG });
}
