import { parseVoucherPin } from '../../lib/voucherPin';
import { resolveLink } from '../../navigation/linking';

/** Returns the form that a QR code fills, as `{name, params}`, or undefined for any other code. */
export function resolveScannedText(text) {
  const route = resolveLink(text.trim());
  if (['SendMoney', 'Invite'].includes(route?.name)) return route;

  const voucherPin = parseVoucherPin(route?.params?.voucherPin ?? text);
  return voucherPin ? { name: 'TopUp', params: { voucherPin } } : undefined;
}
