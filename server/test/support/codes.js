/** Requests a code for `msisdn` as `client`, and resolves to the code that the number received. */
export async function requestOtp(server, client, { msisdn, purpose }) {
  await client.post('/auth/otp/request', { msisdn, purpose }).expect(200);
  return server.outbox.getLastCode(msisdn);
}

/** Requests a code and verifies it. Resolves to the response of the verification. */
export async function completeOtp(server, client, body) {
  const code = await requestOtp(server, client, body);
  return client.post('/auth/otp/verify', { ...body, code });
}

export const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');
