import { z } from 'zod';
import { externalIdField } from '../../shared/http/external-id-field.js';
import { textField, timeField } from '../../shared/http/fields.js';
import { cursorField } from '../../shared/http/paging.js';
import { msisdnField } from '../operators/operators.dto.js';
import { expectedPriceField } from '../transactions/prices.dto.js';
import { transactionDto } from '../transactions/transactions.dto.js';
import { walletPinField } from '../wallet/wallet.dto.js';
import { ORDER_STATUSES, UNSHIPPED_STATUSES } from './order-statuses.js';

export const MAX_STREET_LENGTH = 200;

const simTypeField = () => z.enum(['standard', 'dataOnly']);
const statusField = () => z.enum(ORDER_STATUSES);

const orderFields = z.strictObject({
  simType: simTypeField(),
  reservedMsisdn: msisdnField().optional(),
  address: z.strictObject({
    region: externalIdField().describe('A region code of GET /delivery-areas'),
    township: externalIdField().describe('A township code of that region'),
    street: textField({ maxLength: MAX_STREET_LENGTH }),
  }),
  contactMsisdn: msisdnField(),
  expectedPriceMMK: expectedPriceField(),
});

export const placeOrderBody = z.discriminatedUnion('paymentSource', [
  orderFields.extend({ paymentSource: z.literal('cash') }),
  orderFields.extend({ paymentSource: z.literal('wallet'), walletPin: walletPinField() }),
]);

export const ownOrdersQuery = z.strictObject({ cursor: cursorField() });

export const staffOrdersQuery = ownOrdersQuery.extend({ status: statusField().default('placed') });

export const orderStatusBody = z.strictObject({ status: statusField() });

const orderSummaryDto = z.object({
  id: z.string(),
  orderNo: z.string(),
  simType: simTypeField(),
  reservedMsisdn: z.string().nullable(),
});

export const orderTransactionDto = transactionDto.extend({ simOrder: orderSummaryDto });

export const simOrderDto = orderSummaryDto
  .extend({
    address: z.object({
      region: z.string(),
      regionMy: z.string(),
      township: z.string(),
      townshipMy: z.string(),
      street: z.string(),
    }),
    contactMsisdn: z.string(),
    paymentSource: z.enum(['wallet', 'cash']),
    priceMMK: z.int(),
    status: statusField(),
    canCancel: z.boolean(),
    timeline: z.array(z.object({ status: statusField(), occurredAt: timeField() })),
    createdAt: timeField(),
  })
  .meta({ id: 'SimOrder' });

export const simOrderConfigDto = z.object({ priceMMK: z.int(), maxStreetLength: z.int() });

export function presentOrder({ sequence, subscriptionId, ...order }) {
  return { ...order, canCancel: UNSHIPPED_STATUSES.includes(order.status) };
}
