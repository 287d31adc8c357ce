import { and, eq, isNull } from 'drizzle-orm';
import { param, prepareRowQuery, toParams } from '../../shared/db/queries.js';
import { vouchers } from './vouchers.schema.js';

/** Skips a row whose `pinHash` exists. */
export function insertVouchers(db, rows) {
  return db
    .insert(vouchers)
    .values(rows)
    .onConflictDoNothing()
    .returning({ serial: vouchers.serial, pinHash: vouchers.pinHash });
}

export const selectVoucher = prepareRowQuery((db) =>
  db
    .select()
    .from(vouchers)
    .where(eq(vouchers.pinHash, param('pinHash'))),
);

export const markVoucherRedeemed = prepareRowQuery((db) =>
  db
    .update(vouchers)
    .set(toParams('transactionId'))
    .where(and(eq(vouchers.serial, param('serial')), isNull(vouchers.transactionId)))
    .returning({ serial: vouchers.serial }),
);

export async function clearRedemption(db, transactionId) {
  await db
    .update(vouchers)
    .set({ transactionId: null })
    .where(eq(vouchers.transactionId, transactionId));
}
