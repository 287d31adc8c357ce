export const USER = {
  id: 'user-1',
  msisdn: '+959650123456',
  name: 'Thiri',
  createdAt: '2027-01-01T00:00:00Z',
};

export const APP_CONFIG = {
  shortCodes: { balance: '*124#', topup: '*123*{pin}#', loan: '*500#' },
  topup: { minMMK: 1000, maxMMK: 100_000, voucherPinDigitCount: 16 },
};

export function buildHome({ balance, ...fields } = {}) {
  return {
    msisdn: USER.msisdn,
    userName: USER.name,
    ...fields,
    balance: { mainMMK: 12_450, ...balance },
  };
}

export function buildTransaction(id, fields) {
  const common = { ref: '7KQ4M-2XDAB', msisdn: USER.msisdn, createdAt: '2027-01-11T03:11:00Z' };
  return {
    id,
    kind: 'topup',
    status: 'success',
    amountMMK: 5000,
    paymentSource: 'voucher',
    ...common,
    ...fields,
  };
}

/** A route without a fixture answers with the empty value of its schema. */
export const DEFAULT_FIXTURES = {
  'GET /app-config': APP_CONFIG,
  'GET /home': buildHome(),
  'GET /me': USER,
  'PATCH /me': USER,
  'GET /operators/lookup': { msisdn: USER.msisdn, operator: 'Seinpan' },
  'POST /auth/otp/request': { msisdn: USER.msisdn, resendAfterSeconds: 60 },
  'POST /auth/otp/verify': { token: 'token-1', user: USER },
  'POST /topups': ({ key }) => buildTransaction(key),
  'GET /transactions/{id}': ({ params }) => buildTransaction(params.id),
};
