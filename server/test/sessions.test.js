import { sql } from 'drizzle-orm';
import { DEVICE_NAME, signInDevice } from '../dev/factories/subscribers.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../src/contract/myanmar-time.js';
import { completeOtp } from './support/codes.js';
import { START_TIME, useTestServer } from './support/test-server.js';

const server = useTestServer();

async function addDevice(subscriber, deviceName) {
  const actor = await signInDevice(server.context, subscriber, deviceName);
  return { ...actor, ...server.createClient(actor.token) };
}

const listSessions = async (client) => (await client.get('/sessions')).body.items;
const getHomeStatus = async (client) => (await client.get('/home')).status;

describe('the list of devices', () => {
  test('has the name given at sign-in and marks the calling device', async () => {
    const subscriber = await server.createSubscriber();
    server.clock.advance(MINUTE_MS);
    const { msisdn } = subscriber;

    await completeOtp(server, server.anonymous, { msisdn, deviceName: 'Redmi 9A' });

    expect(await listSessions(subscriber)).toMatchObject([
      { deviceName: 'Redmi 9A', isCurrent: false },
      { deviceName: DEVICE_NAME, isCurrent: true },
    ]);
  });

  test('keeps the last use within the hour', async () => {
    const subscriber = await server.createSubscriber();

    server.clock.advance(HOUR_MS - 1);

    expect(await listSessions(subscriber)).toMatchObject([{ lastUsedAt: START_TIME }]);
  });

  test('updates the last use after an hour', async () => {
    const subscriber = await server.createSubscriber();

    server.clock.advance(HOUR_MS);

    const lastUsedAt = server.clock.now().toISOString();
    expect(await listSessions(subscriber)).toMatchObject([{ lastUsedAt }]);
  });
});

describe('signing out', () => {
  test("one device refuses that device's next request only", async () => {
    const subscriber = await server.createSubscriber();
    const devices = [await addDevice(subscriber), await addDevice(subscriber)];

    await subscriber.delete(`/sessions/${devices[0].sessionId}`).expect(204);

    expect(await Promise.all(devices.map(getHomeStatus))).toEqual([401, 200]);
  });

  test('all other devices keeps the calling device and other users', async () => {
    const subscriber = await server.createSubscriber();
    const stranger = await server.createSubscriber();
    const devices = [await addDevice(subscriber), await addDevice(subscriber)];

    await subscriber.post('/auth/sign-out-others').expect(204);

    const statuses = await Promise.all([subscriber, stranger, ...devices].map(getHomeStatus));
    expect(statuses).toEqual([200, 200, 401, 401]);
  });
});

describe('the inbox', () => {
  test('reports a sign-in on a second device', async () => {
    const subscriber = await server.createSubscriber();

    await addDevice(subscriber, 'Redmi 9A');

    expect((await subscriber.get('/inbox')).body.items).toMatchObject([
      { type: 'newDevice', link: 'seinpan://security', body: expect.stringContaining('Redmi 9A') },
    ]);
  });

  test('does not report the first device', async () => {
    const subscriber = await server.createSubscriber();

    const response = await subscriber.get('/inbox');

    expect(response.body.items).toEqual([]);
  });
});

test('pruning deletes expired sessions only', async () => {
  const subscriber = await server.createSubscriber();
  server.clock.advance(DAY_MS);
  const laterDevice = await addDevice(subscriber);
  server.clock.advance(89 * DAY_MS);

  await server.runJob('pruneSessions');

  const rows = await server.queryRows(
    sql`select id from sessions where user_id = ${subscriber.userId}`,
  );
  expect(rows).toEqual([{ id: laterDevice.sessionId }]);
});
