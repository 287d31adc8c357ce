import { VOUCHER_PIN_DIGIT_COUNT } from '../../contract/digit-counts.js';
import { HOUR_MS } from '../../contract/myanmar-time.js';
import { runTransaction } from '../../shared/db/database.js';
import { generateDigits, hashSecret } from '../../shared/secrets.js';
import { verifyAttempt } from '../limits/attempts.service.js';
import { voucherErrors } from './vouchers.errors.js';
import * as repository from './vouchers.repository.js';

const SERIAL_DIGIT_COUNT = 10;
const MAX_WRONG_PINS = 5;
const LOCK_MS = HOUR_MS;

const hashVoucherPin = (context, voucherPin) => hashSecret(context, 'voucher', voucherPin);

async function insertRandomVouchers(context, valueMMK, voucherCount) {
  const pins = Array.from({ length: voucherCount }, () => generateDigits(VOUCHER_PIN_DIGIT_COUNT));
  const pinByHash = new Map(pins.map((pin) => [hashVoucherPin(context, pin), pin]));
  const createdAt = context.clock.now();
  const rows = [...pinByHash.keys()].map((pinHash) => ({ pinHash, valueMMK, createdAt }));
  const insertedRows = await repository.insertVouchers(context.db, rows);
  return insertedRows.map(({ serial, pinHash }) => ({
    serial: String(serial).padStart(SERIAL_DIGIT_COUNT, '0'),
    voucherPin: pinByHash.get(pinHash),
  }));
}

/** Resolves to `[{serial, voucherPin}]`. The PINs cannot be recovered afterwards. */
export function createVoucherBatch(context, { valueMMK, voucherCount }) {
  return runTransaction(context, async (context) => {
    const batch = [];
    // A further round replaces any random PIN that already exists.
    while (batch.length < voucherCount) {
      batch.push(...(await insertRandomVouchers(context, valueMMK, voucherCount - batch.length)));
    }
    return batch;
  });
}

/**
 * Resolves to the voucher that has `voucherPin`. A match does not reset the failure count, since one
 * known PIN would then allow unlimited guesses.
 */
export function verifyVoucherPin(context, redeemerSubscriptionId, voucherPin) {
  const policy = {
    key: `voucher:${redeemerSubscriptionId}`,
    maxAttempts: MAX_WRONG_PINS,
    lockMs: LOCK_MS,
    createIncorrectError: voucherErrors.VOUCHER_PIN_INCORRECT,
    createLockedError: voucherErrors.VOUCHER_LOCKED,
  };
  const pinHash = hashVoucherPin(context, voucherPin);
  return verifyAttempt(context, policy, (context) =>
    repository.selectVoucher(context.db, { pinHash }),
  );
}

export async function redeemVoucher(context, voucher, transactionId) {
  const row = await repository.markVoucherRedeemed(context.db, {
    serial: voucher.serial,
    transactionId,
  });
  if (!row) throw voucherErrors.VOUCHER_USED();
}

/** Makes the voucher that paid for a reversed transaction, if any, redeemable again. */
export function restoreVoucher(context, transactionId) {
  return repository.clearRedemption(context.db, transactionId);
}
