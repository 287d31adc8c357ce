import { completeOtp, getWrongCode, requestOtp } from './support/codes.js';
import { countOutcomes, runConcurrently } from './support/concurrency.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const getProfile = async (client) => (await client.get('/me')).body;

describe('the name', () => {
  test('shows on Home', async () => {
    const subscriber = await server.createSubscriber();

    await subscriber.patch('/me', { name: ' မေ  သူ ' });

    expect((await subscriber.get('/home')).body.userName).toBe('မေ သူ');
  });

  test('is removed by an empty text', async () => {
    const subscriber = await server.createSubscriber({ name: 'Thiri' });

    const response = await subscriber.patch('/me', { name: '' });

    expect(response.body.name).toBeNull();
  });
});

describe('an email address', () => {
  async function requestEmailCode(subscriber, email) {
    await subscriber.post('/me/email/code', { email }).expect(200);
    return server.outbox.getLastCode(email);
  }

  async function createSubscriberWithEmail(email) {
    const subscriber = await server.createSubscriber();
    const code = await requestEmailCode(subscriber, email);
    await subscriber.put('/me/email', { email, code }).expect(200);
    return subscriber;
  }

  test('stays until its replacement is verified', async () => {
    const subscriber = await createSubscriberWithEmail('old@example.com');
    const email = 'new@example.com';
    const code = getWrongCode(await requestEmailCode(subscriber, email));

    await subscriber.put('/me/email', { email, code }).expect(400);

    expect((await getProfile(subscriber)).email).toBe('old@example.com');
  });

  test('is not verified by the code of another address', async () => {
    const subscriber = await server.createSubscriber();
    const code = await requestEmailCode(subscriber, 'mine@example.com');

    const response = await subscriber.put('/me/email', { email: 'other@example.com', code });

    expect(response.body.code).toBe('OTP_EXPIRED');
  });

  test('can be removed', async () => {
    const subscriber = await createSubscriberWithEmail('thiri@example.com');

    await subscriber.delete('/me/email').expect(204);

    expect((await getProfile(subscriber)).email).toBeNull();
  });

  test.each(['', 'thiri', 'thiri@', 'a@example.com, b@example.com', 'a@example.com\nb'])(
    'is refused as %j',
    async (email) => {
      const subscriber = await server.createSubscriber();

      const response = await subscriber.post('/me/email/code', { email });

      expect(response.body).toMatchObject({ code: 'EMAIL_INVALID', field: 'email' });
    },
  );

  test('one subscriber gets 20 codes an hour across all recipients', async () => {
    const subscriber = await server.createSubscriber();

    const responses = await runConcurrently(21, (index) =>
      subscriber.post('/me/email/code', { email: `user${index}@example.com` }),
    );

    expect(countOutcomes(responses)).toEqual({ OK: 20, TOO_MANY_REQUESTS: 1 });
  });
});

describe('an alternate number', () => {
  const purpose = 'altNumber';
  const msisdn = '+959791230456';

  test('may be on another operator', async () => {
    const subscriber = await server.createSubscriber();

    await completeOtp(server, subscriber, { msisdn, purpose });

    expect((await getProfile(subscriber)).altNumbers).toMatchObject([{ msisdn, verified: true }]);
  });

  test('is not added by a wrong code', async () => {
    const subscriber = await server.createSubscriber();
    const code = getWrongCode(await requestOtp(server, subscriber, { msisdn, purpose }));

    await subscriber.post('/auth/otp/verify', { msisdn, purpose, code }).expect(400);

    expect((await getProfile(subscriber)).altNumbers).toEqual([]);
  });

  test('cannot be the own number', async () => {
    const subscriber = await server.createSubscriber();

    const response = await subscriber.post('/auth/otp/request', {
      msisdn: subscriber.msisdn,
      purpose,
    });

    expect(response.body.code).toBe('ALT_NUMBER_EXISTS');
  });

  test('is added by 2 of 3 concurrent verifications', async () => {
    const subscriber = await server.createSubscriber();
    const bodies = await runConcurrently(3, async (index) => {
      const target = { msisdn: `+95979123045${index}`, purpose };
      return { ...target, code: await requestOtp(server, subscriber, target) };
    });

    const responses = await Promise.all(
      bodies.map((body) => subscriber.post('/auth/otp/verify', body)),
    );

    expect(countOutcomes(responses)).toEqual({ OK: 2, ALT_NUMBER_LIMIT_REACHED: 1 });
  });

  test('signs in to its own account only', async () => {
    const subscriber = await server.createSubscriber();
    const contact = await server.createSubscriber();
    await completeOtp(server, subscriber, { msisdn: contact.msisdn, purpose });

    const response = await completeOtp(server, server.anonymous, { msisdn: contact.msisdn });

    expect(response.body.user.id).toBe(contact.userId);
  });

  test('can be removed', async () => {
    const subscriber = await server.createSubscriber();
    const { body } = await completeOtp(server, subscriber, { msisdn, purpose });

    await subscriber.delete(`/me/alt-numbers/${body.altNumber.id}`).expect(204);

    expect((await getProfile(subscriber)).altNumbers).toEqual([]);
  });
});
