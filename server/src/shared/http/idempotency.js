import { z } from 'zod';
import { hashSecret } from '../secrets.js';
import { idField } from './fields.js';
import { parseInput } from './validation.js';

export const idempotencyHeaders = z.object({ 'Idempotency-Key': idField() });

/** Identifies a money call: its transaction id, its creator, and its input apart from the PIN. */
export function buildPaymentRequest(context, route, request, { actor, params, body }) {
  const headers = { 'Idempotency-Key': request.get('Idempotency-Key') };
  const comparedInput = [route.path, params, { ...body, walletPin: undefined }];
  return {
    id: parseInput(idempotencyHeaders, headers, 'headers')['Idempotency-Key'],
    creatorId: actor.subscriptionId ?? actor.apiKeyId,
    requestHash: hashSecret(context, 'payment-request', JSON.stringify(comparedInput)),
  };
}
