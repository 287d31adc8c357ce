import { useQuery } from '@tanstack/react-query';
import { lookUpOperator } from '../lib/api/operatorsClient';
import { normalizeDigits } from '../lib/contract';
import { useDebouncedValue } from './useDebouncedValue';

const MIN_NUMBER_LENGTH = 8;
const RETRY_INTERVAL_MS = 5000;

/**
 * Asks the server to parse a number as typed. Returns `{recipient, error, isLoading}`, where
 * `recipient` is `{msisdn, operator}` and always belongs to the current `text`.
 */
export function useOperatorLookup(text) {
  const digits = normalizeDigits(text);
  const isSettled = useDebouncedValue(digits) === digits;
  const query = useQuery({
    queryKey: ['operator', { digits }],
    queryFn: () => lookUpOperator(digits),
    enabled: isSettled && digits.length >= MIN_NUMBER_LENGTH,
    staleTime: Infinity,
    // The form cannot continue without an answer, and has no retry button for this request.
    refetchInterval: ({ state }) =>
      Boolean(state.error) && !state.error.isRefusal && RETRY_INTERVAL_MS,
  });
  return {
    recipient: query.data,
    error: query.data ? null : query.error,
    isLoading: query.isLoading,
  };
}
