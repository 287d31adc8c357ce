import { z } from 'zod';
import { parseGatewayUrl } from './gateway-url.js';

const DEFAULT_TIMEOUT_MS = 10_000;

const responseSchema = z.object({
  id: z.string(),
  status: z.enum(['pending', 'success', 'failed']),
});

/**
 * A client for the contract in docs/recharge-gateway.md. Each method resolves to `pending`, `success`
 * or `failed`, and rejects when the outcome is unknown.
 */
export function createRechargeGateway(config, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  const { url, authHeaders } = parseGatewayUrl(config.RECHARGE_GATEWAY_URL);
  const baseUrl = `${url.origin}${url.pathname.replace(/\/$/, '')}`;

  async function requestStatus(method, id, order) {
    const response = await fetch(`${baseUrl}/recharges/${id}`, {
      method,
      headers: { ...authHeaders, 'Content-Type': 'application/json' },
      body: JSON.stringify(order),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`RECHARGE_GATEWAY_URL answered HTTP ${response.status}`);
    }
    const recharge = responseSchema.parse(await response.json());
    if (recharge.id !== id) {
      throw new Error(`RECHARGE_GATEWAY_URL answered for id ${recharge.id} instead of ${id}`);
    }
    return recharge.status;
  }

  return {
    submitRecharge: ({ id, ...order }) => requestStatus('PUT', id, order),
    getRechargeStatus: (id) => requestStatus('GET', id),
  };
}
