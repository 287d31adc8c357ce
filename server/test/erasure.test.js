import { sql } from 'drizzle-orm';
import { linkNumber } from '../dev/factories/links.js';
import { signInDevice } from '../dev/factories/subscribers.js';
import { terminateSubscription } from '../src/modules/subscriptions/subscriptions.service.js';
import { deleteUser } from '../src/modules/users/deletion.service.js';
import { completeOtp } from './support/codes.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const PERSONAL_DATA = {
  name: 'Thiri Nandar',
  email: 'thiri@example.com',
  altNumber: '+959791230456',
  deviceName: 'Redmi of Thiri',
  nickname: 'Daw Khin Khin',
};

async function createSubscriberWithProfile() {
  const { name, email, altNumber, deviceName, nickname } = PERSONAL_DATA;
  const subscriber = await server.createSubscriber({ name });
  await subscriber.post('/me/email/code', { email }).expect(200);
  await subscriber.put('/me/email', { email, code: server.outbox.getLastCode(email) }).expect(200);
  await completeOtp(server, subscriber, { msisdn: altNumber, purpose: 'altNumber' });
  await signInDevice(server.context, subscriber, deviceName);
  await linkNumber(server.context, subscriber, await server.createSubscriber(), nickname);
  return subscriber;
}

/** Resolves to the keys of PERSONAL_DATA whose value occurs in any row of any table. */
async function listStoredFields() {
  const [{ dump }] = await server.queryRows(
    sql`select schema_to_xml('public', false, false, '')::text as dump`,
  );
  return Object.keys(PERSONAL_DATA).filter((field) => dump.includes(PERSONAL_DATA[field]));
}

test.each([
  ['an account deletion', (subscriber) => deleteUser(server.context, subscriber)],
  ['a termination', ({ msisdn }) => terminateSubscription(server.context, msisdn)],
])('%s leaves no profile data in any table', async (_, endAccount) => {
  const subscriber = await createSubscriberWithProfile();
  expect(await listStoredFields()).toEqual(Object.keys(PERSONAL_DATA));

  await endAccount(subscriber);

  expect(await listStoredFields()).toEqual([]);
});
