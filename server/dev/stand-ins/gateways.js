import { createOutbox } from './outbox.js';
import { createRechargeStandIn } from './recharge.js';

/** Builds every gateway stand-in. `gateways` goes to createContext; the rest controls them. */
export function createStandIns({ onMessage } = {}) {
  const outbox = createOutbox(onMessage);
  const recharge = createRechargeStandIn();
  return { outbox, recharge, gateways: { ...outbox.gateways, recharge: recharge.gateway } };
}
