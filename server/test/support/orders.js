import { OFF_NET_PACKS, SEINPAN_PACKS } from '../../dev/data/packs.js';
import { createVoucherPin } from '../../dev/factories/subscribers.js';
import { TEST_WALLET_PIN } from '../../dev/factories/wallets.js';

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

/** Builds a `POST /packs/purchase` body for any operator's dev pack, paid from a factory wallet. */
export function buildWalletPackOrder(packId, overrides) {
  return {
    packId,
    paymentSource: 'wallet',
    walletPin: TEST_WALLET_PIN,
    expectedPriceMMK: (SEINPAN_PACKS[packId] ?? OFF_NET_PACKS[packId]).priceMMK,
    ...overrides,
  };
}
