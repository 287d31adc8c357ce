import { PAGE_SIZE } from '../../shared/http/paging.js';
import { generateCode } from '../../shared/secrets.js';
import { resolveAddress } from '../delivery-areas/delivery-areas.service.js';
import { assignHeldNumber } from '../numbers/holds.service.js';
import { assertExpectedPrice, executePayment } from '../payments/payments.service.js';
import { lockUser } from '../users/users.service.js';
import { authorizeWalletDebit } from '../wallet/wallet-debit.service.js';
import { chargeOrder } from './order-payments.service.js';
import { notifyOrderProgress } from './order-progress.service.js';
import { OPEN_STATUSES } from './order-statuses.js';
import { simOrderErrors } from './sim-orders.errors.js';
import * as repository from './sim-orders.repository.js';

export const SIM_PRICE_MMK = 1500;

/** Without a limit, unpaid cash orders could take any count of numbers off sale. */
const MAX_OPEN_ORDER_COUNT = 3;
const ORDER_NO_LENGTH = 7;

async function countOpenOrders(context, subscriptionId) {
  const orders = await repository.selectOrdersInStatusesForUpdate(
    context.db,
    subscriptionId,
    OPEN_STATUSES,
  );
  return orders.length;
}

async function createOrder(context, { id, subscriptionId }, request) {
  const { simType, reservedMsisdn = null, contactMsisdn, paymentSource } = request;
  if ((await countOpenOrders(context, subscriptionId)) >= MAX_OPEN_ORDER_COUNT) {
    throw simOrderErrors.SIM_ORDER_LIMIT({ maxOpenOrderCount: MAX_OPEN_ORDER_COUNT });
  }
  if (reservedMsisdn) {
    await assignHeldNumber(context, { subscriptionId, msisdn: reservedMsisdn, orderId: id });
  }

  const now = context.clock.now();
  const order = {
    id,
    orderNo: generateCode(ORDER_NO_LENGTH),
    subscriptionId,
    simType,
    reservedMsisdn,
    address: await resolveAddress(context, request.address),
    contactMsisdn,
    paymentSource,
    priceMMK: SIM_PRICE_MMK,
    status: 'placed',
    timeline: [{ status: 'placed', occurredAt: now }],
    createdAt: now,
  };
  await repository.insertOrder(context.db, order);
  return order;
}

/** Resolves to the order's transaction, whose id is also the order's. */
export function placeOrder(context, actor, payment, request) {
  const { subscriptionId } = actor;
  return executePayment(context, payment, {
    async authorize(context) {
      if (request.paymentSource !== 'wallet') return undefined;
      return authorizeWalletDebit(context, actor, request.walletPin);
    },
    async perform(context, wallet) {
      assertExpectedPrice(SIM_PRICE_MMK, request.expectedPriceMMK);
      await lockUser(context, actor.userId);
      const order = await createOrder(context, { id: payment.id, subscriptionId }, request);
      const draft = await chargeOrder(context, order, wallet);
      await notifyOrderProgress(context, order);
      return draft;
    },
  });
}

export async function getOwnOrder(context, subscriptionId, id) {
  const order = await repository.selectOrder(context.db, { id });
  if (order?.subscriptionId !== subscriptionId) throw simOrderErrors.SIM_ORDER_NOT_FOUND({ id });
  return order;
}

/** Lists the rows of one page for buildPage, newest first. */
export function listOwnOrders(context, subscriptionId, cursor) {
  const limit = PAGE_SIZE + 1;
  return repository.selectOrdersBySubscription(context.db, { subscriptionId, cursor, limit });
}

/** Lists the rows of one page for buildPage, newest first. */
export function listOrdersByStatus(context, { status, cursor }) {
  return repository.selectOrdersByStatus(context.db, { status, cursor, limit: PAGE_SIZE + 1 });
}

/** Erases the orders with their addresses, or refuses while one is open. */
export async function eraseOrders(context, subscriptionId) {
  if ((await countOpenOrders(context, subscriptionId)) > 0) throw simOrderErrors.SIM_ORDER_OPEN();
  await repository.deleteOrders(context.db, subscriptionId);
}
