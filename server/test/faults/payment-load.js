import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { runConcurrently } from '../support/concurrency.js';
import { buildPayment } from './payment-types.js';

const CLIENT_COUNT = 24;
const REQUEST_TIMEOUT_MS = 20_000;
const RETRY_DELAY_MS = 100;
const DUPLICATE_INTERVAL = 10;

async function sendRequest(api, { id, path, token, body }) {
  const response = await fetch(`${api.getUrl()}${path}`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      'Idempotency-Key': id,
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  return { status: response.status, body: await response.json() };
}

/** Repeats a payment with its key, alternating between the APIs, until one accepts or refuses it. */
async function sendUntilAnswered(apis, payment, firstApiIndex, signal) {
  for (let apiIndex = firstApiIndex; ; apiIndex += 1) {
    signal.throwIfAborted();
    const response = await sendRequest(apis[apiIndex % apis.length], payment).catch(
      () => undefined,
    );
    if (response?.status < 500) return response;
    payment.retryCauses.push(response ? `HTTP ${response.status}` : 'no response');
    await setTimeout(RETRY_DELAY_MS);
  }
}

/**
 * Makes payments until `paymentCount` are acknowledged; every tenth goes to both APIs at once.
 * Resolves to all of them, each with its `receipts` and, if it has none, an `errorCode`.
 */
export async function makePayments(environment, { apis }, { paymentCount, signal }) {
  const payments = [];
  let acknowledgedCount = 0;

  async function makePayment() {
    const index = payments.length;
    const payment = { ...buildPayment(environment, index), id: randomUUID(), retryCauses: [] };
    payments.push(payment);
    const copyCount = index % DUPLICATE_INTERVAL === 0 ? 2 : 1;
    const responses = await runConcurrently(copyCount, (copyIndex) =>
      sendUntilAnswered(apis, payment, index + copyIndex, signal),
    );
    payment.receipts = responses.filter(({ status }) => status === 200).map(({ body }) => body);
    if (payment.receipts.length > 0) acknowledgedCount += 1;
    else payment.errorCode = responses[0].body.code;
  }

  await runConcurrently(CLIENT_COUNT, async () => {
    while (acknowledgedCount < paymentCount) await makePayment();
  });
  return payments;
}
