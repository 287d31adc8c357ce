import { saveDeliveryAreas } from '../../src/modules/delivery-areas/delivery-areas.service.js';
import { saveNumbers } from '../../src/modules/numbers/inventory.service.js';
import { setOrderStatus } from '../../src/modules/sim-orders/order-progress.service.js';
import { saveStores } from '../../src/modules/stores/stores.service.js';
import { DELIVERY_AREAS } from '../data/delivery-areas.js';
import { FREE_NUMBERS } from '../data/numbers.js';
import { STORES } from '../data/stores.js';
import {
  createBroadbandAccount,
  createLinkedBroadbandAccount,
  payBroadbandBill,
} from '../factories/broadband.js';
import { createHeldNumber, createSimOrder } from '../factories/sim-orders.js';

const LINKED_ACCOUNT_NO = '70012345';
const UNLINKED_ACCOUNT_NO = '70067890';

let orderId;

export default [
  {
    daysAgo: 90,
    async run(context) {
      await saveStores(context, STORES);
      await saveDeliveryAreas(context, DELIVERY_AREAS);
      await saveNumbers(context, FREE_NUMBERS);
    },
  },
  {
    daysAgo: 57,
    time: '19:00',
    async run(context, { regular, heavy }) {
      await createLinkedBroadbandAccount(context, regular, {
        accountNo: LINKED_ACCOUNT_NO,
        contactMsisdn: regular.msisdn,
        dueInDays: 1,
      });
      await createBroadbandAccount(context, {
        accountNo: UNLINKED_ACCOUNT_NO,
        contactMsisdn: heavy.msisdn,
        dueInDays: 55,
      });
    },
  },
  ...[57, 27].map((daysAgo) => ({
    daysAgo,
    time: '19:30',
    run: (context, { regular }) => payBroadbandBill(context, regular, LINKED_ACCOUNT_NO),
  })),
  {
    daysAgo: 2,
    time: '18:24',
    async run(context, { regular }) {
      const reservedMsisdn = await createHeldNumber(context, regular);
      orderId = await createSimOrder(context, regular, {
        reservedMsisdn,
        contactMsisdn: regular.msisdn,
      });
    },
  },
  { daysAgo: 1, time: '10:05', run: (context) => setOrderStatus(context, orderId, 'packed') },
];
