import { createOutbox } from './outbox.js';

/** Builds every gateway stand-in. `gateways` goes to createContext; the rest controls them. */
export function createStandIns({ onMessage } = {}) {
  const outbox = createOutbox(onMessage);
  return { outbox, gateways: { ...outbox.gateways } };
}
