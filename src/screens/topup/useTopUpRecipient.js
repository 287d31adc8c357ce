import { useActiveNumber } from '../../hooks/useActiveNumber';
import { useOperatorLookup } from '../../hooks/useOperatorLookup';
import { formatMsisdn, normalizeDigits } from '../../lib/contract';
import { ON_NET_OPERATOR } from '../../lib/walletRequests';

/** Like useOperatorLookup, but the active number needs no request and so works on a weak network. */
export function useTopUpRecipient(text) {
  const { msisdn } = useActiveNumber();
  const isActiveNumber = normalizeDigits(text) === normalizeDigits(formatMsisdn(msisdn));
  const lookup = useOperatorLookup(isActiveNumber ? '' : text);
  return isActiveNumber ? { recipient: { msisdn, operator: ON_NET_OPERATOR } } : lookup;
}
