import { buildScreenLink } from '../../contract/links.js';
import { runTransaction } from '../../shared/db/database.js';
import { addInboxEntryWithSms } from '../inbox/inbox.service.js';
import { releaseOrderedNumber } from '../numbers/holds.service.js';
import { refundOrder } from './order-payments.service.js';
import { NEXT_STATUSES, UNSHIPPED_STATUSES } from './order-statuses.js';
import { simOrderErrors } from './sim-orders.errors.js';
import * as repository from './sim-orders.repository.js';
import { orderProgressTexts } from './sim-orders.texts.js';

/** Tells the subscriber the order's current status, by SMS and in the inbox. */
export async function notifyOrderProgress(context, order) {
  const { title, body } = orderProgressTexts[order.status](order);
  await addInboxEntryWithSms(context, {
    subscriptionId: order.subscriptionId,
    type: 'orderProgress',
    uniqueKey: `${order.id}:${order.status}`,
    link: buildScreenLink('SimOrder', { orderId: order.id }),
    title,
    body,
  });
}

/** `order` is locked by the caller's transaction. Repeating the current status changes nothing. */
async function applyStatus(context, order, status) {
  if (status === order.status) return order;
  if (!NEXT_STATUSES[order.status].includes(status)) {
    throw simOrderErrors.SIM_ORDER_STATUS_CONFLICT({
      currentStatus: order.status,
      requestedStatus: status,
    });
  }

  if (status === 'cancelled') {
    if (order.reservedMsisdn) await releaseOrderedNumber(context, order.reservedMsisdn);
    await refundOrder(context, order);
  }
  const timeline = [...order.timeline, { status, occurredAt: context.clock.now() }];
  const updatedOrder = await repository.updateOrder(context.db, order.id, { status, timeline });
  await notifyOrderProgress(context, updatedOrder);
  return updatedOrder;
}

/** Advances or cancels an order on behalf of staff. */
export function setOrderStatus(context, id, status) {
  return runTransaction(context, async (context) => {
    const order = await repository.selectOrderForUpdate(context.db, { id });
    if (!order) throw simOrderErrors.SIM_ORDER_NOT_FOUND({ id });
    return applyStatus(context, order, status);
  });
}

export function cancelOwnOrder(context, subscriptionId, id) {
  return runTransaction(context, async (context) => {
    const order = await repository.selectOrderForUpdate(context.db, { id });
    if (order?.subscriptionId !== subscriptionId) throw simOrderErrors.SIM_ORDER_NOT_FOUND({ id });
    if (order.status !== 'cancelled' && !UNSHIPPED_STATUSES.includes(order.status)) {
      throw simOrderErrors.SIM_ORDER_SHIPPED();
    }
    return applyStatus(context, order, 'cancelled');
  });
}

export async function cancelUnshippedOrders(context, subscriptionId) {
  const orders = await repository.selectOrdersInStatusesForUpdate(
    context.db,
    subscriptionId,
    UNSHIPPED_STATUSES,
  );
  for (const order of orders) await applyStatus(context, order, 'cancelled');
}
