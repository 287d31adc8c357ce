import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const postRawJson = (text) => server.anonymous.post('/auth/otp/request').type('json').send(text);

test('health answers 200', async () => {
  expect((await server.anonymous.get('/health')).status).toBe(200);
});

test('Swagger UI is served', async () => {
  expect((await server.anonymous.get('/docs/')).text).toContain('swagger-ui');
});

test('an error message follows Accept-Language', async () => {
  const response = await server.anonymous.get('/home').set('Accept-Language', 'my-MM');

  expect(response.body.message).toBe('ဆက်လုပ်ရန် အကောင့် ပြန်ဝင်ပါ။');
});

test('an unknown field is refused', async () => {
  const response = await server.anonymous.post('/auth/otp/request', {
    msisdn: '09650123456',
    role: 'admin',
  });

  expect(response.body.code).toBe('INVALID_REQUEST');
});

test('malformed JSON is a 400', async () => {
  const response = await postRawJson('{"msisdn":');

  expect([response.status, response.body.code]).toEqual([400, 'MALFORMED_REQUEST']);
});

test('a body over 100 kB is a 413', async () => {
  const response = await postRawJson(JSON.stringify({ msisdn: '0'.repeat(110_000) }));

  expect([response.status, response.body.code]).toEqual([413, 'BODY_TOO_LARGE']);
});

test('a staff error names the parameter and its value', async () => {
  const admin = await server.createStaffClient('admin');

  const response = await admin.post('/admin/voucher-batches', { valueMMK: 500, voucherCount: 1 });

  expect(response.body.message).toBe('valueMMK: must be from 1000 to 100000, received 500');
});

test.each(['agent', 'network'])('role %s may not create scratch cards', async (role) => {
  const staff = await server.createStaffClient(role);

  const response = await staff.post('/admin/voucher-batches', { valueMMK: 1000, voucherCount: 1 });

  expect(response.status).toBe(403);
});

test('a session token is not an API key', async () => {
  const subscriber = await server.createSubscriber();

  const response = await subscriber.post('/admin/voucher-batches', {
    valueMMK: 1000,
    voucherCount: 1,
  });

  expect(response.status).toBe(401);
});

test('the log line of a request has the id that its response has', async () => {
  const response = await server.anonymous.get('/home');

  expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      requestId: response.headers['x-request-id'],
      route: '/home',
      errorCode: 'UNAUTHENTICATED',
    }),
  );
});

test("a proxy's request id is kept", async () => {
  const response = await server.anonymous.get('/health').set('X-Request-Id', 'proxy-12345678');

  expect(response.headers['x-request-id']).toBe('proxy-12345678');
});

test('a malformed request id is replaced', async () => {
  const response = await server.anonymous.get('/health').set('X-Request-Id', '"} injected');

  expect(response.headers['x-request-id']).toMatch(/^[\da-f-]{36}$/);
});
