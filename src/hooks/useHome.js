import { useQuery } from '@tanstack/react-query';
import { fetchHome } from '../lib/api/homeClient';
import { PERSISTED } from '../lib/queryCache';
import { useActiveNumber } from './useActiveNumber';

/** The Home data of `msisdn`, by default the active number. `options` extends the query. */
export function useHome(msisdn, options) {
  const activeNumber = useActiveNumber();
  const queriedMsisdn = msisdn ?? activeNumber.msisdn;
  return useQuery({
    queryKey: ['home', { msisdn: queriedMsisdn }],
    queryFn: () => fetchHome(queriedMsisdn),
    ...PERSISTED,
    ...options,
  });
}
