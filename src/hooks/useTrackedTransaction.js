import { useIsMutating, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchTransaction } from '../lib/api/paymentsClient';
import { MINUTE_MS } from '../lib/contract';
import { PAYMENT_MUTATION_KEY, getTransactionKey } from '../lib/payments';
import { refreshQueries } from '../lib/queryCache';
import { usePaymentsStore } from '../lib/stores/paymentsStore';
import { useCountdown } from './useCountdown';

const POLL_INTERVAL_MS = 3000;
const POLL_DURATION_MS = 2 * MINUTE_MS;

/** Resolves to null if the server has no such transaction. */
function findTransaction(id) {
  return fetchTransaction(id).catch((error) => {
    if (error.code === 'TRANSACTION_NOT_FOUND') return null;
    throw error;
  });
}

const isFinal = (transaction) => Boolean(transaction) && transaction.status !== 'pending';

/**
 * Loads a transaction, and polls it for 2 minutes after this phone's last attempt. `status` is the
 * transaction's, or for an unanswered payment `pending` or `notReceived`.
 */
export function useTrackedTransaction(id) {
  const payment = usePaymentsStore((state) => state.payments[id]);
  const isPolling = useCountdown(payment && payment.lastAttemptAt + POLL_DURATION_MS) > 0;
  // A poll can overtake the request in flight, and would then report it as not received.
  const isSending = useIsMutating({ mutationKey: PAYMENT_MUTATION_KEY }) > 0;
  const query = useQuery({
    queryKey: getTransactionKey(id),
    queryFn: () => findTransaction(id),
    enabled: !isSending,
    staleTime: ({ state }) => (isFinal(state.data) ? 'static' : 0),
    refetchInterval: ({ state }) => isPolling && !isFinal(state.data) && POLL_INTERVAL_MS,
  });

  const transaction = query.data ?? undefined;
  // An answer from before the latest attempt says nothing about that attempt.
  const isMissing = query.data === null && query.dataUpdatedAt >= payment?.lastAttemptAt;
  const unansweredStatus = isMissing ? 'notReceived' : 'pending';
  const status = transaction?.status ?? (payment && unansweredStatus);

  const hasPolledOutcome = Boolean(payment) && query.isFetchedAfterMount && isFinal(transaction);
  useEffect(() => {
    if (hasPolledOutcome) refreshQueries();
  }, [hasPolledOutcome]);

  return { query, payment, transaction, status, isPolling };
}
