import { randomUUID } from 'node:crypto';
import { takeLoan } from '../../src/modules/loans/loans.service.js';
import { ingestUsageRecords } from '../../src/modules/usage/usage-records.service.js';
import { buildPayment } from './subscribers.js';

/** Builds a usage record that occurs now. `fields` has its amounts and any other override. */
export function buildUsageRecord(context, msisdn, fields) {
  const occurredAt = context.clock.now();
  return { id: randomUUID(), msisdn, occurredAt, dataMB: 0, voiceMin: 0, sms: 0, ...fields };
}

/** Reports one usage record as the network does, and resolves to its result. */
export async function reportUsage(context, { msisdn }, fields) {
  const [result] = await ingestUsageRecords(context, [buildUsageRecord(context, msisdn, fields)]);
  return result;
}

export const borrowCredit = (context, actor, amountMMK) =>
  takeLoan(context, buildPayment(actor), amountMMK);
