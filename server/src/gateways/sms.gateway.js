import { parseGatewayUrl } from './gateway-url.js';

const SEND_TIMEOUT_MS = 10_000;
const KANNEL_CODING = { gsm: '0', ucs2: '2' };
const GSM_TEXT = /^[\n -_a-~]*$/;

/** A client for Kannel's `sendsms` HTTP interface. */
export function createSmsGateway(config) {
  return {
    async sendSms({ to, text }) {
      const { url, authHeaders } = parseGatewayUrl(config.SMS_GATEWAY_URL);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      url.searchParams.set('coding', GSM_TEXT.test(text) ? KANNEL_CODING.gsm : KANNEL_CODING.ucs2);
      url.searchParams.set('charset', 'UTF-8');

      const response = await fetch(url, {
        headers: authHeaders,
        signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS_GATEWAY_URL answered HTTP ${response.status}`);
    },
  };
}
