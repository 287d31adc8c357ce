import { randomUUID } from 'node:crypto';
import { reportUsage } from '../dev/factories/usage.js';
import { DAY_MS } from '../src/contract/myanmar-time.js';
import { addInboxEntry, listInboxEntries } from '../src/modules/inbox/inbox.service.js';
import { emitEvent } from '../src/shared/modules.js';
import { runConcurrently } from './support/concurrency.js';
import { buildPackOrder } from './support/orders.js';
import { useTestServer } from './support/test-server.js';

const server = useTestServer();

const listEntries = async (subscriber) => (await subscriber.get('/inbox')).body.items;
const getUnreadCount = async (subscriber) => (await subscriber.get('/home')).body.unreadCount;
const useData = (subscriber, dataMB) => reportUsage(server.context, subscriber, { dataMB });

/** Reads the table, since these tests move the clock beyond the lifetime of a session. */
async function listStoredTypes({ subscriptionId }) {
  const rows = await listInboxEntries(server.context, subscriptionId, Number.MAX_SAFE_INTEGER);
  return rows.map((row) => row.type);
}

function addEntry({ subscriptionId }, uniqueKey = randomUUID()) {
  return addInboxEntry(server.context, {
    subscriptionId,
    type: 'prize',
    uniqueKey,
    link: 'seinpan://wheel',
    title: { en: 'You won', my: 'ဆုရပါပြီ' },
    body: { en: '20 MB', my: 'ဒေတာ 20 MB' },
  });
}

async function createPackHolder(packId) {
  const subscriber = await server.createSubscriber({ mainMMK: 10_000 });
  await subscriber.pay('/packs/purchase', buildPackOrder(packId));
  return subscriber;
}

async function runNoticesAfter(dayCount) {
  server.clock.advance(dayCount * DAY_MS);
  await server.runJob('sendExpiryNotices');
}

describe('entries', () => {
  test('an entry has its link and both languages', async () => {
    const subscriber = await server.createSubscriber();

    await addEntry(subscriber);

    expect(await listEntries(subscriber)).toMatchObject([
      { link: 'seinpan://wheel', title: 'You won', titleMy: 'ဆုရပါပြီ', isRead: false },
    ]);
  });

  test('concurrent entries with one key are stored once', async () => {
    const subscriber = await server.createSubscriber();

    const results = await runConcurrently(10, () => addEntry(subscriber, 'spin'));

    expect(results.filter(Boolean)).toHaveLength(1);
    expect(await getUnreadCount(subscriber)).toBe(1);
  });

  test('an entry that arrives after the list was loaded stays unread', async () => {
    const subscriber = await server.createSubscriber();
    await runConcurrently(2, () => addEntry(subscriber));
    const [newestEntry] = await listEntries(subscriber);
    await addEntry(subscriber);

    await subscriber.post('/inbox/read', { lastEntryId: newestEntry.id });

    expect(await getUnreadCount(subscriber)).toBe(1);
  });

  test("a subscriber cannot mark another's entry as read", async () => {
    const [owner, stranger] = await runConcurrently(2, () => server.createSubscriber());
    await addEntry(owner);
    const [entry] = await listEntries(owner);

    await stranger.post('/inbox/read', { lastEntryId: entry.id });

    expect(await getUnreadCount(owner)).toBe(1);
  });

  test('deleting the account erases the inbox', async () => {
    const actor = await server.createSubscriber();
    await addEntry(actor);

    await emitEvent(server.context, 'user.deleting', { actor });

    expect(await listStoredTypes(actor)).toEqual([]);
  });

  test('an entry is pruned after 90 days', async () => {
    const subscriber = await server.createSubscriber();
    await addEntry(subscriber);
    server.clock.advance(91 * DAY_MS);

    await server.runJob('pruneInboxEntries');

    expect(await listStoredTypes(subscriber)).toEqual([]);
  });
});

describe('data alerts', () => {
  test('data above a tenth of the pack causes no alert', async () => {
    const subscriber = await createPackHolder('weekly-3');

    await useData(subscriber, 2699);

    expect(await listStoredTypes(subscriber)).toEqual([]);
  });

  test('low data is announced once, in the inbox and by SMS', async () => {
    const subscriber = await createPackHolder('weekly-3');

    await useData(subscriber, 2700);
    await useData(subscriber, 100);
    await server.runQueuedJobs();

    const expectedText = 'You have 300\u00a0MB left. Buy a pack to stay online.';
    expect(await listEntries(subscriber)).toMatchObject([{ body: expectedText }]);
    expect(server.outbox.listMessagesTo(subscriber.msisdn)).toMatchObject([{ text: expectedText }]);
  });

  test('running out of data is announced with the price per MB', async () => {
    const subscriber = await createPackHolder('weekly-3');

    await useData(subscriber, 3000);

    expect(await listEntries(subscriber)).toMatchObject([
      { type: 'noData', body: expect.stringContaining('each MB costs 5 MMK') },
    ]);
  });

  test('a new pack rearms the alert', async () => {
    const subscriber = await createPackHolder('weekly-3');
    await useData(subscriber, 2900);
    server.clock.advance(DAY_MS);
    await subscriber.pay('/packs/purchase', buildPackOrder('weekly-3'));

    await useData(subscriber, 3000);

    expect(await listStoredTypes(subscriber)).toEqual(['lowData', 'lowData']);
  });
});

describe('expiry notices', () => {
  test('a pack that ends in two days has no notice yet', async () => {
    const subscriber = await createPackHolder('weekly-3');

    await runNoticesAfter(5);

    expect(await listStoredTypes(subscriber)).toEqual([]);
  });

  test('a pack that ends tomorrow has one notice, however often the job runs', async () => {
    const subscriber = await createPackHolder('weekly-3');

    await runNoticesAfter(6);
    await runNoticesAfter(0.5);

    expect(await listEntries(subscriber)).toMatchObject([
      { body: 'Weekly 3 ends on 18 Jan 2027. Use what is left before then.' },
    ]);
  });

  test('an empty pack has no notice', async () => {
    const subscriber = await createPackHolder('weekly-3');
    await useData(subscriber, 3000);

    await runNoticesAfter(6);

    expect(await listStoredTypes(subscriber)).toEqual(['noData']);
  });

  test('a one-day pack has no notice', async () => {
    const subscriber = await createPackHolder('daily-1');

    await runNoticesAfter(0);

    expect(await listStoredTypes(subscriber)).toEqual([]);
  });

  test('a main balance has a notice 7 days before it expires', async () => {
    const subscriber = await server.createSubscriber({ mainMMK: 1000 });

    await runNoticesAfter(173);

    expect(await listStoredTypes(subscriber)).toEqual(['balanceExpiry']);
  });
});
