import { z } from 'zod';
import { saveLink } from '../../../src/modules/broadband/links.service.js';
import { msisdnField } from '../../../src/modules/operators/operators.dto.js';
import { setOrderStatus } from '../../../src/modules/sim-orders/order-progress.service.js';
import { NEXT_STATUSES, OPEN_STATUSES } from '../../../src/modules/sim-orders/order-statuses.js';
import { listOwnOrders } from '../../../src/modules/sim-orders/sim-orders.service.js';
import { getActiveSubscription } from '../../../src/modules/subscriptions/subscriptions.service.js';
import { formatMsisdn } from '../../../src/contract/format.js';
import { TEST_LOGINS } from '../../data/test-logins.js';
import { createBroadbandAccount } from '../../factories/broadband.js';

const msisdn = formatMsisdn(TEST_LOGINS.regular.msisdn);

export default {
  title: 'SIM orders and broadband',
  actions: {
    advanceSimOrder: {
      label: "Advance a subscriber's newest open SIM order",
      fields: { msisdn },
      schema: z.object({ msisdn: msisdnField() }),
      async run(context, { msisdn }) {
        const subscription = await getActiveSubscription(context, msisdn);
        const orders = await listOwnOrders(context, subscription.id, Number.MAX_SAFE_INTEGER);
        const order = orders.find(({ status }) => OPEN_STATUSES.includes(status));
        if (!order) throw new Error(`msisdn ${msisdn} has no open SIM order`);

        const [status] = NEXT_STATUSES[order.status];
        await setOrderStatus(context, order.id, status);
        return { orderNo: order.orderNo, status };
      },
    },
    createBroadbandAccount: {
      label: 'Create a broadband account (a negative dueInDays suspends it)',
      fields: { contactMsisdn: msisdn, dueInDays: 3 },
      schema: z.object({
        contactMsisdn: msisdnField(),
        dueInDays: z.coerce.number().int().min(-365).max(365),
        isLinked: z.boolean().default(false),
      }),
      async run(context, { isLinked, ...options }) {
        const account = await createBroadbandAccount(context, options);
        if (isLinked) {
          const subscription = await getActiveSubscription(context, account.contactMsisdn);
          await saveLink(context, subscription.id, account);
        }
        return { accountNo: account.accountNo, dueDate: account.dueDate };
      },
    },
  },
};
