import { buildScreenLink, formatMsisdn, formatNumber } from '../../lib/contract';

/** Builds the payload of a request QR code. */
export function buildPaymentLink(msisdn, amountMMK) {
  return buildScreenLink('SendMoney', { msisdn, ...(amountMMK && { amountMMK }) });
}

/** Turns a payment link's params into the texts of the Send form. A malformed param is left empty. */
export function readPaymentLink({ msisdn, amountMMK } = {}) {
  return {
    number: /^\+959\d{7,9}$/.test(msisdn) ? formatMsisdn(String(msisdn)) : '',
    amountText: /^[1-9]\d{0,8}$/.test(amountMMK) ? formatNumber(amountMMK) : '',
  };
}
