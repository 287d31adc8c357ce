import { sql } from 'drizzle-orm';
import { purchasePack } from '../../src/modules/packs/purchase.service.js';
import { buildPayment } from './subscribers.js';

/** Buys a catalog pack from the actor's main balance, with auto-renewal. */
export function buyRenewingPack(context, actor, pack) {
  return purchasePack(context, actor, buildPayment(actor), {
    packId: pack.id,
    paymentSource: 'main',
    expectedPriceMMK: pack.priceMMK,
    autoRenew: true,
  });
}

/** Moves the subscription's active renewals to `renewsAt`, and resolves to their job payloads. */
export async function rescheduleRenewals(context, subscriptionId, { renewsAt, isNoticeSent }) {
  const { rows } = await context.db.execute(sql`
    update renewals set renews_at = ${renewsAt}, is_notice_sent = ${isNoticeSent}
    where subscription_id = ${subscriptionId} and skip_reason is null
    returning id`);
  return rows.map(({ id }) => ({ id, subscriptionId }));
}
