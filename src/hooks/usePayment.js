import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { playErrorHaptic } from '../lib/haptics';
import { PAYMENT_MUTATION_KEY, sendPayment } from '../lib/payments';
import { queryClient } from '../lib/queryCache';

function applyNewPrice(draft, priceMMK) {
  const body = { ...draft.request.body, expectedPriceMMK: priceMMK };
  return { ...draft, request: { ...draft.request, body, amountMMK: priceMMK } };
}

/** An answered payment replaces its form, so that going back cannot lead to paying again. */
function openReceipt(navigation, transactionId, transaction) {
  const replacesForm = Boolean(transaction) && navigation.getState().type === 'stack';
  if (replacesForm) navigation.replace('Receipt', { transactionId });
  else navigation.navigate('Receipt', { transactionId });
}

/**
 * Drives every payment: `start(request)` opens the `<PaymentSheet payment={...} />` that the screen
 * renders, and a sent payment leads to its Receipt. `onSent(transactionId, transaction)` replaces
 * that last step; `transaction` is undefined while the outcome is unknown.
 */
export function usePayment({ onSent } = {}) {
  const navigation = useNavigation();
  const [draft, setDraft] = useState(null);

  const attempt = useMutation({
    mutationKey: PAYMENT_MUTATION_KEY,
    mutationFn: (secrets) => sendPayment(draft.id, draft.request, { ...draft.secrets, ...secrets }),
    onSuccess(transaction) {
      setDraft(null);
      if (onSent) onSent(draft.id, transaction);
      else openReceipt(navigation, draft.id, transaction);
    },
    onError(error) {
      playErrorHaptic();
      if (error.code === 'PRICE_CHANGED') setDraft(applyNewPrice(draft, error.details.priceMMK));
      // A refusal means that a cached price, balance or lock is out of date.
      if (error.isRefusal) queryClient.invalidateQueries();
    },
  });

  /**
   * @param {import('../lib/payments').PaymentRequest} request
   * @param {{secrets?: object, id?: string}} options `secrets` joins the body and is never stored.
   *   `id` retries an earlier payment under its key.
   */
  function start(request, { secrets, id = randomUUID() } = {}) {
    Keyboard.dismiss();
    attempt.reset();
    setDraft({ id, request, secrets });
  }

  /** Ignores a second tap, which can arrive before the render that disables the button. */
  function submit(secrets, options) {
    if (queryClient.isMutating({ mutationKey: PAYMENT_MUTATION_KEY }) === 0)
      attempt.mutate(secrets, options);
  }

  return { start, submit, draft, attempt, close: () => setDraft(null) };
}
