import { SEINPAN_PACKS } from '../../dev/data/packs.js';
import { createVoucherPin } from '../../dev/factories/subscribers.js';

/** Builds a `POST /packs/purchase` body for a dev catalog pack, paid from the main balance. */
export function buildPackOrder(packId, overrides) {
  return {
    packId,
    paymentSource: 'main',
    expectedPriceMMK: SEINPAN_PACKS[packId].priceMMK,
    ...overrides,
  };
}

/** Builds a `POST /topups` body with a new scratch card. */
export async function createVoucherOrder(server, valueMMK, overrides) {
  const voucherPin = await createVoucherPin(server.context, valueMMK);
  return { paymentSource: 'voucher', voucherPin, ...overrides };
}
